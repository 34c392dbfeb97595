import { isArchivedCase, MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
} from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocument, readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

let moderator;
let target;
let dismissedCase;
let archivedCase;

beforeEach(async () => {
  moderator = await createTestModerator();
  target = buildTarget('post', await createTestPost(await createTestUser()));
  await addReports(target, 2);
  await decideCase(moderator, target, 'dismiss');
  dismissedCase = await readCase(target);
  await addReports(target, 1);
  [archivedCase] = await readArchivedCases();
});

async function readArchivedCases() {
  return (await readDocuments(MODERATION_CASES)).filter(isArchivedCase);
}

function decideArchivedCase(decision) {
  const { id: caseId, revision } = archivedCase;
  return moderator.call(setCaseDecision, { caseId, revision, decision });
}

test('a new report keeps the dismissed case as an archived one', () => {
  expect(archivedCase).toEqual({ ...dismissedCase, id: expect.any(String) });
});

test('an archived case takes no decision other than an undo', async () => {
  await expect(decideArchivedCase('hide')).rejects.toMatchObject({ code: 'case-changed' });
});

describe('undoing an archived dismissal', () => {
  test('moves its reports to the open case, whose three reports hide the post', async () => {
    await decideArchivedCase(null);

    expect(await readArchivedCases()).toEqual([]);
    expect(await readDocuments(REPORTS, { status: 'open' })).toHaveLength(3);
    expect(await readDocument(POSTS, target.targetId)).toMatchObject({ hiddenReason: 'reports' });
  });

  test('is logged with its own reports', async () => {
    await decideArchivedCase(null);

    expect(await readDocuments(MODERATION_LOG, { action: 'undo' })).toMatchObject([
      { caseId: dismissedCase.id, reportIds: dismissedCase.reportIds },
    ]);
  });

  test('leaves a later decision to hide in force', async () => {
    await decideCase(moderator, target, 'hide');

    await decideArchivedCase(null);

    expect(await readDocuments(REPORTS, { status: 'actioned' })).toHaveLength(3);
    expect(await readDocument(POSTS, target.targetId)).toMatchObject({ hiddenReason: 'moderator' });
  });

  test('archives a later dismissal in turn', async () => {
    await decideCase(moderator, target, 'dismiss');
    const { reportIds: laterReportIds } = await readCase(target);

    await decideArchivedCase(null);

    expect(await readCase(target)).toMatchObject({
      status: 'open',
      reportIds: dismissedCase.reportIds,
    });
    expect(await readArchivedCases()).toMatchObject([{ reportIds: laterReportIds }]);
  });
});
