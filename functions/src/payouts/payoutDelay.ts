import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { readProviderConfiguration } from '../runtime/providerConfiguration';
import type { ServerServices } from '../runtime/services';

const DEFAULT_DELAY_DAYS = 14;

const environmentSchema = z.object({
  PAYOUT_DELAY_DAYS: z
    .string()
    .regex(/^\d{0,3}$/)
    .optional(),
});

/** An empty value is the default, never 0. */
export function readPayoutDelayDays(): number {
  const { PAYOUT_DELAY_DAYS: delayDays } = readProviderConfiguration(environmentSchema);
  return delayDays ? Number(delayDays) : DEFAULT_DELAY_DAYS;
}

/** Returns when a payout requested at `requestedAt` is transferred. Refunds can arrive until then. */
export function calculateTransferAt(services: ServerServices, requestedAt: Date): Date {
  return addDays(requestedAt, services.getPayoutDelayDays());
}
