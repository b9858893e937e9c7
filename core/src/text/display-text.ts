/** Control characters, line and paragraph separators, and bidirectional embeddings, overrides and isolates. */
const UNSAFE_CHARACTERS = /[\p{Cc}\u2028\u2029\u202A-\u202E\u2066-\u2069]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Makes a file or device name inert for a screen, a terminal or a log. */
export function toDisplayText(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, REPLACEMENT_CHARACTER);
}

/** Like `toDisplayText`, but keeps line breaks and tabs. */
export function toMultilineDisplayText(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(UNSAFE_CHARACTERS, (character) => ('\n\t'.includes(character) ? character : REPLACEMENT_CHARACTER));
}
