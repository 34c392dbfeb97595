import { finishStartup, runAfterStartup, useStartup } from './startup';

beforeEach(() => useStartup.setState({ isStarting: true }));

test('runAfterStartup waits for finishStartup', () => {
  const start = jest.fn();

  runAfterStartup(start);
  expect(start).not.toHaveBeenCalled();

  finishStartup();
  expect(start).toHaveBeenCalled();
});

test('a repeated finishStartup starts nothing again', () => {
  const start = jest.fn();
  runAfterStartup(start);

  finishStartup();
  finishStartup();

  expect(start).toHaveBeenCalledTimes(1);
});

test('the result of runAfterStartup cancels work that has not started', () => {
  const start = jest.fn();

  runAfterStartup(start)();
  finishStartup();

  expect(start).not.toHaveBeenCalled();
});

test('the result of runAfterStartup stops work that has started', () => {
  const stopWork = jest.fn();
  const stop = runAfterStartup(() => stopWork);
  finishStartup();

  stop();

  expect(stopWork).toHaveBeenCalledTimes(1);
});
