import { randomUUID } from 'node:crypto';
import { grantBalance } from '@/dev/billing/moneyActions';
import { getCaseId } from '@/domain/moderation/moderationCase';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { USERS } from '@/domain/users/user';
import { buildCommentInput, createTestComment } from './comments';
import { addParticipant, buildEventInput, createRunningEvent, createTestHost } from './events';
import { buildTarget, reportTarget } from './moderation';
import { buildReceiptInput, createHero } from './money';
import { PHOTO_BASE64, uploadTestPhoto } from './photos';
import { buildPostInput, createTestPost } from './posts';
import { server, writeDocument } from './server';
import { createCaller, createTestUser } from './users';

const EMAIL = 'aoi@example.com';

/**
 * By callable name: arranges a caller, and returns it with an input that sets every field and
 * passes the callable's schema.
 */
export const CALL_ARRANGERS = {
  cancelEvent: arrangeHostCall(() => ({})),
  cancelPost: arrangeMemberCall(() => ({ postId: randomUUID() })),
  checkIn: arrangeMemberCall(async () => {
    const { id, code } = await createRunningEvent();
    return { eventId: id, code };
  }),
  createComment: arrangeMemberCall(async (member) => {
    const post = await createTestPost(member);
    return buildCommentInput(post, { replyTargetId: (await createTestComment(member, post)).id });
  }),
  createEvent: arrangeCall(createTestHost, async (host) =>
    buildEventInput({ ...(await arrangeOptionalEventFields(host)), isAdult: true }),
  ),
  createPayoutAccountLink: arrangeHeroCall(() => null),
  createPost: arrangeMemberCall(async (member) =>
    buildPostInput({ ...(await arrangeAttachments(member)), outboxRevision: 1, eventId: 'event' }),
  ),
  createProfile: arrangeCall(createCaller, arrangeProfileInput),
  createReport: arrangeMemberCall(async () => ({
    ...buildTarget('post', await createOtherPost()),
    id: randomUUID(),
    reason: 'spam',
    note: 'An advertisement.',
  })),
  deleteAccount: arrangeMemberCall(() => ({ isUnlinkedOnly: true })),
  deleteComment: arrangeMemberCall(async (member) => ({
    commentId: (await createTestComment(member, await createTestPost(member))).id,
  })),
  deletePost: arrangeMemberCall(async (member) => ({ postId: (await createTestPost(member)).id })),
  editEvent: arrangeHostCall(async ({ host, input }) => ({
    ...input,
    ...(await arrangeOptionalEventFields(host)),
  })),
  editPost: arrangeMemberCall(async (member) => {
    const { id: postId, category, text, minutes, activityDate } = await createTestPost(member);
    return { postId, category, text, minutes, activityDate, ...(await arrangeAttachments(member)) };
  }),
  ensureLikeHistogram: arrangeMemberCall(() => null),
  finishEvent: arrangeHostCall(() => ({
    minutes: 120,
    guestCount: 10,
    quantity: { amount: 22, unit: 'bags' },
  })),
  getAccountStatus: arrangeMemberCall((member) => ({ userId: member.id })),
  getHiddenPhoto: arrangeMemberCall(async (member) => ({
    url: await uploadTestPhoto(member),
    variant: 'card',
  })),
  getOwnPosition: arrangeMemberCall(() => ({ period: '2027-01', prefecture: '13' })),
  getTransferDate: arrangeHeroCall(() => null),
  logErrorReport: arrangeCall(createCaller, () => ({
    source: 'render',
    name: 'TypeError',
    code: '',
    frames: ['at PostCard (main.jsbundle:1:2)'],
    build: '2.0.0 ios 26',
  })),
  preparePurchase: arrangeHeroCall(() => null),
  refreshPayoutAccount: arrangeHeroCall(() => null),
  registerDeviceToken: arrangeMemberCall(() => ({ platform: 'ios', token: 'token' })),
  removePhoto: arrangeMemberCall(async (member) => ({ url: await uploadTestPhoto(member) })),
  requestLinkCode: arrangeMemberCall(() => ({ email: EMAIL, language: 'ja' })),
  requestPayout: arrangeHeroCall(() => ({ id: randomUUID(), points: 1_000 })),
  requestSignInCode: arrangeCall(createCaller, () => ({ email: EMAIL, language: 'ja' })),
  sendAnnouncement: arrangeHostCall(() => ({ id: randomUUID(), text: 'Light rain is fine.' })),
  sendTip: arrangeHeroCall(async (hero) => {
    await grantBalance(server, hero.id, 'supportBalance', 1_000);
    const { id: postId, authorId: toId } = await createOtherPost();
    return { id: randomUUID(), toId, postId, amount: 10 };
  }),
  setAttendance: arrangeHostCall(async (event) => ({
    userId: (await addParticipant(event)).id,
    attendance: 'present',
  })),
  setCaseDecision: arrangeMemberCall(async (member) => {
    const target = buildTarget('post', await createOtherPost());
    await reportTarget(member, target);
    await writeDocument(USERS, member.id, { role: 'moderator' });
    return { caseId: getCaseId(target), revision: 1, decision: 'hide', requestId: randomUUID() };
  }),
  setLike: arrangeMemberCall(async () => ({ postId: (await createOtherPost()).id, isLiked: true })),
  setPrivacyOption: arrangeMemberCall(() => ({ option: 'acceptsTips', isEnabled: false })),
  setWebSharing: arrangeMemberCall(async (member) => ({
    postId: (await createTestPost(member)).id,
    isShared: true,
  })),
  setParticipation: arrangeMemberCall(async () => ({
    eventId: (await createRunningEvent()).id,
    isGoing: true,
  })),
  unregisterDeviceToken: arrangeMemberCall(() => ({ token: 'token' })),
  updateProfile: arrangeMemberCall(arrangeProfileInput),
  uploadPhoto: arrangeMemberCall(() => ({ base64: PHOTO_BASE64, requestId: randomUUID() })),
  verifyLinkCode: arrangeMemberCall(() => ({
    email: EMAIL,
    code: '123456',
    requestId: randomUUID(),
  })),
  verifyReceipt: arrangeHeroCall((hero) => buildReceiptInput(hero)),
  verifySignInCode: arrangeCall(createCaller, () => ({
    email: EMAIL,
    code: '123456',
    requestId: randomUUID(),
  })),
};

function arrangeCall(createUser, arrangeInput) {
  return async () => {
    const caller = await createUser();
    return { caller, input: await arrangeInput(caller) };
  };
}

function arrangeMemberCall(arrangeInput) {
  return arrangeCall(createTestUser, arrangeInput);
}

function arrangeHeroCall(arrangeInput) {
  return arrangeCall(() => createHero(5_000), arrangeInput);
}

function arrangeHostCall(arrangeInput) {
  return arrangeCall(createTestHost, async (host) => {
    const event = await createRunningEvent({ host });
    return { eventId: event.id, ...(await arrangeInput(event)) };
  });
}

async function arrangeOptionalEventFields(host) {
  return { capacity: 30, groupName: 'Ishikawa Association', coverUrl: await uploadTestPhoto(host) };
}

async function createOtherPost() {
  return createTestPost(await createTestUser());
}

async function arrangeAttachments(author) {
  return {
    audience: 'public',
    photoUrls: [await uploadTestPhoto(author)],
    place: { label: 'Hachiko Square', landmark: searchPlaces('渋谷駅')[0], isNearby: false },
  };
}

async function arrangeProfileInput(user) {
  return {
    bio: 'Flag duty.',
    displayName: 'Aoi',
    prefecture: '13',
    avatarUrl: await uploadTestPhoto(user),
  };
}
