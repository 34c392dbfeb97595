import { ApiError } from '@/domain/api/errors';
import type { z } from 'zod';

/** Throws `invalid-input`, whose `values` map each invalid field to its issue message. */
export function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const issues = Object.fromEntries(
    result.error.issues.map(({ path, message }) => [path.join('.') || 'input', message]),
  );
  throw new ApiError('invalid-input', `input is invalid: ${JSON.stringify(issues)}`, issues);
}
