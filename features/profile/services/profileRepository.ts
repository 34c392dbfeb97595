import {
  ensureLikeHistogramContract,
  HISTOGRAMS,
  LIKE_HISTOGRAM_ID,
  type LikeHistogram,
} from '@/domain/users/likeHistogram';
import {
  createProfileContract,
  updateProfileContract,
  type ProfileInput,
} from '@/domain/users/profile';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

export async function fetchLikeHistogram(firebase: FirebaseClients): Promise<LikeHistogram> {
  const histogram = await fetchDocument(getCollection(firebase, HISTOGRAMS), LIKE_HISTOGRAM_ID);
  return histogram ?? callFunction(firebase, ensureLikeHistogramContract, null);
}

export function createProfile(firebase: FirebaseClients, input: ProfileInput): Promise<unknown> {
  return callFunction(firebase, createProfileContract, input);
}

export function updateProfile(firebase: FirebaseClients, input: ProfileInput): Promise<unknown> {
  return callFunction(firebase, updateProfileContract, input);
}
