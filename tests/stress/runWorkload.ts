import { addHours, addMilliseconds } from 'date-fns';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { deleteAccount } from '@/functions/src/accountDeletion/deleteAccount';
import { finishAccountDeletions } from '@/functions/src/accountDeletion/finishAccountDeletions';
import { retryPayouts } from '@/functions/src/payouts/retryPayouts';
import { configureStripe, expireIdempotencyKeys } from '../support/money';
import { server, setServerTime } from '../support/server';
import { createBackend } from './backend';
import { CONTENT_OPERATIONS } from './operations/content';
import { EVENT_OPERATIONS } from './operations/events';
import { filterVerifiedUsers, MONEY_OPERATIONS } from './operations/money';
import { SAFETY_OPERATIONS } from './operations/safety';
import { createPopulation } from './population';
import { createRandom } from './random';

const WEIGHTED_OPERATIONS = [
  ...CONTENT_OPERATIONS,
  ...SAFETY_OPERATIONS,
  ...MONEY_OPERATIONS,
  ...EVENT_OPERATIONS,
].flatMap(({ weight, run }) => Array(weight).fill(run));

// Half of the rounds run in January, so that corrections cross a month boundary.
const MIDDLE_ROUND_START = new Date('2027-02-01T01:00:00+09:00');
const ROUND_INTERVAL_HOURS = 8;
// retryPayouts takes 25 payouts per run, and each user has at most one pending.
const FINAL_RETRY_COUNT = 4;

/**
 * Runs rounds of concurrent operations, then all deferred work. `seed` fixes the sequence of
 * operations and their random values; their interleaving, and so their targets, vary between runs.
 */
export async function runWorkload({ seed, userCount, roundCount, roundSize, concurrency }) {
  const random = createRandom(seed);
  setServerTime(addHours(MIDDLE_ROUND_START, (-roundCount / 2) * ROUND_INTERVAL_HOURS));
  const casesById = new Map();
  const backend = createBackend(random.createChild(), (collection, { before, after }) => {
    if (collection !== MODERATION_CASES) return;
    if (after) casesById.set(after.id, after);
    else casesById.delete(before.id);
  });
  const population = await backend.observeWrites(() => createPopulation(userCount));
  const context = { ...population, backend, casesById };

  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const operations = planRound(random, roundSize).values();
    await Promise.all(Array.from({ length: concurrency }, () => runWorker(context, operations)));
    // The last users are the busiest, and the very last has just requested deletion.
    population.users.unshift(population.users.pop());
    setServerTime(addHours(server.getNow(), ROUND_INTERVAL_HOURS));
  }
  await finishDeferredWork(context);
  return context;
}

function planRound(random, roundSize) {
  const operations = Array.from({ length: roundSize }, () => random.pickItem(WEIGHTED_OPERATIONS));
  operations.splice(Math.floor(roundSize * 0.8), 0, deleteLastUser);
  return [runSchedules, ...operations].map((run) => ({ run, random: random.createChild() }));
}

/** All workers share the `operations` iterator. */
async function runWorker(context, operations) {
  for (const { run, random } of operations) {
    setServerTime(addMilliseconds(server.getNow(), 100));
    await run({ ...context, random });
    await context.backend.deliverSomePending();
  }
}

function deleteLastUser({ backend, users }) {
  return backend.sendRequest(users.at(-1), deleteAccount, null);
}

async function runSchedules({ backend }) {
  await backend.runSchedule(retryPayouts);
  await backend.runSchedule(finishAccountDeletions);
}

/** Stripe recovers, a day later, when its idempotency keys have expired. */
async function finishDeferredWork({ backend, users, payouts }) {
  await backend.deliverAllPending();
  for (const hero of filterVerifiedUsers(users))
    await configureStripe(hero, { transferFault: null });
  for (const { id } of payouts) await expireIdempotencyKeys(id);
  setServerTime(addHours(server.getNow(), 25));
  for (let index = 0; index < FINAL_RETRY_COUNT; index += 1) await runSchedules({ backend });
  await backend.deliverAllPending();
}
