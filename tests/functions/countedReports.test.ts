import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import { USERS } from '@/domain/users/user';
import { CASE_COUNTS_MIGRATION } from '@/functions/src/migrations/caseCountsMigration';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { runDeletion } from '../support/accountDeletion';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
} from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocument, server, setServerTime, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

let user;

beforeEach(async () => {
  setServerTime('2027-03-01T12:00:00+09:00');
  user = await createTestUser();
});

describe('after a dismissal, three new reports', () => {
  let target;

  beforeEach(async () => {
    target = buildTarget('user', user);
    await addReports(target, 3);
    await decideCase(await createTestModerator(), target, 'dismiss');
  });

  test.each([
    ['2027-03-31T11:59:00+09:00', false],
    ['2027-03-31T12:00:00+09:00', true],
  ])('at %s enter the queue and set isUnderReview to %s', async (instant, isUnderReview) => {
    setServerTime(instant);

    await addReports(target, 3);

    expect(await readCase(target)).toMatchObject({ status: 'open', reportIds: { length: 3 } });
    expect(await user.readProfile()).toMatchObject({ isUnderReview });
  });

  test('hide a target that has changed', async () => {
    await writeDocument(USERS, user.id, { displayName: 'Another name' });

    await addReports(target, 3);

    expect(await user.readProfile()).toMatchObject({ isUnderReview: true });
  });
});

describe('the report of a deleted account', () => {
  let target;

  beforeEach(async () => {
    target = buildTarget('post', await createTestPost(user));
  });

  async function readPostStatus() {
    return (await readDocument(POSTS, target.targetId)).status;
  }

  test.each([
    [2, 'visible'],
    [3, 'hidden'],
  ])('with %i later reports leaves the post %s', async (reportCount, expected) => {
    const [reporter] = await addReports(target, 1);
    await runDeletion(reporter);

    await addReports(target, reportCount);

    expect(await readPostStatus()).toBe(expected);
  });

  test('stops hiding the post', async () => {
    const [reporter] = await addReports(target, 3);

    await runDeletion(reporter);

    expect(await readPostStatus()).toBe('visible');
  });

  test('from format 1 stops counting after the migration', async () => {
    await addReports(target, 2);
    await writeDocument(REPORTS, (await readCase(target)).reportIds[0], { reporterId: null });
    await runMigrations(server, [CASE_COUNTS_MIGRATION]);

    await addReports(target, 1);

    expect(await readPostStatus()).toBe('visible');
  });
});

test.each([
  ['hide', true],
  ['dismiss', false],
])('the decision %s on a user sets isHiddenByModerator to %s', async (decision, expected) => {
  const target = buildTarget('user', user);
  await addReports(target, 3);

  await decideCase(await createTestModerator(), target, decision);

  expect((await user.readProfile()).isHiddenByModerator).toBe(expected);
});

test('the migration sets isHiddenByModerator on a user whom a format-1 decision hides', async () => {
  const target = buildTarget('user', user);
  await addReports(target, 1);
  await decideCase(await createTestModerator(), target, 'hide');
  await writeDocument(USERS, user.id, { isHiddenByModerator: false });

  await runMigrations(server, [CASE_COUNTS_MIGRATION]);

  expect((await user.readProfile()).isHiddenByModerator).toBe(true);
});
