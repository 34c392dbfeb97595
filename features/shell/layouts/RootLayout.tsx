import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/auth/hooks/useSession';
import { sessionStore } from '@/features/auth/services/session';
import { createQueryClient } from '@/shared/network/createQueryClient';
import { useAppliedPreferences } from '@/shared/preferences/useAppliedPreferences';
import { IsFirstFrame } from '@/shared/startup/IsFirstFrame';
import { useStartup } from '@/shared/startup/startup';
import { useTheme } from '@/shared/theme/useTheme';
import { DeferredLink } from '../components/DeferredLink';
import { UiProviders } from '../components/UiProviders';
import { useRequiredUpdate } from '../hooks/useRequiredUpdate';
import { useStartupSequence } from '../hooks/useStartupSequence';
import { FONTS } from '../services/startApp';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const arePreferencesLoaded = useAppliedPreferences();
  const hasSession = useStore(sessionStore, ({ session }) => session !== null);
  const isReady = hasSession && arePreferencesLoaded && (areFontsLoaded || fontError !== null);
  const { isStarting } = useStartup();
  // Serves the screens before sign-in. SignedInLayout provides the account's own client.
  const [queryClient] = useState(createQueryClient);

  return (
    <UiProviders>
      {/* While restoring, queries return their cached data and send no request. */}
      <IsRestoringProvider value={isStarting}>
        <QueryClientProvider client={queryClient}>
          {isReady && <RootNavigator />}
        </QueryClientProvider>
      </IsRestoringProvider>
    </UiProviders>
  );
}

function RootNavigator(): ReactNode {
  const session = useSession();
  const status = useRequiredUpdate() ? 'update-required' : session.status;
  const { colors } = useTheme();
  const { isFirstFrame } = useStartupSequence();

  // Android reports the launch link after the first frame, and until then no guard may replace it.
  if (isFirstFrame && status !== 'ready') return null;

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
    >
      {!isFirstFrame && <DeferredLink />}
      <IsFirstFrame value={isFirstFrame}>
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
      </IsFirstFrame>
    </ThemeProvider>
  );
}
