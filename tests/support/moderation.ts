import { getCaseId, MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { USERS } from '@/domain/users/user';
import { createReport } from '@/functions/src/moderation/createReport';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { onBlockWritten } from '@/functions/src/safety/onBlockWritten';
import { readDocument, server, writeDocument } from './server';
import { createTestUser, createTestUsers } from './users';

export function arrangeBlock(blocker, blocked) {
  return writeDocument(
    BLOCKS,
    getBlockId(blocker.id, blocked.id),
    buildBlock(blocker.id, blocked.id),
  );
}

/** Like arrangeBlock, and runs the block's trigger. */
export async function blockUser(blocker, blocked) {
  await arrangeBlock(blocker, blocked);
  await onBlockWritten.handle(server, { after: buildBlock(blocker.id, blocked.id) });
}

export async function createTestModerator() {
  const moderator = await createTestUser({ displayName: 'Naomi' });
  await writeDocument(USERS, moderator.id, { role: 'moderator' });
  return moderator;
}

export function buildTarget(targetType, { id }) {
  return { targetType, targetId: id };
}

export function reportTarget(reporter, target, overrides = {}) {
  return reporter.call(createReport, { ...target, reason: 'fake', note: '', ...overrides });
}

/** Reports `target` as `reportCount` new users, and returns them. */
export async function addReports(target, reportCount) {
  const reporters = await createTestUsers(reportCount);
  for (const reporter of reporters) await reportTarget(reporter, target);
  return reporters;
}

export function readCase(target) {
  return readDocument(MODERATION_CASES, getCaseId(target));
}

export async function decideCase(moderator, target, decision) {
  const { id, revision } = await readCase(target);
  return moderator.call(setCaseDecision, { caseId: id, revision, decision });
}

export function undoDecision(moderator, target) {
  return decideCase(moderator, target, null);
}
