import Ionicons from '@expo/vector-icons/Ionicons';
import { IsRestoringProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SessionProvider } from '@/features/auth/components/SessionProvider';
import { useSession } from '@/features/auth/hooks/useSession';
import { WORDMARK_FONT } from '@/shared/components/brand/Wordmark';
import { useFirestoreNetworkSync } from '@/shared/firebase/useFirestoreNetworkSync';
import { useDeviceStateSync } from '@/shared/network/useDeviceStateSync';
import { useAppliedPreferences } from '@/shared/preferences/useAppliedPreferences';
import { finishStartup, useStartup } from '@/shared/startup/startup';
import { useTheme } from '@/shared/theme/useTheme';
import { DeferredLink } from '../components/DeferredLink';
import { UiProviders } from '../components/UiProviders';
import { useRequiredUpdate } from '../hooks/useRequiredUpdate';
import { restoreCache } from '../services/persistedQueries';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...Ionicons.font, ...WORDMARK_FONT });
  const arePreferencesLoaded = useAppliedPreferences();
  const isReady = arePreferencesLoaded && (areFontsLoaded || fontError !== null);
  const { isStarting } = useStartup();
  useDeviceStateSync();
  useFirestoreNetworkSync();

  return (
    <UiProviders>
      {/* While restoring, queries return their cached data and send no request. */}
<IsRestoringProvider value={isStarting}><SessionProvider restoreCache={restoreCache}>{isReady && <RootNavigator />}</SessionProvider></IsRestoringProvider>
    </UiProviders>
  );
}

function RootNavigator(): ReactNode {
  const session = useSession();
  const status = useRequiredUpdate() ? 'update-required' : session.status;
  const { colors } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
    // A list renders its rows after this effect, in the same task.
    const timer = setTimeout(finishStartup);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
    >
      <DeferredLink />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'ready'}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed-out'}>
          <Stack.Screen name="(auth)/welcome" options={{ animation: 'fade' }} />
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needs-profile'}>
          <Stack.Screen name="(auth)/profile-setup" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'connecting'}>
          <Stack.Screen name="(auth)/connecting" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'device-rejected'}>
          <Stack.Screen name="(auth)/device-rejected" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'update-required'}>
          <Stack.Screen name="update-required" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
