/** Joins the parts of a detail line with middle dots, without the absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
