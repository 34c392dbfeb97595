import { millisecondsInDay } from 'date-fns/constants';
import { IDEAS } from './catalog';
import { isInSeason } from './filterIdeas';
import type { Idea } from './idea';

// Each idea is in one bucket, and each bucket is used once in 31 days. No idea can therefore
// repeat within 30 days, and no history needs to be stored.
const BUCKET_COUNT = 31;
// Coprime with BUCKET_COUNT. Adjacent buckets share categories, so consecutive days skip them.
const BUCKET_STRIDE = 12;
// Longer ideas need planning.
const MAX_MINUTES = 30;

const SHORT_IDEAS = IDEAS.filter(({ minutes }) => minutes <= MAX_MINUTES);
const SEASONAL_IDEAS = SHORT_IDEAS.filter(({ months }) => months);
const YEAR_ROUND_IDEAS = SHORT_IDEAS.filter(({ months }) => !months);

/** Returns the idea of `uid` for the JST `date`. It is the same on every device. */
export function getDailyIdea(uid: string, date: string): Idea {
  const userOffset = [...uid].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const dayIndex = Date.parse(date) / millisecondsInDay + userOffset;
  const cycleIndex = Math.floor(dayIndex / BUCKET_COUNT);
  const bucketIndex = (dayIndex * BUCKET_STRIDE) % BUCKET_COUNT;

  const seasonalIdeas = getBucket(SEASONAL_IDEAS, bucketIndex).filter((idea) =>
    isInSeason(idea, date),
  );
  const candidates =
    seasonalIdeas.length > 0 ? seasonalIdeas : getBucket(YEAR_ROUND_IDEAS, bucketIndex);
  const idea = candidates[cycleIndex % candidates.length];
  if (!idea) throw new Error(`bucket ${bucketIndex} has no idea for date ${date}`);
  return idea;
}

function getBucket(ideas: Idea[], bucketIndex: number): Idea[] {
  return ideas.filter((_idea, index) => index % BUCKET_COUNT === bucketIndex);
}
