import { setImmediate as flushPromises } from 'node:timers/promises';
import { captureUncaughtErrors } from './captureUncaughtErrors';
import { subscribeToErrors } from './reportError';

const ERROR = new TypeError('undefined is not a function');

let defaultHandler;
let listener;
let unsubscribe;

beforeEach(() => {
  defaultHandler = jest.fn();
  listener = jest.fn();
  globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  unsubscribe = subscribeToErrors(listener);
  captureUncaughtErrors();
});

afterEach(() => unsubscribe());

test('an uncaught exception reaches the default handler after its report is saved', async () => {
  let finishSaving;
  listener.mockReturnValue(new Promise((resolve) => (finishSaving = resolve)));
  const [handleError] = globalThis.ErrorUtils.setGlobalHandler.mock.lastCall;

  handleError(ERROR, true);
  await flushPromises();
  expect(listener).toHaveBeenCalledWith(ERROR, 'uncaught-exception');
  expect(defaultHandler).not.toHaveBeenCalled();

  finishSaving();
  await flushPromises();
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an unhandled rejection is reported', () => {
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, ERROR);

  expect(listener).toHaveBeenCalledWith(ERROR, 'unhandled-rejection');
});
