import { signInAnonymously } from 'firebase/auth';
import { guardSessionRequests } from '@/shared/firebase/guardSessionRequests';
import { restartAuth, setErrorResponse, setUserResponse } from '../support/authServer';

globalThis.fetch = guardSessionRequests(globalThis.fetch);

describe.each([
  ['account lookup', '3600'],
  ['token refresh', '1'],
])('the start-up %s', (_, expiresIn) => {
  beforeEach(async () => {
    setUserResponse(expiresIn);
    await signInAnonymously(await restartAuth());
  });

  test.each([
    [503, 'The service is currently unavailable.'],
    [429, 'RESOURCE_EXHAUSTED'],
    [400, 'QUOTA_EXCEEDED : Exceeded quota.'],
    [401, 'Firebase App Check token is invalid.'],
  ])('keeps the user after %i %s', async (status, message) => {
    setErrorResponse(status, message);

    const auth = await restartAuth();

    expect(auth.currentUser?.uid).toBe('user');
  });

  test.each(['INVALID_REFRESH_TOKEN', 'TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND'])(
    'signs out after %s',
    async (message) => {
      setErrorResponse(400, message);

      const auth = await restartAuth();

      expect(auth.currentUser).toBeNull();
    },
  );
});
