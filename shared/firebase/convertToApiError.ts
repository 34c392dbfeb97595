import { z } from 'zod';
import { ApiError, errorDetailsSchema, type ErrorCode } from '@/domain/api/errors';
import { reportError } from '@/shared/errors/reportError';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: errorDetailsSchema.optional(),
});

const CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'permission-denied': 'permission-denied',
  unavailable: 'unreachable',
};

/** Reports an error that has no expected cause, and converts it to `internal`. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const {
    code = '',
    message = String(error),
    details,
  } = firebaseErrorSchema.safeParse(error).data ?? {};
  if (details) return new ApiError(details.code, message, details.values);

  const expectedCode = CODES_BY_FIREBASE_CODE[code];
  if (!expectedCode) reportError(error, 'unexpected-error');
  return new ApiError(expectedCode ?? 'internal', message);
}
