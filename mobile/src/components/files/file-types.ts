import { splitExtension, toDisplayText, type ItemKind } from '@crosslane/core';
import { isArchiveName } from '@crosslane/core/archive';
import { getMediaType } from '@crosslane/core/motion-photo';
import type { TFunction } from 'i18next';
import type { IconName } from '../ui/index.ts';

const AUDIO_NAME = /\.(aac|aiff?|flac|m4a|mp3|ogg|opus|wav)$/i;
const DOCUMENT_NAME = /\.(csv|docx?|epub|key|md|numbers|od[pst]|pages|pdf|pptx?|rtf|txt|xlsx?)$/i;

export interface NamedFile {
  name: string;
  mime?: string;
  kind?: ItemKind;
}

export function getFileIconName(file: NamedFile): IconName {
  if (isArchiveName(file.name)) return 'archive';
  if (AUDIO_NAME.test(file.name)) return 'audio';
  if (DOCUMENT_NAME.test(file.name)) return 'documentFilled';
  return getMediaType(file) ?? 'fileFilled';
}

/** Returns "Live Photo", "Video", "ZIP archive" or "PDF"; the empty string for another file without an extension. */
export function getFileTypeLabel(t: TFunction, file: NamedFile): string {
  const mediaKind = file.kind === undefined || file.kind === 'file' ? getMediaType(file) : file.kind;
  if (mediaKind !== null) return t(`files.types.${mediaKind}`);
  const extension = toDisplayText(splitExtension(file.name).extension.slice(1).toUpperCase());
  return isArchiveName(file.name) ? t('files.types.archive', { extension }) : extension;
}

export function getTotalSize(files: readonly { size: number }[]): number {
  return files.reduce((totalSize, { size }) => totalSize + size, 0);
}
