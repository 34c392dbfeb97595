import { initializeApp } from 'firebase/app';
import { getToken, onTokenChanged } from 'firebase/app-check';
import { ApiError } from '@/domain/api/errors';
import { connectAppCheck } from '@/shared/services/deviceCheck/connectAppCheck';
import { createDeviceCheck } from '@/shared/services/deviceCheck/deviceCheck';
import { createMemoryStorage } from '../support/memoryStorage';

// Firestore restarts its streams from such a listener.
test('token listeners receive a token after a failed attestation, without a further request', async () => {
  jest.useFakeTimers();
  const attestDevice = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('unreachable', 'the request failed'))
    .mockResolvedValue({ token: 'valid', ttlMillis: 86_400_000 });
  const app = initializeApp({ projectId: 'demo-app-check', appId: 'app' });
  const appCheck = connectAppCheck(app, createDeviceCheck(createMemoryStorage(), attestDevice));
  const onToken = jest.fn();
  onTokenChanged(appCheck, onToken);
  await expect(getToken(appCheck)).rejects.toMatchObject({ code: 'unreachable' });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onToken).toHaveBeenCalledWith({ token: 'valid' });
});
