import { ApiError } from '@/domain/api/errors';

/** Rejects as `unreachable` after `timeoutMs`. It does not cancel `request`. */
export function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError('unreachable', `no response within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
