import { z } from 'zod';
import { readProviderConfiguration } from '../runtime/providerConfiguration';

/** A valid address has no character that HTML would need escaped. */
export function readOperatorEmail(): string {
  return readProviderConfiguration(z.object({ OPERATOR_EMAIL: z.email() })).OPERATOR_EMAIL;
}

export function readOperatorName(): string {
  return readProviderConfiguration(z.object({ OPERATOR_NAME: z.string().min(1) })).OPERATOR_NAME;
}
