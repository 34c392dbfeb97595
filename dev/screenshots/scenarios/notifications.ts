import type { NotificationContent } from '@/domain/notifications/notification';
import { addNotification } from '@/functions/src/notifications/addNotification';
import { subHours } from 'date-fns/subHours';
import { arrangeThread } from '../arrangeThread';
import { openTimeline } from '../openTimeline';
import { locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureNotifications(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openTimeline(context);
  await capture('notifications-bell');

  await page.getByRole('button', { name: t('notifications.title') }).click();
  await page.getByTestId('notification').first().waitFor();
  await capture('notifications');

  await page.context().setOffline(true);
  await capture('notifications-offline');
}

export async function captureNotificationTypes(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid: userId, postId } = await arrangeThread(server);
  await openApp('/notifications', userId);
  await locateText(page, t('notifications.emptyTitle')).waitFor();
  await capture('notifications-empty');

  const target = { userId, targetId: postId, postId };
  const contents: NotificationContent[] = [
    { userId, targetId: 'takeshi-0', type: 'like', actorIds: ['mei'] },
    { ...target, type: 'tip', actorId: 'naomi', amount: 100 },
    { ...target, type: 'reply', actorId: 'shonan', text: 'See you on Thursday! '.repeat(6) },
    { ...target, type: 'moderation', targetType: 'post', notice: 'restored' },
    { ...target, type: 'moderation', targetType: 'post', notice: 'under-review' },
    { userId, targetId: userId, type: 'rank-up', rank: 'B' },
  ];
  const batch = server.firestore.batch();
  for (const [index, content] of contents.entries()) {
    addNotification({ ...server, getNow: () => subHours(new Date(), index * 3) }, batch, content);
  }
  await batch.commit();
  await page.getByTestId('notification').first().waitFor();
  await capture('notifications-types');

  await page.getByRole('button', { name: t('notifications.markAllRead') }).click();
  await page
    .getByRole('button', { name: t('notifications.markAllRead') })
    .waitFor({ state: 'hidden' });
  await capture('notifications-read');
}

export async function capturePushPrompt(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid } = await arrangeThread(server);
  await openApp('/new-post', uid);
  await page.getByRole('radio', { name: t('categories.helping.full') }).click();
  await page.getByRole('textbox').first().fill('Showed a visitor the way to the station.');
  await page.getByRole('radio', { name: t('units.minutes', { count: 15 }) }).click();
  await pressButton(page, t('composer.submit'));
  await page.getByTestId('points-toast').waitFor();
  await page.getByTestId('points-toast').waitFor({ state: 'detached' });
  await page.reload();
  await locateText(page, t('notifications.pushTitle')).waitFor();
  await capture('push-prompt');
}
capturePushPrompt.changesSharedData = true;

export async function capturePushDenied(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/settings?denyPush', 'haruka');
  await pressButton(page, t('notifications.pushEnable'));
  await locateText(page, t('notifications.pushDeniedMessage')).waitFor();
  await capture('settings-push-denied');
}
