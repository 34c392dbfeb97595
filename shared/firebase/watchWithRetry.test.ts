import { onlineManager } from '@tanstack/react-query';
import { watchWithRetry } from './watchWithRetry';

const ERROR = new Error('permission-denied');

let listeners;
let observer;
let stopWatching;

beforeEach(() => {
  jest.useFakeTimers();
  listeners = [];
  observer = { onValue: jest.fn(), onError: jest.fn() };
  stopWatching = watchWithRetry((listener) => {
    const unsubscribe = jest.fn();
    listeners.push({ ...listener, unsubscribe });
    return unsubscribe;
  }, observer);
});

test('watchWithRetry reports an error, and then the values of a new listener', () => {
  listeners[0].onError(ERROR);
  jest.runOnlyPendingTimers();
  listeners[1].onValue('value');

  expect(observer.onError.mock.calls).toEqual([[ERROR]]);
  expect(observer.onValue.mock.calls).toEqual([['value']]);
});

test('watchWithRetry replaces a listener once after several errors', () => {
  listeners[0].onError(ERROR);
  listeners[0].onError(ERROR);
  jest.runAllTimers();

  expect(listeners).toHaveLength(2);
  expect(listeners[0].unsubscribe).toHaveBeenCalledTimes(1);
});

test('watchWithRetry cancels its retry when stopped', () => {
  listeners[0].onError(ERROR);
  stopWatching();
  jest.runAllTimers();

  expect(listeners).toHaveLength(1);
});

test('watchWithRetry ignores an error that arrives after it stopped', () => {
  stopWatching();
  listeners[0].onError(ERROR);
  jest.runAllTimers();

  expect(listeners).toHaveLength(1);
});

describe('watchWithRetry, 20 seconds after subscribing,', () => {
  afterEach(() => onlineManager.setOnline(true));

  test('reports unreachable for a listener without a value', () => {
    jest.advanceTimersByTime(20_000);

    expect(observer.onError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
  });

  test('keeps the listener that timed out', () => {
    jest.runAllTimers();

    expect(listeners[0].unsubscribe).not.toHaveBeenCalled();
  });

  test.each([
    ['a value has arrived', () => listeners[0].onValue('value')],
    ['the device is offline', () => onlineManager.setOnline(false)],
    ['it has stopped', () => stopWatching()],
  ])('reports no error if %s', (_, arrangeState) => {
    arrangeState();

    jest.advanceTimersByTime(20_000);

    expect(observer.onError).not.toHaveBeenCalled();
  });
});
