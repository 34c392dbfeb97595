import { buildEventLink, buildPostLink } from '@/domain/web/links';
import { setWebSharing } from '@/functions/src/posts/setWebSharing';
import { callAsUser } from '../../server/callAsUser';
import { arrangeThread } from '../arrangeThread';
import { locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function capturePrivacy(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/privacy', 'haruka');
  await page.getByRole('tab', { name: t('privacy.audience.private.label') }).waitFor();
  await capture('privacy');

  await pressButton(page, t('privacy.previewProfile'));
  await locateText(page, t('privacy.previewNotice')).waitFor();
  await capture('privacy-profile-preview');
  await page.goBack();

  await pressButton(page, t('privacy.download.title'));
  await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('privacy.download.recordsAction')),
  ]);
  await pressButton(page, t('privacy.download.photosAction'));
  await capture('privacy-download');
}

export async function capturePrivatePost(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/post/haruka-private-0', 'haruka');
  await page.locator('img[src^="data:image/webp"]').first().waitFor();
  await capture('private-post');

  await pressButton(page, t('posts.menu'));
  await pressButton(page, t('posts.edit'));
  await pressButton(page, new RegExp(t('privacy.audience.title')));
  await capture('audience-sheet');
  await page.getByRole('radio', { name: t('privacy.audience.public.label') }).click();
  await capture('audience-first-publication');
}

export async function captureLinkSharing(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/post/haruka-0', 'haruka');
  await pressButton(page, t('shareCards.share'));
  await pressButton(page, t('posts.shareLink'));
  await locateText(page, t('privacy.webLink.shareTitle')).waitFor();
  await capture('web-sharing-dialog');
}

export async function captureWebPages({ page, server, capture }: ScenarioContext): Promise<void> {
  const { uid, postId } = await arrangeThread(server);
  await callAsUser(server, uid, setWebSharing, { postId, isShared: true });
  const postIds = { photo: 'takeshi-0', text: postId, neutral: 'haruka-private-0' };
  for (const [name, id] of Object.entries(postIds)) {
    await page.goto(buildPostLink(server.getWebOrigin(), id));
    await capture(`web-page-${name}`);
  }
  await page.goto(buildEventLink(server.getWebOrigin(), 'river'));
  await capture('web-page-event');
}
