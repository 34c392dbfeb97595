import { z } from 'zod';
import { create } from 'zustand';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';

const SAVED_OFFSET = { name: 'clockOffsetMs', version: 1, schema: z.number() };
// The `Date` header is truncated to whole seconds.
const DATE_HEADER_RESOLUTION_MS = 1_000;

const storage = createDeviceStorage('device');

/** Holds the server's time minus the device's time. */
export const clockStore = create(() => ({ offsetMs: 0 }));

/** Returns the server's time. Use it for dates and ages, and `Date.now` for delays. */
export function getNow(): Date {
  return new Date(Date.now() + clockStore.getState().offsetMs);
}

/** Restores the offset of the previous run, for a start without a connection. */
export async function loadClockOffset(): Promise<void> {
  const savedOffsetMs = await storage.read(SAVED_OFFSET);
  clockStore.setState({ offsetMs: savedOffsetMs ?? 0 });
}

/**
 * Corrects the clock from the `Date` header of every Auth and callable response, so that it needs
 * no request of its own. Only a POST is used, because a cached response has an old header.
 */
export function addClockSync(baseFetch: typeof fetch): typeof fetch {
  return async (url: RequestInfo | URL, options?: RequestInit) => {
    const sentAtMs = Date.now();
    const response = await baseFetch(url, options);
    const serverTimeMs = Date.parse(response.headers.get('date') ?? '');
    if (options?.method === 'POST' && !Number.isNaN(serverTimeMs)) {
      // The server wrote the header at an unknown time between the request and the response.
      clampOffset(serverTimeMs - Date.now(), serverTimeMs + DATE_HEADER_RESOLUTION_MS - sentAtMs);
    }
    return response;
  };
}

function clampOffset(minOffsetMs: number, maxOffsetMs: number): void {
  const previousOffsetMs = clockStore.getState().offsetMs;
  const offsetMs = Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs);
  if (offsetMs === previousOffsetMs) return;
  clockStore.setState({ offsetMs });
  storage.writeInBackground(SAVED_OFFSET, offsetMs);
}
