import type { z } from 'zod/v3';
import { UserFacingError } from './UserFacingError';

/** Throws the first broken rule as a `UserFacingError`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0]?.message);
  return result.data;
}
