import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import { createDeviceCheck } from '@/shared/services/deviceCheck/deviceCheck';
import { createMemoryStorage } from '../support/memoryStorage';

const DAY_MS = 86_400_000;
const REJECTION = new ApiError('device-rejected', 'the verdict failed');

let storage;
let attestDevice;
let deviceCheck;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  storage = createMemoryStorage();
  attestDevice = jest.fn().mockResolvedValue({ token: 'first', ttlMillis: DAY_MS });
  deviceCheck = createDeviceCheck(storage, attestDevice);
});

async function failAttestation(error) {
  attestDevice.mockRejectedValueOnce(error);
  await expect(deviceCheck.getToken()).rejects.toBe(error);
}

test('getToken reuses the saved token after a restart', async () => {
  await deviceCheck.getToken();

  const { token } = await createDeviceCheck(storage, attestDevice).getToken();

  expect(token).toBe('first');
  expect(attestDevice).toHaveBeenCalledTimes(1);
});

test('getToken replaces a token shortly before it expires', async () => {
  await deviceCheck.getToken();
  attestDevice.mockResolvedValue({ token: 'second', ttlMillis: DAY_MS });

  jest.advanceTimersByTime(DAY_MS - 60_000);

  expect(await deviceCheck.getToken()).toMatchObject({ token: 'second' });
});

test('getToken replaces a token that was saved with the clock a year ahead', async () => {
  const now = Date.now();
  jest.setSystemTime(now + 365 * DAY_MS);
  await deviceCheck.getToken();
  attestDevice.mockResolvedValue({ token: 'second', ttlMillis: DAY_MS });

  jest.setSystemTime(now + 2 * DAY_MS);

  expect(await createDeviceCheck(storage, attestDevice).getToken()).toMatchObject({
    token: 'second',
  });
});

test('getToken replaces a truncated token', async () => {
  storage.editJson('app-check-token', () => '{"token":"ol');

  expect(await deviceCheck.getToken()).toMatchObject({ token: 'first' });
});

test('getToken attests once when the token cannot be saved', async () => {
  storage.backend.isFull = true;
  await deviceCheck.getToken();

  jest.advanceTimersByTime(600_000);
  await deviceCheck.getToken();

  expect(attestDevice).toHaveBeenCalledTimes(1);
});

test('simultaneous getToken calls share one attestation', async () => {
  await Promise.all([deviceCheck.getToken(), deviceCheck.getToken()]);

  expect(attestDevice).toHaveBeenCalledTimes(1);
});

test('an offline device is not rejected, and attests as soon as it reconnects', async () => {
  onlineManager.setOnline(false);
  await expect(deviceCheck.getToken()).rejects.toMatchObject({ code: 'offline' });
  expect(deviceCheck.store.getState().isRejected).toBe(false);

  onlineManager.setOnline(true);

  expect(await deviceCheck.getToken()).toMatchObject({ token: 'first' });
});

test.each(['unreachable', 'provider-unavailable', 'challenge-invalid'])(
  '%s does not reject the device',
  async (code) => {
    await failAttestation(new ApiError(code, 'the attempt failed'));

    expect(deviceCheck.store.getState().isRejected).toBe(false);
  },
);

test('getToken waits 15 seconds before it repeats a failed attestation', async () => {
  await failAttestation(new ApiError('unreachable', 'the request failed'));
  await expect(deviceCheck.getToken()).rejects.toMatchObject({ code: 'unreachable' });

  jest.advanceTimersByTime(15_000);

  expect(await deviceCheck.getToken()).toMatchObject({ token: 'first' });
});

test('getToken doubles its cooldown after a second failure', async () => {
  await failAttestation(new ApiError('unreachable', 'the first request failed'));
  jest.advanceTimersByTime(15_000);
  await failAttestation(new ApiError('unreachable', 'the second request failed'));

  jest.advanceTimersByTime(29_000);

  await expect(deviceCheck.getToken()).rejects.toMatchObject({ code: 'unreachable' });
});

test('getToken does not attest a rejected device again', async () => {
  await failAttestation(REJECTION);

  jest.advanceTimersByTime(DAY_MS);

  await expect(deviceCheck.getToken()).rejects.toBe(REJECTION);
  expect(deviceCheck.store.getState().isRejected).toBe(true);
});

test('renewToken lifts a rejection once the device passes', async () => {
  await failAttestation(REJECTION);

  await deviceCheck.renewToken();

  expect(deviceCheck.store.getState().isRejected).toBe(false);
});
