export * from './archive-error.ts';
export { isArchiveName } from './archive-format.ts';
export type * from './archive-reader.ts';
export { MAX_ARCHIVE_ENTRIES } from './entry-limit.ts';
export type { RejectionReason } from './entry-rules.ts';
export * from './entry-tree.ts';
export * from './extract-archive.ts';
export * from './open-archive.ts';
export * from './selection.ts';
