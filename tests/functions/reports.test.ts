import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
  reportTarget,
} from '../support/moderation';
import { expectHeroPoints } from '../support/points';
import { changeTestPost, createTestPost } from '../support/posts';
import { readDocument, readDocuments } from '../support/server';
import { createTestUser, createTestUsers } from '../support/users';

let author;
let post;
let target;

beforeEach(async () => {
  author = await createTestUser();
  post = await createTestPost(author);
  target = buildTarget('post', post);
});

test('a report keeps the content as it was when reported', async () => {
  await reportTarget(await createTestUser(), target, { reason: 'spam', note: ' An advert ' });

  await changeTestPost(author, post, { text: 'Edited' });

  expect(await readDocuments(REPORTS)).toMatchObject([
    { reason: 'spam', note: 'An advert', status: 'open', snapshot: { text: post.text } },
  ]);
});

test('two reports leave a post visible', async () => {
  await addReports(target, 2);

  expect(await readDocument(POSTS, post.id)).toMatchObject({ status: 'visible' });
  expect(await readDocuments(NOTIFICATIONS)).toEqual([]);
});

test('three simultaneous reports hide a post once and keep its points', async () => {
  const reporters = await createTestUsers(3);

  await Promise.all(reporters.map((reporter) => reportTarget(reporter, target)));

  expect(await readDocument(POSTS, post.id)).toMatchObject({
    status: 'hidden',
    hiddenReason: 'reports',
  });
  expect(await readDocuments(NOTIFICATIONS)).toMatchObject([
    { userId: author.id, notice: 'under-review' },
  ]);
  await expectHeroPoints(author, 16);
});

test('three reports put a user under review without suspending them', async () => {
  await addReports(buildTarget('user', author), 3);

  expect(await author.readProfile()).toMatchObject({ status: 'active', isUnderReview: true });
});

test('a reporter has one open report per target', async () => {
  const [reporter] = await addReports(target, 1);

  await expect(reportTarget(reporter, target)).rejects.toMatchObject({ code: 'already-reported' });
  expect((await readCase(target)).reportIds).toHaveLength(1);
});

test('an author cannot report their own post', async () => {
  await expect(reportTarget(author, target)).rejects.toMatchObject({ code: 'self-report' });
});

test.each(['post', 'comment', 'user'])('a missing %s cannot be reported', async (targetType) => {
  await expect(reportTarget(author, { targetType, targetId: 'missing' })).rejects.toMatchObject({
    code: 'report-target-unavailable',
  });
});

test('a hidden post takes no further report', async () => {
  await addReports(target, 3);

  await expect(addReports(target, 1)).rejects.toMatchObject({ code: 'report-target-unavailable' });
});

describe('after a dismissal', () => {
  let reporter;

  beforeEach(async () => {
    [reporter] = await addReports(target, 2);
    await decideCase(await createTestModerator(), target, 'dismiss');
  });

  test('the reporter cannot report the unchanged post again', async () => {
    await expect(reportTarget(reporter, target)).rejects.toMatchObject({
      code: 'report-dismissed',
    });
  });

  test('a report on the edited post reopens the case with a count of one', async () => {
    await changeTestPost(author, post, { text: 'Edited' });

    await reportTarget(reporter, target);

    expect(await readCase(target)).toMatchObject({
      status: 'open',
      reportIds: [expect.any(String)],
    });
  });
});
