import { z } from 'zod';
import { defineCollection } from '../documents';
import { postSchema } from '../posts/post';
import { getMonthOfDate } from '../time/calendar';
import { areaCodeSchema } from './areaCode';

/** One area's visible posts with an `activityDate` in one month. Japan's total is its prefectures' sum. */
export const areaTotalSchema = z.object({
  month: z.string(),
  areaCode: areaCodeSchema,
  /** The next wider area; `null` for a prefecture. */
  parentCode: areaCodeSchema.nullable(),
  minutes: z.int(),
  postCount: z.int(),
});
export type AreaTotal = z.infer<typeof areaTotalSchema>;

export const AREA_TOTALS = defineCollection('areaTotals', areaTotalSchema);

/** The fields of a post that its areas' totals depend on. */
export const countedPostSchema = postSchema.pick({
  status: true,
  areaCodes: true,
  activityDate: true,
  minutes: true,
});
type CountedPost = z.infer<typeof countedPostSchema>;

export interface PostReplacement {
  removedPosts?: CountedPost[];
  addedPosts?: CountedPost[];
}

export function getAreaTotalId({ month, areaCode }: Pick<AreaTotal, 'month' | 'areaCode'>): string {
  return `${month}_${areaCode}`;
}

/** Returns the difference that the replacement makes to each total that it changes. */
export function diffAreaTotals({
  removedPosts = [],
  addedPosts = [],
}: PostReplacement): AreaTotal[] {
  const differences = new Map<string, AreaTotal>();

  function addPost({ status, areaCodes, activityDate, minutes }: CountedPost, sign: 1 | -1): void {
    if (status !== 'visible') return;
    const month = getMonthOfDate(activityDate);
    for (const [index, areaCode] of areaCodes.entries()) {
      const id = getAreaTotalId({ month, areaCode });
      const previous = differences.get(id) ?? { minutes: 0, postCount: 0 };
      differences.set(id, {
        month,
        areaCode,
        parentCode: areaCodes[index - 1] ?? null,
        minutes: previous.minutes + sign * minutes,
        postCount: previous.postCount + sign,
      });
    }
  }

  for (const post of removedPosts) addPost(post, -1);
  for (const post of addedPosts) addPost(post, 1);
  return [...differences.values()].filter(({ minutes, postCount }) => minutes || postCount);
}
