import { randomUUID } from 'node:crypto';
import { POSTS } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { createPost } from '@/functions/src/posts/createPost';
import { getCollection } from '@/functions/src/runtime/database';
import { selectSeedText } from '../../seed/language';
import { callAsUser } from '../../server/callAsUser';
import { openTimeline } from '../openTimeline';
import { locateText, pressButton } from '../pageActions';
import { abortReads, stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

const LONG_TEXT = selectSeedText({
  en: 'Carried a pram up the station stairs, then showed a visitor the way. ',
  ja: '駅の階段でベビーカーを運んだあと、観光で来た方に道を案内しました。',
}).repeat(7);

export async function captureTimeline(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/', 'haruka');
  await page.getByTestId('post-card').first().hover();
  await capture('timeline');
  await page.mouse.wheel(0, 700);
  await capture('timeline-scrolled');

  await page.mouse.wheel(0, -700);
  await page.context().setOffline(true);
  await locateText(page, t('timeline.offlineMessage')).waitFor();
  await capture('timeline-offline');
}

export async function captureNewActivities(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/', 'haruka');
  await page.getByTestId('post-card').first().hover();
  await page.mouse.wheel(0, 700);
  await page.getByTestId('post-card').nth(2).hover();

  const now = new Date();
  await callAsUser(server, 'shonan', createPost, {
    id: randomUUID(),
    category: 'helping',
    text: LONG_TEXT,
    minutes: 5,
    activityDate: getJstDate(now),
    composedAt: now.toISOString(),
  });
  await page.getByRole('button', { name: t('timeline.newActivities') }).waitFor();
  await capture('timeline-new-activities');
  await pressButton(page, t('timeline.newActivities'));
  await page.getByText(LONG_TEXT).first().waitFor();
  await capture('timeline-long-text');
}
captureNewActivities.changesSharedData = true;

export async function captureTimelineFailures(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;

  async function expireListenerTimeout(): Promise<void> {
    await page.clock.fastForward('00:20');
    await locateText(page, t('errors.unreachable')).waitFor();
  }

  await page.clock.install();
  await openTimeline(context);
  await abortReads(page);
  await page.reload();
  await page.getByTestId('post-card').first().waitFor();
  await expireListenerTimeout();
  await capture('timeline-error-cached');

  await page.addInitScript(() => localStorage.removeItem('ichizen/haruka/queries/v1'));
  await stallReads(page);
  await page.reload();
  await page.getByRole('progressbar', { name: t('ui.loading') }).waitFor();
  await capture('timeline-loading');

  await abortReads(page);
  await page.reload();
  await page.getByTestId('timeline-list').waitFor();
  await expireListenerTimeout();
  await capture('timeline-error');

  await page.context().setOffline(true);
  await capture('timeline-offline-uncached');
}

/** Hides one category's posts for the length of the scenario. */
export async function captureTimelineEmpty(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { docs } = await getCollection(server, POSTS)
    .where('status', '==', 'visible')
    .where('category', '==', 'disaster')
    .get();

  async function setStatus(status: 'hidden' | 'visible'): Promise<void> {
    const batch = server.firestore.batch();
    for (const { ref } of docs) batch.update(ref, { status });
    await batch.commit();
  }

  await setStatus('hidden');
  try {
    await openApp('/', 'haruka');
    await pressButton(
      page,
      t('categories.filter.button', { category: t('categories.filter.all') }),
    );
    await capture('category-filter');
    await page.getByRole('radio', { name: t('categories.disaster.full') }).click();
    await locateText(page, t('timeline.emptyMessage')).waitFor();
    await capture('timeline-empty');
  } finally {
    await setStatus('visible');
  }
}
captureTimelineEmpty.changesSharedData = true;
