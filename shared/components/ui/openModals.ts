import { useEffect } from 'react';
import { create } from 'zustand';

const useModalStore = create(() => ({ openCount: 0 }));

/** Whether a sheet, a dialog or another modal is open. iOS presents only one at a time. */
export function useHasOpenModal(): boolean {
  return useModalStore(({ openCount }) => openCount > 0);
}

/** Counts a modal as open, until the returned function is called. */
export function registerModal(): () => void {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useModalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useModalRegistration(isVisible: boolean): void {
  useEffect(() => (isVisible ? registerModal() : undefined), [isVisible]);
}
