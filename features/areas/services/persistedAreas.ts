import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { areaTotalSchema } from '@/domain/areas/areaTotals';
import { getJstMonth } from '@/domain/time/calendar';
import type { Settings } from '@/domain/users/settings';
import { listFeedKeys } from '@/features/posts/feed/persistedFeeds';
import { buildSettingsQuery } from '@/features/users/services/settingsRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import type { PersistedQuery } from '@/shared/query/queryPersistence';
import { getNow } from '@/shared/time/clock';
import {
  AREA_HEROES_KEY,
  AREA_TOTAL_KEY,
  buildAreaTotalQuery,
  buildHeroIdsQuery,
} from './areaRepository';

/** The header and the first page of the area that Local opens on. */
export const PERSISTED_AREA_QUERIES: PersistedQuery[] = [
  {
    rootKey: AREA_TOTAL_KEY,
    schema: z.lazy(() => areaTotalSchema.pick({ minutes: true, postCount: true })),
    listKeys: listLocalKeys,
  },
  { rootKey: AREA_HEROES_KEY, schema: z.array(z.string()) },
];

function listLocalKeys(account: Account): QueryKey[] {
  const { queryClient, uid } = account;
  const settings = queryClient.getQueryData<Settings>(buildSettingsQuery(account).queryKey);
  const areaCode = settings?.townCode ?? userCache.getValue(account, uid)?.prefecture;
  if (!areaCode) return [];

  const month = getJstMonth(getNow());
  const heroIdsKey = buildHeroIdsQuery(account, getPrefectureCode(areaCode), month).queryKey;
  const heroIds = queryClient.getQueryData<string[]>(heroIdsKey) ?? [];
  return [
    ...listFeedKeys(account, { scope: 'area', areaCode, category: null }),
    buildAreaTotalQuery(account, areaCode, month).queryKey,
    heroIdsKey,
    ...heroIds.map(userCache.getKey),
  ];
}
