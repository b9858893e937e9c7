import { expect, test } from 'vitest';
import { z } from 'zod';
import { createListSchema, createMapSchema } from './collection-schemas.ts';

test('a list reports only its first invalid element', () => {
  expect(createListSchema(z.string()).safeParse(['a', 1, 2]).error?.issues).toMatchObject([{ path: [1] }]);
});

test('a map reports only its first invalid entry', () => {
  expect(createMapSchema(z.string(), z.string()).safeParse({ a: 1, b: 2 }).error?.issues).toHaveLength(1);
});
