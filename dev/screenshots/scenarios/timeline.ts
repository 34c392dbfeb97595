import { randomUUID } from 'node:crypto';
import { getJstDate } from '@/domain/time/calendar';
import { createPost } from '@/functions/src/posts/createPost';
import type { ScenarioContext } from '../scenario';

export async function captureTimeline({
  page,
  t,
  server,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  await openApp('/', 'haruka');
  await page.getByTestId('post-card').first().hover();
  await capture('timeline');

  await page.mouse.wheel(0, 700);
  await capture('timeline-scrolled');
  const now = new Date();
  await createPost.execute(server, {
    identity: { uid: 'emma', emailVerified: false },
    headers: {},
    data: {
      id: randomUUID(),
      category: 'helping',
      text: 'Carried a pram up the station stairs.',
      minutes: 5,
      activityDate: getJstDate(now),
      composedAt: now.toISOString(),
    },
  });
  await page.getByRole('button', { name: t('timeline.newActivities') }).waitFor();
  await capture('timeline-new-activities');

  await page.getByRole('button', { name: t('timeline.newActivities') }).click();
  await page.context().setOffline(true);
  await page.getByText(t('timeline.offlineMessage')).waitFor();
  await capture('timeline-offline');
}

export async function captureTimelineLoading({
  page,
  t,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  await openApp('/', 'haruka');
  await page.getByTestId('post-card').first().waitFor();
  await page.route('**/Listen/**', (route) => route.abort());
  await page.getByRole('radio', { name: t('categories.patrol.full') }).click();
  await capture('timeline-loading');

  await page.context().setOffline(true);
  await capture('timeline-offline-uncached');
}
