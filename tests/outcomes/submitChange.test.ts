import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { showToast } from '@/shared/components/ui/toastStore';
import { callFunction } from '@/shared/firebase/callFunction';
import { abortChecks, confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { submitChange, waitForChanges } from '@/shared/outcomes/submitChange';

jest.mock('@/shared/components/ui/toastStore', () => ({ showToast: jest.fn() }));
jest.mock('@/shared/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('@/shared/i18n/i18n', () => ({ i18n: { t: (key) => key } }));
jest.useFakeTimers();

const CONTRACT = { name: 'setName', input: z.object({ name: z.string() }), output: z.string() };
const FIRST_INPUT = { name: 'first' };
const NO_RESPONSE = new ApiError('unreachable', 'no response');

let savedChanges;
let auth;
let account;

beforeEach(() => {
  jest.resetAllMocks();
  onlineManager.setOnline(true);
  callFunction.mockResolvedValue('result');
  savedChanges = null;
  auth = { currentUser: { uid: 'aoi' }, authStateReady: async () => {} };
  restartApp();
});

function restartApp() {
  abortChecks();
  const storage = {
    read: async () => savedChanges,
    writeInBackground: (_entry, value) => (savedChanges = value),
  };
  account = { uid: 'aoi', firebase: { auth }, storage };
}

/** Submits a change that gets no response for a minute. The server responds from then on. */
async function submitDuringOutage() {
  const onSettled = jest.fn();
  callFunction.mockRejectedValue(NO_RESPONSE);
  submitChange(account, CONTRACT, FIRST_INPUT, 'Saved').then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(60_000);
  callFunction.mockReset().mockResolvedValue('result');
  return onSettled;
}

function listSentNames() {
  return callFunction.mock.calls.map(([, , input]) => input.name);
}

test('submitChange rejects offline, and saves nothing', async () => {
  onlineManager.setOnline(false);

  await expect(submitChange(account, CONTRACT, FIRST_INPUT)).rejects.toMatchObject({
    code: 'offline',
  });
  expect(savedChanges).toBeNull();
});

test('submitChange does not repeat a rejected call', async () => {
  callFunction.mockRejectedValue(new ApiError('blocked', 'rejected'));

  await expect(submitChange(account, CONTRACT, FIRST_INPUT)).rejects.toMatchObject({
    code: 'blocked',
  });
  expect(savedChanges).toEqual([]);
});

test('submitChange stays pending while no response arrives', async () => {
  expect(await submitDuringOutage()).not.toHaveBeenCalled();
});

test('submitChange reports the outcome immediately after a reconnection', async () => {
  const onSettled = await submitDuringOutage();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(onSettled).toHaveBeenCalledWith('result');
  expect(showToast).toHaveBeenCalledWith('Saved');
});

test('submitChange reports a late rejection', async () => {
  await submitDuringOutage();
  callFunction.mockRejectedValue(new ApiError('blocked', 'rejected'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(showToast).toHaveBeenCalledWith('outcomes.rejected', 'error');
});

test('submitChange sends a later change after an unconfirmed one', async () => {
  await submitDuringOutage();

  void submitChange(account, CONTRACT, { name: 'second' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentNames()).toEqual(['first', 'second']);
});

test('submitChange never repeats a change as another account', async () => {
  await submitDuringOutage();

  auth.currentUser = { uid: 'ben' };
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentNames()).toEqual([]);
});

test('waitForChanges resolves the change of an earlier run once', async () => {
  await submitDuringOutage();

  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    restartApp();
    await waitForChanges(account);
  }

  expect(showToast.mock.calls).toEqual([['Saved']]);
});

test('waitForChanges sends the time at which the change was submitted', async () => {
  const submittedAt = new Date().toISOString();
  await submitDuringOutage();
  restartApp();

  await waitForChanges(account);

  expect(callFunction.mock.calls[0][2]).toEqual({ ...FIRST_INPUT, submittedAt });
});

test('waitForChanges waits until Auth has restored the session', async () => {
  await submitDuringOutage();
  auth = { authStateReady: async () => (auth.currentUser = { uid: 'aoi' }) };
  restartApp();

  await waitForChanges(account);

  expect(listSentNames()).toEqual(['first']);
});

test('confirmOutcomeBriefly rejects with outcome-unknown instead of waiting', async () => {
  const result = confirmOutcomeBriefly(() => Promise.reject(NO_RESPONSE)).catch((error) => error);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toMatchObject({ code: 'outcome-unknown' });
});
