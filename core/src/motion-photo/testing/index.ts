export * from './motion-fixtures.ts';
export * from './movie-fixtures.ts';
export * from './still-fixtures.ts';
