import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { startSession } from '@/features/auth/services/startSession';
import { WORDMARK_FONT } from '@/shared/components/brand/Wordmark';
import { reportError } from '@/shared/errors/reportError';
import { startFirestoreNetworkSync } from '@/shared/firebase/startFirestoreNetworkSync';
import { startDeviceStateSync } from '@/shared/network/startDeviceStateSync';
import { loadPreferences } from '@/shared/preferences/preferences';
import type { AppServices } from '@/shared/services/appServices';
import { runAfterStartup } from '@/shared/startup/startup';
import { restoreCache } from './persistedQueries';

export const FONTS = { ...Ionicons.font, ...WORDMARK_FONT };

/** Starts every read that the first screen needs, while the router loads. Returns a stop function. */
export function startApp(services: AppServices): () => void {
  loadAsync(FONTS).catch((error: unknown) => reportError(error, 'loadFonts'));
  void loadPreferences();
  const stopFunctions = [
    startDeviceStateSync(),
    runAfterStartup(() => startFirestoreNetworkSync(services.firebase.firestore)),
    startSession(services, restoreCache),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
