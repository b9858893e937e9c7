import { z } from 'zod';

/**
 * Like `z.array`, but stops at the first invalid element. Collecting an issue for each of the 340,000 elements that
 * fit in one header takes seconds and over a gigabyte.
 */
export function createListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[], unknown[]> {
  return z.custom<unknown[]>(Array.isArray, 'must be an array').transform((values, context) => {
    const elements: Element[] = [];
    for (const value of values) {
      const result = elementSchema.safeParse(value);
      if (!result.success) {
        for (const { path, message } of result.error.issues) {
          context.addIssue({ code: 'custom', path: [elements.length, ...path], message });
        }
        return z.NEVER;
      }
      elements.push(result.data);
    }
    return elements;
  });
}

/** Like `z.record`, but stops at the first invalid entry. */
export function createMapSchema<Value>(
  keySchema: z.ZodString,
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>> {
  return z
    .looseObject({})
    .transform((map): unknown[] => Object.entries(map))
    .pipe(createListSchema(z.tuple([keySchema, valueSchema])))
    .transform((entries) => Object.fromEntries(entries));
}
