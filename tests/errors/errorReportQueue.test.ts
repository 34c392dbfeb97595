import { setImmediate as flushPromises } from 'node:timers/promises';
import { ApiError } from '@/domain/api/errors';
import { createErrorReportQueue } from '@/shared/errors/errorReportQueue';
import { createMemoryStorage } from '../support/memoryStorage';

const REPORT = { source: 'render', name: 'TypeError', code: '', frames: [], build: '2.0.0 ios 26' };

let storage;
let sendReport;

beforeEach(() => {
  storage = createMemoryStorage();
  sendReport = jest.fn(async () => null);
});

async function addReports(reports, send = sendReport) {
  const queue = createErrorReportQueue(storage, send);
  for (const report of reports) {
    await queue.addReport(report);
    await flushPromises();
  }
}

test('the queue sends a repeated report once', async () => {
  await addReports([REPORT, REPORT]);

  expect(sendReport.mock.calls).toEqual([[REPORT]]);
});

test('the queue sends at most 10 reports per run', async () => {
  await addReports(Array.from({ length: 15 }, (_, index) => ({ ...REPORT, code: String(index) })));

  expect(sendReport).toHaveBeenCalledTimes(10);
});

test.each([
  ['offline', 1],
  ['rate-limited', 0],
])('after %s, the next run sends %i reports', async (code, expectedCount) => {
  await addReports([REPORT], () => Promise.reject(new ApiError(code, 'the request failed')));

  await createErrorReportQueue(storage, sendReport).sendReports();

  expect(sendReport).toHaveBeenCalledTimes(expectedCount);
});

test('the queue sends a report while storage is full', async () => {
  storage.write = () => Promise.reject(new Error('database or disk is full'));

  await addReports([REPORT]);

  expect(sendReport).toHaveBeenCalledWith(REPORT);
});
