import { ApiError } from '@/domain/api/errors';
import { z } from 'zod';

/**
 * Parses a provider's environment variables. An adapter calls this on use, not at start-up, so that
 * an unconfigured provider fails closed and leaves the other functions working.
 */
export function readProviderConfiguration<Configuration>(
  schema: z.ZodType<Configuration>,
): Configuration {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  const names = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new ApiError(
    'provider-unavailable',
    `environment variables are missing or invalid: ${names}`,
  );
}

/** readProviderConfiguration for one variable. */
export function readVariable<Value>(name: string, schema: z.ZodType<Value>): Value {
  // The type of a computed key does not say that the schema requires it.
  return readProviderConfiguration(z.object({ [name]: schema }))[name] as Value;
}
