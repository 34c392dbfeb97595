import { inspect } from 'node:util';
import { clearEmulators } from '../support/server';
import { AREA_INVARIANTS } from './invariants/areas';
import { CONTENT_INVARIANTS } from './invariants/content';
import { EVENT_INVARIANTS } from './invariants/events';
import { MONEY_INVARIANTS } from './invariants/money';
import { POINT_INVARIANTS } from './invariants/points';
import { readDatabase } from './readDatabase';
import { runWorkload } from './runWorkload';

jest.mock('firebase-functions/logger');

const SIZES = {
  small: { userCount: 12, roundCount: 2, roundSize: 100, concurrency: 4, timeoutMinutes: 4 },
  full: { userCount: 100, roundCount: 10, roundSize: 500, concurrency: 16, timeoutMinutes: 30 },
};
const STRESS_SIZE = process.env.STRESS_SIZE ?? 'small';
const STRESS_SEED = Number(process.env.STRESS_SEED ?? 2027);
const size = SIZES[STRESS_SIZE];

// Each invariant yields `[subject, actual, expected]` for every value that it compares.
const INVARIANTS = {
  ...POINT_INVARIANTS,
  ...CONTENT_INVARIANTS,
  ...AREA_INVARIANTS,
  ...MONEY_INVARIANTS,
  ...EVENT_INVARIANTS,
};

let workload;
let database;

beforeAll(async () => {
  await clearEmulators();
  workload = await runWorkload({ ...size, seed: STRESS_SEED });
  database = await readDatabase();
  if (STRESS_SIZE === 'full')
    console.log(inspect(workload.backend.outcomeCounts, { sorted: true }));
}, size.timeoutMinutes * 60_000);

describe(`after ${size.roundCount * size.roundSize} operations with seed ${STRESS_SEED}`, () => {
  test('no function has failed with an internal error', () => {
    expect(workload.backend.internalErrors).toEqual([]);
  });

  test('the main kinds of request were accepted, not only rejected', () => {
    const names = [
      'createPost',
      'editPost',
      'deletePost',
      'setLike',
      'createComment',
      'createEvent',
      'checkIn',
      'createReport',
      'setCaseDecision',
      'verifyReceipt',
      'sendTip',
      'requestPayout',
    ];

    expect(names.filter((name) => !workload.backend.outcomeCounts[name]?.accepted)).toEqual([]);
  });

  test.each(Object.entries(INVARIANTS))('%s', async (_title, generateComparisons) => {
    expect.hasAssertions();
    for await (const [subject, actual, expected] of generateComparisons(database, workload)) {
      expect({ [subject]: actual }).toEqual({ [subject]: expected });
    }
  });
});
