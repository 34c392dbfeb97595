import { ApiError } from '@/domain/api/errors';

/** Rejects as `unreachable` after `timeoutMs`. It does not cancel `request`. */
export function applyTimeout<Reply>(request: Promise<Reply>, timeoutMs: number): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError('unreachable', `no reply within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
