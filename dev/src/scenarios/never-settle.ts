/** Replaces an asynchronous method to hold a screen in its loading state. */
export function neverSettle(): Promise<never> {
  return new Promise(() => undefined);
}
