import type { z } from 'zod';

/** A refusal whose message is written for the user. Anything else thrown is a fault. */
export class InputError extends Error {
  override name = 'InputError';
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Validates `value`, or throws an `InputError` that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError([issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}
