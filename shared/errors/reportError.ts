type ErrorListener = (error: unknown, source: string) => Promise<void>;

const listeners = new Set<ErrorListener>();

/** Reports an unexpected `error` to the operator. `source` names the operation, never a user's text. */
export function reportError(error: unknown, source: string): void {
  for (const listener of listeners) void listener(error, source);
}

/** Reports an uncaught `error`, and resolves once the report will outlive the process. */
export async function reportFatalError(error: unknown): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(error, 'uncaught-exception')));
}

/** Returns an unsubscribe function. */
export function subscribeToErrors(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
