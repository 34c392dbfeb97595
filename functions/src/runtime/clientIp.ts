import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import { readProviderConfiguration } from './providerConfiguration';

const proxySchema = z.object({ TRUSTED_PROXY_COUNT: z.coerce.number().int().min(1).default(1) });

/** Each trusted proxy appends one entry to X-Forwarded-For. Earlier entries are the client's own. */
export function getClientIp(headers: IncomingHttpHeaders): string {
  const { TRUSTED_PROXY_COUNT } = readProviderConfiguration(proxySchema);
  const entries = String(headers['x-forwarded-for'] ?? '').split(',');
  return entries.at(-TRUSTED_PROXY_COUNT)?.trim() ?? '';
}
