export { createMemorySource } from './binary/byte-source.ts';
export type { ByteSource } from './binary/byte-source.ts';
export { MediaFormatError, catchFormatError } from './binary/bytes.ts';
export * from './conversion.ts';
export * from './inspect-photo.ts';
export * from './live-photo-pairs.ts';
export * from './media-type.ts';
export { inspectVideo, isQuickTimeMovie, readStillImageTimeUs } from './movie/movie-info.ts';
export type { StillFormat } from './still/types.ts';
