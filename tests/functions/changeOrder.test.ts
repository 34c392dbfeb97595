import { POSTS } from '@/domain/posts/post';
import { createEvent } from '@/functions/src/events/createEvent';
import { editPost } from '@/functions/src/posts/editPost';
import { LATEST_CHANGES } from '@/functions/src/runtime/enforceChangeOrder';
import { setPrivacyOption } from '@/functions/src/users/setPrivacyOption';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { runDeletion } from '../support/accountDeletion';
import { createTestEvent, editTestEvent, readEvent } from '../support/events';
import { createTestPost } from '../support/posts';
import { readDocument, readDocuments, setServerTime } from '../support/server';
import { createTestUser } from '../support/users';

const EARLIER_TIME = '2027-03-10T01:00:00.000Z';
const LATER_TIME = '2027-03-10T02:00:00.000Z';
const SERVER_TIME = '2027-03-10T03:00:00.000Z';
const SUPERSEDED_ERROR = { code: 'change-superseded' };

let user;

beforeEach(async () => {
  setServerTime(SERVER_TIME);
  user = await createTestUser();
});

function submitName(displayName, submittedAt) {
  return user.call(updateProfile, { displayName, prefecture: null, avatarUrl: null, submittedAt });
}

async function readName() {
  return (await user.readProfile()).displayName;
}

test('a repeated change does not overwrite a later one', async () => {
  await submitName('First', EARLIER_TIME);
  await submitName('Second', LATER_TIME);

  await expect(submitName('First', EARLIER_TIME)).rejects.toMatchObject(SUPERSEDED_ERROR);
  expect(await readName()).toBe('Second');
});

test('a repeated change succeeds while it is the latest', async () => {
  await submitName('First', EARLIER_TIME);

  await submitName('First', EARLIER_TIME);

  expect(await readName()).toBe('First');
});

test('a rejected change supersedes no earlier one', async () => {
  await expect(submitName('死ね', LATER_TIME)).rejects.toMatchObject({ code: 'blocked-term' });

  await submitName('First', EARLIER_TIME);

  expect(await readName()).toBe('First');
});

test('a change to another value supersedes no earlier one', async () => {
  const fields = { isEnabled: false, submittedAt: LATER_TIME };
  await user.call(setPrivacyOption, { ...fields, option: 'isRanked' });

  await submitName('First', EARLIER_TIME);

  expect(await readName()).toBe('First');
});

test('a change from a clock that is a year ahead supersedes no later one', async () => {
  await submitName('First', '2028-03-10T03:00:00.000Z');

  await submitName('Second', SERVER_TIME);

  expect(await readName()).toBe('Second');
});

test('a delayed edit does not publish a post that was made private later', async () => {
  const post = await createTestPost(user);
  const fields = { ...post, postId: post.id };
  await user.call(editPost, { ...fields, audience: 'private', submittedAt: LATER_TIME });

  await expect(
    user.call(editPost, { ...fields, text: 'Edited', submittedAt: EARLIER_TIME }),
  ).rejects.toMatchObject(SUPERSEDED_ERROR);
  expect((await readDocument(POSTS, post.id)).status).toBe('private');
});

test('a repeated createEvent does not undo a later edit', async () => {
  const event = await createTestEvent();
  await editTestEvent(event, { title: 'Edited' });

  await expect(
    event.host.call(createEvent, { ...event.input, isAdult: true, submittedAt: EARLIER_TIME }),
  ).rejects.toMatchObject(SUPERSEDED_ERROR);
  expect((await readEvent(event)).title).toBe('Edited');
});

test("account deletion removes the times of the user's changes", async () => {
  await submitName('First', EARLIER_TIME);

  await runDeletion(user);

  expect(await readDocuments(LATEST_CHANGES)).toEqual([]);
});
