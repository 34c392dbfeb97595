import { createStore, useStore } from 'zustand';
import { defineAccountValue, useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useSettings } from './useSettings';

const getSelection = defineAccountValue(() => createStore<string | null>(() => null));

interface ViewedArea {
  /** The area picked since launch, else the member's town, else their profile's prefecture. */
  areaCode: string | null;
  townCode: string | null;
  /** The settings have not arrived, so both codes may still change. */
  isLoading: boolean;
  viewArea: (areaCode: string) => void;
}

/** Returns the area that the Timeline's tabs show. */
export function useViewedArea(): ViewedArea {
  const selection = getSelection(useAccount());
  const { prefecture } = useCurrentUser();
  const { data: settings, error } = useSettings();
  const townCode = settings?.townCode ?? null;
  return {
    areaCode: useStore(selection) ?? townCode ?? prefecture,
    townCode,
    isLoading: !settings && !error,
    viewArea: (areaCode) => selection.setState(areaCode),
  };
}
