import { PERSISTED_AREA_QUERIES } from '@/features/areas/services/persistedAreas';
import { PERSISTED_DAILY_POST_COUNT } from '@/features/composer/newPost/dailyPostCount';
import { PERSISTED_EVENT_QUERIES } from '@/features/events/services/persistedEvents';
import { PERSISTED_HISTORY } from '@/features/history/services/historyRepository';
import { PERSISTED_FEED_QUERIES } from '@/features/posts/feed/persistedFeeds';
import { PERSISTED_BLOCKS } from '@/features/safety/services/blockRepository';
import { PERSISTED_OWN_STATISTICS } from '@/features/users/services/ownStatisticsRepository';
import { PERSISTED_SETTINGS } from '@/features/users/services/settingsRepository';
import type { Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import {
  persistedClientSchema,
  restoreQueries,
  type PersistenceOptions,
} from '@/shared/query/queryPersistence';
import { FORMAT_1_CACHE_MIGRATION } from './format1CacheMigration';

/** The server data that the device keeps for an offline or warm start. */
export const QUERY_PERSISTENCE: PersistenceOptions = {
  entry: {
    name: 'queries',
    version: 1,
    schema: persistedClientSchema,
    migration: FORMAT_1_CACHE_MIGRATION,
  },
  persistedQueries: [
    PERSISTED_BLOCKS,
    PERSISTED_DAILY_POST_COUNT,
    ...PERSISTED_HISTORY,
    PERSISTED_OWN_STATISTICS,
    PERSISTED_SETTINGS,
    ...PERSISTED_AREA_QUERIES,
    ...PERSISTED_EVENT_QUERIES,
    ...PERSISTED_FEED_QUERIES,
  ],
};

export function restoreCache(account: Account): Promise<void> {
  return restoreQueries(account, QUERY_PERSISTENCE).catch((error: unknown) =>
    reportError(error, 'restoreQueries'),
  );
}
