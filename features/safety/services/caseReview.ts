import { createStore } from 'zustand';
import { defineAccountValue } from '@/shared/account/account';

/** Whether a moderator has left the queue to look at a case. No block applies until they return. */
export const getCaseReviewStore = defineAccountValue(() =>
  createStore(() => ({ isReviewing: false })),
);
