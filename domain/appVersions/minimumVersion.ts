import { z } from 'zod';
import { defineCollection } from '../documents';

export const platformSchema = z.enum(['ios', 'android']);

const minimumVersionSchema = z.object({
  version: z.string().regex(/^\d+\.\d+\.\d+$/, 'expected the form 2.1.0'),
  storeUrl: z.url({ protocol: /^https$/ }),
});
export type MinimumVersion = z.infer<typeof minimumVersionSchema>;

/** Keyed by platform. Outdated apps read it, so its fields must never change. */
export const MINIMUM_VERSIONS = defineCollection('minimumVersions', minimumVersionSchema);

export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const minimumParts = minimumVersion.split('.');
  const firstDifference = version
    .split('.')
    .map((part, index) => parseInt(part, 10) - Number(minimumParts[index]))
    .find((difference) => difference !== 0);
  return (firstDifference ?? 0) < 0;
}
