import { openTimeline } from '../openTimeline';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

/** The screens whose loading and offline states no feature's scenario passes through. */
const SCREENS = [
  { name: 'activity-report', path: '/activity-report' },
  { name: 'badges', path: '/badges' },
  { name: 'blocked-users', path: '/blocked-users' },
  { name: 'delete-account', path: '/delete-account' },
  { name: 'edit-post', path: '/edit-post/haruka-40' },
  { name: 'member-profile', path: '/user/nozomi' },
  { name: 'notifications', path: '/notifications' },
  { name: 'point-history', path: '/point-history' },
  { name: 'post-detail', path: '/post/takeshi-40' },
  { name: 'shop', path: '/shop' },
];

export async function capturePendingLoads(context: ScenarioContext): Promise<void> {
  await openTimeline(context);
  await stallReads(context.page);
  for (const { name, path } of SCREENS) {
    await context.openApp(path);
    await capturePendingStates(context, name);
  }
}

export async function captureConnecting(context: ScenarioContext): Promise<void> {
  await stallReads(context.page);
  await context.openApp('/', 'haruka');
  await capturePendingStates(context, 'connecting');
}

async function capturePendingStates(context: ScenarioContext, name: string): Promise<void> {
  const { page, t, capture } = context;
  await page
    .getByRole('progressbar', { name: t('ui.loading') })
    .last()
    .waitFor();
  await capture(`${name}-loading`);
  await page.context().setOffline(true);
  await capture(`${name}-offline-unloaded`);
  await page.context().setOffline(false);
}
