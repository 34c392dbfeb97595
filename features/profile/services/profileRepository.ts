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
import type { Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';
import { i18n } from '@/shared/i18n/i18n';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { submitChange } from '@/shared/outcomes/submitChange';

export async function fetchLikeHistogram(firebase: FirebaseClients): Promise<LikeHistogram> {
  const histogram = await fetchDocument(getCollection(firebase, HISTOGRAMS), LIKE_HISTOGRAM_ID);
  return histogram ?? callFunction(firebase, ensureLikeHistogramContract, null);
}

export function createProfile(firebase: FirebaseClients, input: ProfileInput): Promise<unknown> {
  return confirmOutcomeBriefly(() => callFunction(firebase, createProfileContract, input));
}

export function updateProfile(account: Account, input: ProfileInput): Promise<unknown> {
  return submitChange(account, updateProfileContract, input, i18n.t('profileForm.saved'));
}
