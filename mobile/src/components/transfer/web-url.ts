import { z } from 'zod';

const WEB_URL = /(?:^|\s)(https?:\/\/\S+)/i;
const SENTENCE_PUNCTUATION = '.,;:!?';

/** Returns the first http or https URL that starts a word of `text`. */
export function findWebUrl(text: string): URL | null {
  const word = WEB_URL.exec(text)?.[1];
  if (word === undefined) return null;
  const endsSentence = word !== text.trim() && SENTENCE_PUNCTUATION.includes(word.slice(-1));
  const candidate = endsSentence ? word.slice(0, -1) : word;
  return z.url().safeParse(candidate).success ? new URL(candidate) : null;
}
