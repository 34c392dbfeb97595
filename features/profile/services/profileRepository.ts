import {
  ensureLikeHistogramContract,
  HISTOGRAMS,
  LIKE_HISTOGRAM_ID,
  type LikeHistogram,
} from '@/domain/users/likeHistogram';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

export async function fetchLikeHistogram(firebase: FirebaseClients): Promise<LikeHistogram> {
  const histogram = await fetchDocument(getCollection(firebase, HISTOGRAMS), LIKE_HISTOGRAM_ID);
  return histogram ?? callFunction(firebase, ensureLikeHistogramContract, null);
}
