import { POSTS, type Post } from '@/domain/posts/post';
import { savePost } from '@/functions/src/posts/savePost';
import { requireActiveUser } from '@/functions/src/runtime/access';
import { fetchDocument, runTransaction } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { selectSeedText } from '../../seed/language';
import { buildIdentity } from '../../server/callAsUser';
import { arrangeThread } from '../arrangeThread';
import { locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

const LONG_TEXT = selectSeedText({
  en: 'Walked the school route, the "dark" lane and the park.\n',
  ja: '通学路と「暗い」と言われる路地、公園を見回りました。\n',
})
  .repeat(9)
  .trim();

async function changePost(
  server: ServerServices,
  postId: string,
  fields: Partial<Post>,
): Promise<void> {
  const before = await fetchDocument(server, POSTS, postId);
  if (!before) throw new Error(`postId (${postId}) does not exist`);
  await runTransaction(server, async (transaction) => {
    const author = await requireActiveUser(buildIdentity(before.authorId), server);
    savePost(server, transaction, { author, before, after: { ...before, ...fields } });
  });
}

export async function capturePostDetail(context: ScenarioContext): Promise<void> {
  const { page, openApp, capture } = context;
  await openApp('/post/takeshi-0', 'haruka');
  await page.getByTestId('comment').first().waitFor();
  await capture('post-detail');
}

export async function captureOwnPost(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/post/haruka-0', 'haruka');
  await page.getByTestId('post-detail').waitFor();
  await capture('post-detail-own');

  await pressButton(page, t('posts.menu'));
  await capture('post-detail-menu');
  await page.getByRole('button', { name: t('posts.delete') }).click();
  await locateText(page, t('posts.deleteTitle')).waitFor();
  await capture('post-detail-delete');
  await page.getByRole('button', { name: t('ui.cancel') }).click();

  await pressButton(page, t('shareCards.share'));
  await page.getByRole('button', { name: t('shareCards.activityTitle') }).click();
  await page.getByRole('button', { name: t('shareCards.shareImage'), disabled: false }).waitFor();
  await capture('share-card-activity');
}

export async function capturePostStatuses(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid, postId } = await arrangeThread(server);
  await changePost(server, postId, { category: 'patrol', text: LONG_TEXT, editedAt: new Date() });
  await openApp(`/post/${postId}`, uid);
  await page.getByTestId('post-detail').waitFor();
  await capture('post-detail-long-text');

  await pressButton(page, t('shareCards.share'));
  await page.getByRole('button', { name: t('shareCards.activityTitle') }).click();
  await page.getByTestId('share-card').waitFor();
  await capture('share-card-activity-without-photo');
  await page.mouse.click(20, 40);

  await changePost(server, postId, { status: 'hidden', hiddenReason: 'reports' });
  await locateText(page, t('posts.underReview.message')).waitFor();
  await capture('post-detail-under-review');
  await changePost(server, postId, { hiddenReason: 'moderator' });
  await locateText(page, t('posts.hidden.message')).waitFor();
  await capture('post-detail-hidden');
  await changePost(server, postId, { status: 'deleted' });
  await locateText(page, t('posts.unavailableTitle')).waitFor();
  await capture('post-detail-unavailable');
}
