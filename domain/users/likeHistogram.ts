import { z } from 'zod';
import { countsSchema } from '../counts';
import { defineCollection } from '../documents';

/** Counts the active users by their likes in the last 90 days, as of the latest rebuild. */
const likeHistogramSchema = z.object({ userCountByLikeCount: countsSchema });
export type LikeHistogram = z.infer<typeof likeHistogramSchema>;

export const HISTOGRAMS = defineCollection('histograms', likeHistogramSchema);
export const LIKE_HISTOGRAM_ID = 'likes';

export const ensureLikeHistogramContract = {
  name: 'ensureLikeHistogram',
  input: z.null(),
  output: likeHistogramSchema,
};
