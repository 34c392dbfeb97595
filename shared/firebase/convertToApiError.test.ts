import { subscribeToErrors } from '@/shared/errors/reportError';
import { convertToApiError } from './convertToApiError';

test.each([
  [new TypeError('undefined is not a function'), 1],
  [{ code: 'failed-precondition', message: 'the query requires an index' }, 1],
  [{ code: 'functions/unavailable', message: 'unavailable' }, 0],
])('convertToApiError reports %s %i times', (error, expectedCount) => {
  const listener = jest.fn();
  const unsubscribe = subscribeToErrors(listener);

  convertToApiError(error);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
