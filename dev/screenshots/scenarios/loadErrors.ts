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

/** These screens show a denied read as unavailable content, so only an outage makes them fail. */
export async function captureOutageErrors(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  const paths = {
    'edit-post': '/edit-post/haruka-20',
    'member-profile': '/user/nozomi',
    'post-detail': '/post/takeshi-40',
  };
  await openTimeline(context);
  await abortReads(page);
  for (const [name, path] of Object.entries(paths)) {
    await openApp(path);
    await page.getByRole('heading', { name: t('ui.errorTitle') }).waitFor();
    await capture(`${name}-error`);
  }
}
