import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/shared/services/appServices';

/** Starts the genuine-app check ahead of the first request, and returns whether it was rejected. */
export function useIsDeviceRejected(): boolean {
  const { deviceCheck } = useServices();
  useEffect(() => {
    // A rejection shows in the store. Any other failure is reported by the next request.
    deviceCheck.getToken().catch(() => undefined);
  }, [deviceCheck]);
  return useStore(deviceCheck.store, ({ isRejected }) => isRejected);
}
