import { z } from 'zod';
import { ApiError, errorDetailsSchema, type ErrorCode } from '@/domain/api/errors';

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

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return new ApiError('internal', String(error));

  const { code, message, details } = firebaseError;
  return details
    ? new ApiError(details.code, message, details.values)
    : new ApiError(CODES_BY_FIREBASE_CODE[code] ?? 'internal', message);
}
