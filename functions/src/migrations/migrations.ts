import { BLOCK_LISTS_MIGRATION } from './blockListsMigration';
import { CASE_COUNTS_MIGRATION } from './caseCountsMigration';
import { COMMENT_BLOCKS_MIGRATION } from './commentBlocksMigration';
import { CONFIRMED_MINUTES_MIGRATION, POSTED_MINUTES_MIGRATION } from './eventMinutesMigrations';
import { HIDDEN_EVENTS_MIGRATION } from './hiddenEventsMigration';
import type { Migration } from './migration';
import { OWN_STATISTICS_MIGRATION } from './ownStatisticsMigration';
import { POST_AREAS_MIGRATION } from './postAreasMigration';
import { SCORE_COUNTS_MIGRATION } from './scoreCountsMigration';

/** In order of execution. Append a new migration, from a file of its own in this directory. */
export const MIGRATIONS: Migration[] = [
  BLOCK_LISTS_MIGRATION,
  SCORE_COUNTS_MIGRATION,
  OWN_STATISTICS_MIGRATION,
  POST_AREAS_MIGRATION,
  COMMENT_BLOCKS_MIGRATION,
  CASE_COUNTS_MIGRATION,
  HIDDEN_EVENTS_MIGRATION,
  POSTED_MINUTES_MIGRATION,
  CONFIRMED_MINUTES_MIGRATION,
];
