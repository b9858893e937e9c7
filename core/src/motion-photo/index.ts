export * from './live-photo-pairs.ts';
export * from './media-type.ts';
