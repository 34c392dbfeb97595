import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConsentNotice } from '@/features/about/components/ConsentNotice';
import { Logo } from '@/shared/components/brand/Logo';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { EndedSessionNotice } from '../components/EndedSessionNotice';
import { WelcomePicture } from '../components/WelcomePicture';
import { useAnonymousSignIn } from '../hooks/useAnonymousSignIn';
import { signInStorage } from '../services/deviceData';
import { loadPendingCode } from '../services/pendingCode';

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
            onPress={() => router.navigate('/sign-in')}
          />
          <ConsentNotice />
        </View>
      </View>
    </ScrollView>
  );
}
