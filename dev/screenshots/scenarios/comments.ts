import { selectSeedText } from '../../seed/language';
import { getSeedName } from '../../seed/people';
import { arrangeThread } from '../arrangeThread';
import { locateField, locateText } from '../pageActions';
import { stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

const ROOT_TEXT = selectSeedText({
  en: 'I walked there today. Spotless!',
  ja: '今日通りました。ぴかぴかでした！',
});
const REPLY_TEXT = selectSeedText({ en: 'Come along on Saturday.', ja: '土曜日もぜひどうぞ。' });

export async function captureCommentThread(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid, postId, addComment, changeStatus } = await arrangeThread(server);
  await openApp(`/post/${postId}`, uid);
  await locateText(page, t('comments.empty')).waitFor();
  await capture('comments-empty');

  const rootId = await addComment('naomi', ROOT_TEXT);
  const replyId = await addComment(uid, REPLY_TEXT, rootId);
  await addComment('shonan', '私たちも参加します！', replyId);
  await addComment('kenji', 'Thank you for doing this.');
  await page.getByText('Thank you for doing this.').scrollIntoViewIfNeeded();
  await capture('comments');

  await page
    .getByRole('button', { name: t('comments.menu', { name: getSeedName('kenji') }) })
    .click();
  await capture('comments-menu');
  await page.mouse.click(160, 80);

  await changeStatus(rootId, { status: 'deleted', hiddenReason: null });
  await changeStatus(replyId, { status: 'hidden', hiddenReason: 'reports' });
  await locateText(page, t('comments.hidden')).waitFor();
  await capture('comments-removed');

  await page.getByRole('button', { name: t('comments.menu', { name: 'Aoi' }) }).click();
  await page.getByRole('button', { name: t('comments.delete') }).click();
  await locateText(page, t('comments.deleteTitle')).waitFor();
  await capture('comments-delete');
}

export async function captureCommentForm(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid, postId, addComment } = await arrangeThread(server);
  const field = locateField(page, t('comments.field'));
  const sendButton = page.getByRole('button', { name: t('comments.send') });
  await addComment('naomi', ROOT_TEXT);
  await openApp(`/post/${postId}`, uid);

  await page
    .getByRole('button', { name: t('comments.replyTo', { name: getSeedName('naomi') }) })
    .click();
  await field.fill('Thank you so much! '.repeat(17));
  await sendButton.click();
  await capture('comments-too-long');

  await field.fill(REPLY_TEXT);
  await capture('comments-replying');

  const error = { status: 'RESOURCE_EXHAUSTED', details: { code: 'rate-limited', values: {} } };
  await page.route('**/createComment', async (route) => {
    await capture('comments-sending');
    await route.fulfill({ status: 429, json: { error } });
  });
  await sendButton.click();
  await page.getByRole('button', { name: t('ui.retry') }).waitFor();
  await capture('comments-failed');

  await page.context().setOffline(true);
  await field.fill('See you there.');
  await sendButton.click();
  await capture('comments-offline');
}

export async function captureLinkedComment(context: ScenarioContext): Promise<void> {
  const { page, server, openApp, capture } = context;
  const { uid, postId, addComment } = await arrangeThread(server);
  for (let index = 0; index < 22; index += 1) await addComment('emma', 'Wonderful work.');
  const rootId = await addComment(uid, 'Next time is Thursday at nine.');
  const commentId = await addComment('kenji', 'See you on Thursday!', rootId);

  await openApp(`/post/${postId}?commentId=${commentId}`, uid);
  await page.getByText('See you on Thursday!').waitFor();
  await page.getByText('Wonderful work.').first().waitFor();
  await capture('comments-linked');
}

export async function captureUnavailableComment(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid, postId } = await arrangeThread(server);
  await openApp(`/post/${postId}?commentId=missing`, uid);
  await locateText(page, t('errors.comment-unavailable')).waitFor();
  await capture('comments-link-unavailable');
}

export async function captureCommentsLoading(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/', 'haruka');
  const commentButton = page
    .getByRole('button', { name: new RegExp(`^${t('comments.field')}`) })
    .first();
  await commentButton.waitFor();
  await stallReads(page);
  await commentButton.click();
  await page
    .getByRole('progressbar', { name: t('ui.loading') })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('comments-loading');

  await page.context().setOffline(true);
  await locateText(page, t('comments.offline')).scrollIntoViewIfNeeded();
  await capture('comments-offline-unloaded');
}
