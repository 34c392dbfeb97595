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
  jest.runAllTimers();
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
