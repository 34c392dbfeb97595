import { z } from 'zod';

const errorCodeSchema = z.enum([
  // Raised by the app, without a response from the server.
  'offline',
  'unreachable',
  'outcome-unknown',
  'storage-failed',
  'queued-post-damaged',

  'internal',
  'invalid-input',
  'rate-limited',
  'id-conflict',
  'change-superseded',
  'provider-unavailable',
  'update-required',

  'unauthenticated',
  'permission-denied',
  'profile-required',
  'email-required',
  'account-suspended',
  'address-banned',
  'account-deleted',

  'photo-invalid',
  'photo-too-large',
  'photo-missing',
  'code-already-sent',
  'code-requests-exceeded',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'mail-not-sent',
  'email-already-linked',
  'challenge-invalid',
  'device-rejected',

  'insufficient-balance',
  'self-tip',
  'recipient-unavailable',
  'tips-disabled',
  'tip-already-sent',
  'receipt-invalid',
  'receipt-account-mismatch',
  'test-purchase-refused',
  'reviewer-restricted',
  'payout-account-required',
  'payout-pending',
  'purchase-pending',

  'post-unavailable',
  'post-hidden',
  'activity-date-out-of-range',
  'queued-post-expired',
  'self-like',
  'comment-unavailable',
  'comments-disabled',
  'blocked',
  'blocked-term',
  'self-report',
  'already-reported',
  'report-dismissed',
  'report-target-unavailable',
  'case-changed',

  'event-unavailable',
  'event-hidden',
  'event-closed',
  'event-full',
  'event-not-started',
  'event-start-out-of-range',
  'event-capacity-too-low',
  'participant-removed',
  'participant-unavailable',
  'check-in-closed',
  'check-in-code-incorrect',
  'check-in-attempts-exceeded',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The part of an ApiError that is sent in a callable error's `details`. */
export const errorDetailsSchema = z.object({
  /** A later server can send a code that this build does not know. */
  code: z.string().pipe(errorCodeSchema.catch('update-required')),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
type ErrorValues = z.infer<typeof errorDetailsSchema>['values'];

/** An expected rejection. `message` is for logs; the app translates `code` with `values`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.values = values;
  }
}
