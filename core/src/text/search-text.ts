const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Folds letter case, compatibility forms and accents, so that "resume" finds "Résumé". */
export function toSearchText(text: string): string {
  return text.toLowerCase().toUpperCase().normalize('NFKD').replace(COMBINING_DIACRITICS, '');
}
