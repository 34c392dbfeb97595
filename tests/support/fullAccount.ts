import {
  cashOutPoints,
  enablePayoutAccount,
  purchasePack,
  tipUser,
} from '@/dev/billing/moneyActions';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { PAYOUTS } from '@/domain/money/payout';
import { POSTS } from '@/domain/posts/post';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { SETTINGS } from '@/domain/users/settings';
import { syncLikeNotification } from '@/functions/src/notifications/syncLikeNotification';
import { getCollection } from '@/functions/src/runtime/database';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { createTestComment } from './comments';
import { checkInToEvent, createRunningEvent, createTestEvent, finishTestEvent } from './events';
import {
  arrangeBlock,
  buildTarget,
  createTestModerator,
  decideCase,
  reportTarget,
} from './moderation';
import { uploadTestPhoto } from './photos';
import { createTestPost, likePost } from './posts';
import { server, writeDocument } from './server';
import { createTestUser } from './users';

/** Part of the account's name, address, texts and place. */
export const PERSONAL_MARKER = 'kitsune';

/** Creates a member with every kind of record, and `otherUser`, who has interacted with them. */
export async function createFullAccount({ postCount = 1 } = {}) {
  const text = `Written by ${PERSONAL_MARKER}`;
  const user = await createTestUser({ email: `${PERSONAL_MARKER}@example.com` });
  const otherUser = await createTestUser({ email: 'otherUser@example.com' });
  const photoUrls = [
    await uploadTestPhoto(user),
    await uploadTestPhoto(user),
    await uploadTestPhoto(user),
  ];
  await user.call(updateProfile, {
    displayName: PERSONAL_MARKER,
    prefecture: '14',
    avatarUrl: photoUrls[0],
  });

  const post = await createTestPost(user, {
    text,
    photoUrls: [photoUrls[1]],
    place: { label: PERSONAL_MARKER, landmark: null, isNearby: false },
  });
  const otherPost = await createTestPost(otherUser);
  await copyPost(post, postCount - 1);

  await likePost(otherUser, post);
  await likePost(user, otherPost);
  await syncLikeNotification(server, {
    post: otherPost,
    like: { userId: user.id, createdAt: server.getNow() },
  });
  const rootComment = await createTestComment(otherUser, otherPost);
  const reply = await createTestComment(user, otherPost, {
    text,
    replyTargetId: rootComment.id,
  });
  await createTestComment(otherUser, otherPost, { replyTargetId: reply.id });

  await purchasePack(server, user.id, 'points_500');
  await purchasePack(server, otherUser.id, 'points_1200');
  await tipUser(server, user.id, { toId: otherUser.id, amount: 50 });
  await tipUser(server, otherUser.id, { toId: user.id, postId: post.id, amount: 1_100 });
  await enablePayoutAccount(server, user.id);
  await writeDocument(PAYOUTS, await cashOutPoints(server, user.id, 1_000), { status: 'paid' });

  await createTestEvent({
    host: user,
    title: text,
    description: text,
    meetingPoint: text,
    groupName: text,
  });
  const otherEvent = await createRunningEvent({ host: otherUser });
  await checkInToEvent(user, otherEvent);
  await finishTestEvent(otherEvent);

  await reportTarget(otherUser, buildTarget('post', post));
  await reportTarget(otherUser, buildTarget('comment', reply));
  await reportTarget(otherUser, buildTarget('user', user));
  await reportTarget(user, buildTarget('post', otherPost), { note: text });
  await decideCase(await createTestModerator(), buildTarget('post', post), 'dismiss');

  await arrangeBlock(otherUser, user);
  await writeDocument(SETTINGS, user.id, { language: 'ja' });
  await writeDocument(CELEBRATIONS, user.id, { shownIds: [] });
  await writeDocument(DEVICE_TOKENS, 'token', { userId: user.id, token: PERSONAL_MARKER });
  return { user, otherUser, otherPost, photoUrls };
}

function copyPost(post, copyCount) {
  const batch = server.firestore.batch();
  for (let index = 0; index < copyCount; index += 1) {
    batch.create(getCollection(server, POSTS).doc(`copy-${index}`), {
      ...post,
      id: `copy-${index}`,
    });
  }
  return batch.commit();
}

/** Returns each document of every collection as one string: its path, then its JSON. */
export async function scanDatabase() {
  const queries = [
    ...(await server.firestore.listCollections()),
    server.firestore.collectionGroup('scores'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map((document) => `${document.ref.path} ${JSON.stringify(document.data())}`),
  );
}
