import * as logger from 'firebase-functions/logger';
import { logErrorReport } from '@/functions/src/errorReports/logErrorReport';
import { server } from '../support/server';

jest.mock('firebase-functions/logger');

const REPORT = {
  source: 'render',
  name: 'TypeError',
  code: '',
  frames: ['at PostCard (main.jsbundle:1:2)'],
  build: '2.0.0 ios 26',
};

function sendSignedOutReport(data) {
  return logErrorReport.execute(server, { identity: null, data, headers: {} });
}

beforeEach(() => jest.clearAllMocks());

test("logErrorReport logs a report's known fields as an error", async () => {
  await sendSignedOutReport({ ...REPORT, message: 'private diary' });

  expect(logger.write.mock.calls).toEqual([
    [
      {
        severity: 'ERROR',
        message: 'the app reported TypeError from source (render)',
        report: REPORT,
      },
    ],
  ]);
});

test('logErrorReport logs at most 30 reports an hour from one IP address', async () => {
  for (let reportCount = 0; reportCount < 30; reportCount += 1) await sendSignedOutReport(REPORT);

  await expect(sendSignedOutReport(REPORT)).rejects.toMatchObject({ code: 'rate-limited' });
  expect(logger.write).toHaveBeenCalledTimes(30);
});
