import { ApiError } from '@/domain/api/errors';
import { createDeviceCheck, type DeviceCheck } from '@/shared/services/deviceCheck/deviceCheck';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';

/** Passes unless the preview's URL has `?rejectDevice`. The emulators get a fixed token either way. */
export function createDevDeviceCheck(appUrl: URL): DeviceCheck {
  return createDeviceCheck(createDeviceStorage('device-check'), () =>
    appUrl.searchParams.has('rejectDevice')
      ? Promise.reject(new ApiError('device-rejected', 'appUrl has the rejectDevice parameter'))
      : Promise.resolve({ token: 'unused', ttlMillis: 0 }),
  );
}
