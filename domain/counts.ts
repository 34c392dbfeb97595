import { z } from 'zod';

/** Integers by key, such as points by month. A missing key means 0. */
export const countsSchema = z.record(z.string(), z.int());
export type Counts = z.infer<typeof countsSchema>;

/** Returns `target - current` for each key at which they differ. */
export function diffCounts(current: Counts, target: Counts): [key: string, difference: number][] {
  return Object.keys({ ...current, ...target })
    .map((key): [string, number] => [key, (target[key] ?? 0) - (current[key] ?? 0)])
    .filter(([, difference]) => difference !== 0);
}

export function sumCounts(counts: Counts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/** Returns the keys whose count is positive, in ascending order. */
export function listCountedKeys(counts: Counts): string[] {
  return Object.entries(counts)
    .flatMap(([key, count]) => (count > 0 ? key : []))
    .sort();
}
