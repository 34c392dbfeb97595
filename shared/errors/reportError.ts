type ErrorListener = (error: unknown, source: string) => void;

const listeners = new Set<ErrorListener>();

/** Reports an unexpected `error` to the operator. `source` names the operation, never a user's text. */
export function reportError(error: unknown, source: string): void {
  for (const listener of listeners) listener(error, source);
}

/** Returns an unsubscribe function. */
export function subscribeToErrors(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
