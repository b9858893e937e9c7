type OptionalText = string | null | undefined | false;

/** Joins the parts of a detail line with middle dots, without the absent ones. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label with commas, without the absent ones. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
