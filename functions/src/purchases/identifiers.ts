import { hash } from 'node:crypto';
import type { Store } from '@/domain/money/purchase';

/** Google's purchase tokens have no documented maximum length, so the document id is a hash. */
export function getPurchaseId(store: Store, storeTxId: string): string {
  return hash('sha256', `${store}:${storeTxId}`);
}

/** Returns a version 8 UUID, because Apple requires a UUID and Google forbids a plain user id. */
export function getAccountToken(userId: string): string {
  return hash('sha256', `account:${userId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}
