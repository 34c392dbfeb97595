import type { Migration } from './migration';

/** In order of execution. Append a new migration, from a file of its own in this directory. */
export const MIGRATIONS: Migration[] = [];
