import { createStore } from 'zustand';
import type { TipInput } from '@/domain/money/tip';
import { defineAccountValue, type Account } from '@/shared/account/account';

export type TipTarget = Pick<TipInput, 'toId' | 'postId'>;

interface TipSheetState {
  /** Outlives `isOpen`, so that the sheet keeps its content while it slides out. */
  target: TipTarget | null;
  isOpen: boolean;
  openCount: number;
}

export const getTipSheetStore = defineAccountValue(() =>
  createStore<TipSheetState>(() => ({ target: null, isOpen: false, openCount: 0 })),
);

export function openTipSheet(account: Account, target: TipTarget): void {
  getTipSheetStore(account).setState(({ openCount }) => ({
    target,
    isOpen: true,
    openCount: openCount + 1,
  }));
}

export function closeTipSheet(account: Account): void {
  getTipSheetStore(account).setState({ isOpen: false });
}
