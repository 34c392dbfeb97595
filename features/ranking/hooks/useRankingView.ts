import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { prefectureCodeSchema } from '@/domain/places/prefectures';
import { monthSchema } from '@/domain/points/ranking';
import { useAccount } from '@/shared/account/account';
import { useStoredValue } from '@/shared/storage/useStoredValue';

const savedViewSchema = z.object({
  tab: z.enum(['allTime', 'monthly']),
  /** `null` means nationwide. */
  prefecture: prefectureCodeSchema.nullable(),
});
const SAVED_VIEW = { name: 'rankingView', version: 1, schema: savedViewSchema };

export interface RankingView extends z.infer<typeof savedViewSchema> {
  /** The `YYYY-MM` month of the monthly tab; the current month if absent. It is not saved. */
  month?: string;
}

const DEFAULT_VIEW: RankingView = { tab: 'allTime', prefecture: null };

interface RankingViewState {
  /** `undefined` until the saved view is read. */
  view: RankingView | undefined;
  setView: (view: RankingView) => void;
}

/** The route's `prefecture` and `month` parameters override the saved view until `setView` runs. */
export function useRankingView(): RankingViewState {
  const { storage } = useAccount();
  const linkedView = parseLinkedView(useLocalSearchParams());
  const savedView = useStoredValue(SAVED_VIEW);
  const [selectedView, setSelectedView] = useState<RankingView>();

  return {
    view: linkedView ?? selectedView ?? (savedView === null ? DEFAULT_VIEW : savedView),
    setView(view) {
      setSelectedView(view);
      if (linkedView) router.setParams({ prefecture: undefined, month: undefined });
      storage.writeInBackground(SAVED_VIEW, savedViewSchema.parse(view));
    },
  };
}

function parseLinkedView(params: Record<string, unknown>): RankingView | undefined {
  const prefecture = prefectureCodeSchema.safeParse(params.prefecture).data;
  const month = monthSchema.safeParse(params.month).data;
  if (!prefecture && !month) return undefined;
  return { tab: month ? 'monthly' : 'allTime', prefecture: prefecture ?? null, month };
}
