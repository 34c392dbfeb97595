import {
  ensureLikeHistogramContract,
  HISTOGRAMS,
  LIKE_HISTOGRAM_ID,
} from '@/domain/users/likeHistogram';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';
import { rebuildLikeHistogram } from './rebuildLikeHistogram';

/** Serves a new deployment until refreshLikeHistogram has run for the first time. */
export const ensureLikeHistogram = defineCallable({
  contract: ensureLikeHistogramContract,
  checkAccess: requireProfile,
  dailyLimit: 20,
  handle: async ({ services }) =>
    (await fetchDocument(services, HISTOGRAMS, LIKE_HISTOGRAM_ID)) ??
    rebuildLikeHistogram(services),
});
