import type { ApiError, ErrorCode } from '@/domain/api/errors';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const HTTPS_STATUSES: Partial<Record<ErrorCode, HttpsError['code']>> = {
  'invalid-input': 'invalid-argument',
  'permission-denied': 'permission-denied',
  'provider-unavailable': 'unavailable',
  'rate-limited': 'resource-exhausted',
  unauthenticated: 'unauthenticated',
};

/** Omits `message`, which can name the server's configuration or quote a provider's response. */
export function convertToHttpsError({ code, values }: ApiError): HttpsError {
  return new HttpsError(HTTPS_STATUSES[code] ?? 'failed-precondition', code, { code, values });
}

/** A provider's failure needs the operator's attention, so it alone is logged as an error. */
export function logRejection(functionName: string, { code, message }: ApiError): void {
  const writeLog = code === 'provider-unavailable' ? logger.error : logger.info;
  writeLog(`${functionName} rejected a request with code (${code}): ${message}`);
}
