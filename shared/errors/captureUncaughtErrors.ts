import { reportError, reportFatalError } from './reportError';

// React Native declares this global without its members.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
};

/** Reports uncaught exceptions and unhandled rejections. It replaces LogBox's rejection tracker. */
export function captureUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler ends the process, so the report is saved first.
    void reportFatalError(error).finally(() => defaultHandler(error, isFatal));
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error, 'unhandled-rejection'),
  });
}
