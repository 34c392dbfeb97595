import * as logger from 'firebase-functions/logger';
import { createRecordingPushSenders } from '@/dev/push/recordingPushSenders';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { SETTINGS } from '@/domain/users/settings';
import { USERS } from '@/domain/users/user';
import { onNotificationWritten } from '@/functions/src/push/onNotificationWritten';
import { TransientPushError } from '@/functions/src/push/pushSender';
import { registerDeviceToken } from '@/functions/src/push/registerDeviceToken';
import { readDocuments, server, setServerTime, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

const IPHONE = { platform: 'ios', token: 'iphone' };
const PIXEL = { platform: 'android', token: 'pixel' };
const ALL_TOGGLES_OFF = {
  pushLikes: false,
  pushComments: false,
  pushTips: false,
  pushRankUps: false,
};

let actor;
let user;
let sends;
let pushSenders;

beforeEach(async () => {
  [actor, user] = await Promise.all([createTestUser({ displayName: 'Mei' }), createTestUser()]);
  await user.call(registerDeviceToken, IPHONE);
  logger.error.mockClear();
  sends = [];
  pushSenders = createRecordingPushSenders((send) => sends.push(send));
});

function buildNotification(type, overrides = {}) {
  const comment = { targetId: 'comment', postId: 'post', actorId: actor.id, text: '{{name}} <b>' };
  const fields = {
    like: { targetId: 'post', actorIds: [actor.id] },
    comment,
    reply: comment,
    tip: { targetId: 'tip', postId: null, actorId: actor.id, amount: 1_000 },
    'rank-up': { targetId: user.id, rank: 'B' },
    moderation: { targetId: 'post', postId: 'post', targetType: 'post', notice: 'hidden' },
  }[type];
  return {
    id: type,
    type,
    userId: user.id,
    read: false,
    createdAt: new Date(0),
    ...fields,
    ...overrides,
  };
}

function deliverEvent(change) {
  return onNotificationWritten.handle({ ...server, pushSenders }, change);
}

describe('onNotificationWritten', () => {
  test.each([
    ['like', 'en', 'Mei', 'Liked your activity'],
    ['like', 'ja', 'Meiさん', 'あなたの活動にいいねしました'],
    ['reply', 'en', 'Mei', 'Replied: “{{name}} <b>”'],
    ['tip', 'en', 'Mei', 'Sent you 1,000 points'],
    ['rank-up', 'ja', 'ランクBになりました', 'いつもありがとうございます。'],
  ])('sends a %s in language %s', async (type, language, title, body) => {
    await writeDocument(SETTINGS, user.id, { language });

    await deliverEvent({ after: buildNotification(type) });

    expect(sends).toMatchObject([{ ...IPHONE, title, body }]);
  });

  test.each([
    ['pushLikes', ['like']],
    ['pushComments', ['comment', 'reply']],
    ['pushTips', ['tip']],
    ['pushRankUps', ['rank-up']],
  ])('with only %s on, sends %j and moderation notices', async (toggle, expected) => {
    await writeDocument(SETTINGS, user.id, { ...ALL_TOGGLES_OFF, [toggle]: true });

    for (const type of ['like', 'comment', 'reply', 'tip', 'rank-up', 'moderation']) {
      await deliverEvent({ after: buildNotification(type) });
    }

    expect(sends.map(({ payload }) => payload.notificationId)).toEqual([...expected, 'moderation']);
  });

  test('sends nothing from a blocked user', async () => {
    await writeDocument(BLOCKS, getBlockId(user.id, actor.id), buildBlock(user.id, actor.id));

    await deliverEvent({ after: buildNotification('comment') });

    expect(sends).toEqual([]);
  });

  test('sends nothing to a user who is disabled in Auth', async () => {
    await server.auth.updateUser(user.id, { disabled: true });

    await deliverEvent({ after: buildNotification('comment') });

    expect(sends).toEqual([]);
  });

  test('omits the name of a user under review', async () => {
    await writeDocument(USERS, actor.id, { isUnderReview: true });

    await deliverEvent({ after: buildNotification('like') });

    expect(sends).toMatchObject([{ title: 'Ichizen' }]);
  });

  test('sends once for a redelivered event', async () => {
    const change = { after: buildNotification('comment') };

    await Promise.all([deliverEvent(change), deliverEvent(change)]);

    expect(sends).toHaveLength(1);
  });

  test('sends nothing when a notification is marked as read', async () => {
    await deliverEvent({
      before: buildNotification('like'),
      after: buildNotification('like', { read: true }),
    });

    expect(sends).toEqual([]);
  });

  test("replaces a post's like push with its next liker's", async () => {
    const before = buildNotification('like');

    await deliverEvent({ after: before });
    await deliverEvent({ before, after: buildNotification('like', { createdAt: new Date(1) }) });

    expect(sends[1].collapseId).toBe(sends[0].collapseId);
  });

  test('removes an unregistered token', async () => {
    pushSenders.ios.sendMessage = async () => 'unregistered';

    await deliverEvent({ after: buildNotification('like') });

    expect(await readDocuments(DEVICE_TOKENS)).toEqual([]);
  });

  test("logs one gateway's rejection, keeps its token and sends through the other", async () => {
    await user.call(registerDeviceToken, PIXEL);
    pushSenders.ios.sendMessage = () => Promise.reject(new Error('BadDeviceToken'));

    await deliverEvent({ after: buildNotification('like') });

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(await readDocuments(DEVICE_TOKENS)).toHaveLength(2);
    expect(sends).toMatchObject([PIXEL]);
  });
});

describe('after a transient failure on one of two devices', () => {
  let change;

  beforeEach(async () => {
    await user.call(registerDeviceToken, PIXEL);
    jest
      .spyOn(pushSenders.ios, 'sendMessage')
      .mockRejectedValueOnce(new TransientPushError('timeout'));
    change = { after: buildNotification('like', { createdAt: new Date('2027-03-10T10:00:00Z') }) };
  });

  test('the trigger rejects, and its retry sends only to that device', async () => {
    setServerTime('2027-03-10T10:14:00Z');
    await expect(deliverEvent(change)).rejects.toThrow('timeout');

    await deliverEvent(change);

    expect(sends.map(({ token }) => token)).toEqual(['pixel', 'iphone']);
  });

  test('the trigger logs it instead once the event is 15 minutes old', async () => {
    setServerTime('2027-03-10T10:15:00Z');

    await deliverEvent(change);

    expect(logger.error).toHaveBeenCalledTimes(1);
  });
});
