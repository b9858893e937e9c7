export * from './gallery-service.ts';
export type * from './types.ts';
