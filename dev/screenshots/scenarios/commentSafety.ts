import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { getCollection } from '@/functions/src/runtime/database';
import { getSeedName } from '../../seed/people';
import { arrangeThread } from '../arrangeThread';
import { createMember } from '../createMember';
import { locateField, locateText, pressButton } from '../pageActions';
import type { ScenarioContext } from '../scenario';

export async function captureFoldedComment(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { uid, postId, addComment, changeStatus } = await arrangeThread(server);
  const commentId = await addComment('kenji', 'w\n'.repeat(149));
  await openApp(`/post/${postId}`, uid);
  await locateText(page, t('ui.more')).scrollIntoViewIfNeeded();
  await capture('comments-folded');

  await addComment('naomi', '8888\n'.repeat(5));
  await pressButton(page, t('comments.replyTo', { name: getSeedName('kenji') }));
  await locateField(page, t('comments.field')).fill('死ね');
  await changeStatus(commentId, { status: 'deleted', hiddenReason: null });
  await locateText(page, t('comments.replyTargetRemoved')).waitFor();
  await capture('comments-reply-target-removed');

  await pressButton(page, t('comments.send'));
  await locateText(page, t('comments.failed')).waitFor();
  await capture('comments-blocked-term');
}

export async function captureOmittedComments(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { postId, addComment } = await arrangeThread(server);
  const uid = await createMember(server);
  await addComment('riku', '1');
  await addComment('riku', '2');
  await getCollection(server, BLOCKS).doc(getBlockId(uid, 'riku')).set(buildBlock(uid, 'riku'));
  await openApp(`/post/${postId}`, uid);
  await locateText(page, t('comments.omitted', { count: 2 })).scrollIntoViewIfNeeded();
  await capture('comments-omitted');
}
