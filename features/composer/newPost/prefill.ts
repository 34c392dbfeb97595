import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { createStore } from 'zustand';
import { defineAccountValue, useAccount, type Account } from '@/shared/account/account';
import type { PostFormValues } from '../form/postForm';

export type PostPrefill = Partial<PostFormValues>;

// The values stay out of the URL, so that a link from outside the app cannot fill in a post.
const getPrefillStore = defineAccountValue(() => createStore<{ values?: PostPrefill }>(() => ({})));

/** Opens New Post with `values` filled in. A saved draft stays as it is. */
export function openPrefilledPost(account: Account, values: PostPrefill): void {
  getPrefillStore(account).setState({ values });
  router.navigate({ pathname: '/new-post', params: { isPrefilled: 'true' } });
}

/** Returns the values that openPrefilledPost opened this screen with, if it did. */
export function usePostPrefill(): PostPrefill | undefined {
  const store = getPrefillStore(useAccount());
  const { isPrefilled } = useLocalSearchParams<{ isPrefilled?: string }>();
  const [values] = useState(isPrefilled ? store.getState().values : undefined);
  return values;
}
