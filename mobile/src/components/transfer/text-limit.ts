import { getUtf8Length, MAX_TEXT_BYTES } from '@crosslane/core';
import type { TFunction } from 'i18next';
import { formatBytes } from '../../format/sizes.ts';

/** Returns the message for text that is too long to send, and null for any other. */
export function getTextLimitError(t: TFunction, text: string): string | null {
  const excessBytes = getUtf8Length(text) - MAX_TEXT_BYTES;
  return excessBytes > 0 ? t('send.text.tooLong', { excess: formatBytes(excessBytes) }) : null;
}
