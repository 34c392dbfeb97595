import { BLOCKS, getBlockId } from '@/domain/safety/block';
import { createReport } from '@/functions/src/moderation/createReport';
import { setCaseDecision } from '@/functions/src/moderation/setCaseDecision';
import { getCollection } from '@/functions/src/runtime/database';
import { arrangeBlock, buildTarget } from '../../support/moderation';
import { server } from '../../support/server';

export const SAFETY_OPERATIONS = [
  { weight: 2, run: changeBlock },
  { weight: 3, run: addReports },
  { weight: 6, run: changeDecision },
];

/** The app writes blocks directly. The Admin SDK bypasses the rules, so their checks are repeated. */
async function changeBlock({ backend, random, users }) {
  const blocker = random.pickRecentItem(users);
  const blocked = random.pickRecentItem(users.filter((user) => user !== blocker));
  if ((await blocker.readProfile()).status !== 'active') return;
  if ((await blocked.readProfile()).status === 'deleted') return;

  const reference = getCollection(server, BLOCKS).doc(getBlockId(blocker.id, blocked.id));
  const isBlocked = random.hasChance(70);
  await backend.runFunction('writeBlock', () =>
    isBlocked ? arrangeBlock(blocker, blocked) : reference.delete(),
  );
}

/** Up to three members report one target, which is the number that hides it. */
async function addReports({ backend, random, users, posts, comments }) {
  const post = random.pickRecentItem(posts);
  const comment = random.pickRecentItem(comments);
  const target = random.pickItem([
    buildTarget('post', post),
    buildTarget('user', post.author),
    comment ? buildTarget('comment', comment) : buildTarget('post', post),
  ]);
  const input = { ...target, reason: 'spam', note: '' };
  const reportCount = random.pickInteger(1, 3);
  for (let index = 0; index < reportCount; index += 1) {
    await backend.sendRequest(random.pickItem(users), createReport, input);
  }
}

/** Undoing a suspension is favoured, which keeps most users active. */
async function changeDecision(context) {
  const { backend, random, moderators, casesById } = context;
  const cases = [...casesById.values()];
  if (cases.length === 0) return addReports(context);

  const suspension = random.hasChance(30) && cases.find(({ decision }) => decision === 'suspend');
  const { id: caseId, revision } = suspension || random.pickRecentItem(cases);
  const decision = suspension
    ? null
    : random.pickItem(['dismiss', 'dismiss', 'hide', 'suspend', null]);
  await backend.sendRequest(random.pickItem(moderators), setCaseDecision, {
    caseId,
    revision,
    decision,
  });
}
