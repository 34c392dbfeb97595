import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WELCOME, WELCOME_SKY_COLOR } from '@/domain/illustrations/welcome';
import { ConsentNotice } from '@/features/about/components/ConsentNotice';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useAnonymousSignIn } from '../hooks/useAnonymousSignIn';
import { signInStorage } from '../services/deviceData';
import { resolveEndedSession } from '../services/endedSession';
import { loadPendingCode } from '../services/pendingCode';

/** The height from the mountain's peak to the bottom edge, as a fraction of the width. */
const MIN_HEIGHT_RATIO = 0.72;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const signIn = useAnonymousSignIn();

  useEffect(() => {
    void loadPendingCode(signInStorage).then((pendingCode) => {
      if (pendingCode) router.navigate('/sign-in');
    });
  }, []);

  return (
    <ScrollView bounces={false} className="bg-canvas" contentContainerClassName="grow">
      <WelcomePicture />
      <View
        className="-mt-7 grow justify-between gap-6 rounded-t-sheet bg-canvas px-6 pt-6"
        style={{ paddingBottom: insets.bottom + 20 }}
      >
        <View className="items-center gap-1.5">
          <View className="flex-row items-center gap-3">
            <Logo size={48} />
            <Wordmark size={46} />
          </View>
          <Typography variant="subtitle" className="text-center">
            {t('auth.tagline')}
          </Typography>
          <PhraseText color="text-muted" className="text-center">
            {t('auth.introduction')}
          </PhraseText>
        </View>
        <View className="gap-3">
          <EndedSessionNotice />
          <InlineError error={signIn.error} />
          <Button
            label={t('auth.continueAnonymously')}
            isBusy={signIn.isPending}
            onPress={signIn.mutate}
          />
          <Button
            label={t('auth.signInWithEmail')}
            icon="mail"
            variant="soft"
            isDisabled={signIn.isPending}
            href="/sign-in"
          />
          <ConsentNotice />
        </View>
      </View>
    </ScrollView>
  );
}

/** Takes the free height: a short screen crops the sky, and a tall one extends it. */
function WelcomePicture(): ReactNode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      className="overflow-hidden"
      style={{
        flexGrow: 12,
        minHeight: insets.top + width * MIN_HEIGHT_RATIO,
        backgroundColor: WELCOME_SKY_COLOR,
      }}
    >
      {/* The sky is light in both schemes. */}
      {isFocused && <StatusBar style="dark" />}
      <View className="absolute bottom-0">
        <IllustrationImage illustration={WELCOME} width={width} />
      </View>
    </View>
  );
}

/** Explains a sign-out that the member did not ask for on this device. */
function EndedSessionNotice(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { data: reason } = useQuery({
    queryKey: ['endedSession'],
    queryFn: () => resolveEndedSession(services),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!reason) return null;
  return (
    <Banner icon="information-circle" tone="secondary" message={t(`auth.endReasons.${reason}`)} />
  );
}
