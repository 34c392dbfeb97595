import { logErrorReportContract } from '@/domain/errorReports/errorReport';
import { secondsInHour } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';
import { allowSignedOut } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getClientIp } from '../runtime/clientIp';
import { consumeQuotas } from '../runtime/quotas';

const IP_QUOTA = {
  name: 'error-reports-per-ip',
  limit: 30,
  windowSeconds: secondsInHour,
  errorCode: 'rate-limited',
} as const;

/** Writes an app's error report to the log, without the caller's uid. */
export const logErrorReport = defineCallable({
  contract: logErrorReportContract,
  checkAccess: allowSignedOut,
  dailyLimit: 20,
  async handle({ services, input: report, headers }) {
    await consumeQuotas(services, [{ ...IP_QUOTA, subject: getClientIp(headers) }]);
    // logger.error would append this handler's own stack.
    logger.write({
      severity: 'ERROR',
      message: `the app reported ${report.name} from source (${report.source})`,
      report,
    });
  },
});
