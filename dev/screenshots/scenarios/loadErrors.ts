import { openTimeline } from '../openTimeline';
import { abortReads, rejectReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

/** Each screen that loads data, with the collection whose failure it reports. */
const SCREENS = [
  { name: 'activity-report', path: '/activity-report', collectionPath: 'posts' },
  { name: 'badges', path: '/badges', collectionPath: 'statistics' },
  { name: 'comments', path: '/post/takeshi-0', collectionPath: 'comments' },
  { name: 'delete-account', path: '/delete-account', collectionPath: 'wallets' },
  { name: 'earnings', path: '/earnings', collectionPath: 'wallets' },
  { name: 'history', path: '/history', collectionPath: 'posts' },
  { name: 'moderation', path: '/moderation', collectionPath: 'moderationCases' },
  { name: 'notifications', path: '/notifications', collectionPath: 'notifications' },
  { name: 'point-history', path: '/point-history', collectionPath: 'ledger' },
  { name: 'profile', path: '/profile', collectionPath: 'statistics' },
  { name: 'ranking', path: '/ranking', collectionPath: 'scores' },
  { name: 'settings', path: '/settings', collectionPath: 'settings' },
  { name: 'shop', path: '/shop', collectionPath: 'purchases' },
];

export async function captureLoadErrors(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  for (const { name, path, collectionPath } of SCREENS) {
    await rejectReads(page, collectionPath);
    await openApp(path, 'naomi');
    await page
      .getByRole('button', { name: t('ui.retry') })
      .last()
      .scrollIntoViewIfNeeded();
    await capture(`${name}-error`);
  }
}

/** A denied read shows a member as unavailable, so only an outage makes this screen fail. */
export async function captureMemberProfileError(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openTimeline(context);
  await abortReads(page);
  await openApp('/user/nozomi');
  await page.getByRole('heading', { name: t('ui.errorTitle') }).waitFor();
  await capture('member-profile-error');
}
