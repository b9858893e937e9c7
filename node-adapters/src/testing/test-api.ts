interface Matchers<Result> {
  toBe(expected: unknown): Result;
  toEqual(expected: unknown): Result;
  toMatch(expected: RegExp): Result;
  toMatchObject(expected: object): Result;
  toBeGreaterThan(expected: number): Result;
  toThrow(): Result;
}

/** The part of vitest's and jest's API that the contract suites use. */
export interface TestApi {
  test: (title: string, run: () => Promise<void>) => void;
  expect: (actual: unknown) => Matchers<void> & { not: Matchers<void>; rejects: Matchers<Promise<unknown>> };
}

/** Returns a new, empty subject for one test. The caller releases its resources after the test. */
export type SubjectFactory<Subject> = () => Subject | Promise<Subject>;
