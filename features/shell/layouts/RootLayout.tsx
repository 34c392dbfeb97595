import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SessionProvider } from '@/features/auth/components/SessionProvider';
import { useSession } from '@/features/auth/hooks/useSession';
import { useLanguageSync } from '@/features/settings/hooks/useLanguageSync';
import { WORDMARK_FONT } from '@/shared/components/brand/Wordmark';
import { useFirestoreNetworkSync } from '@/shared/firebase/useFirestoreNetworkSync';
import { useDeviceStateSync } from '@/shared/network/useDeviceStateSync';
import { useAppliedPreferences } from '@/shared/preferences/useAppliedPreferences';
import { useTheme } from '@/shared/theme/useTheme';
import { DeferredLink } from '../components/DeferredLink';
import { UiProviders } from '../components/UiProviders';
import { useRequiredUpdate } from '../hooks/useRequiredUpdate';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...Ionicons.font, ...WORDMARK_FONT });
  const arePreferencesLoaded = useAppliedPreferences();
  const isReady = arePreferencesLoaded && (areFontsLoaded || fontError !== null);
  useDeviceStateSync();
  useFirestoreNetworkSync();

  return (
    <UiProviders>
      <SessionProvider>{isReady && <RootNavigator />}</SessionProvider>
    </UiProviders>
  );
}

function RootNavigator(): ReactNode {
  const session = useSession();
  const status = useRequiredUpdate() ? 'update-required' : session.status;
  const { colors } = useTheme();

  useLanguageSync();
  useEffect(() => SplashScreen.hide(), []);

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
