import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BlockingPage } from '@/features/about/components/BlockingPage';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useRequiredUpdate } from '../hooks/useRequiredUpdate';

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';

export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  const { browser } = useServices();
  const update = useRequiredUpdate();
  const { mutate: openStore, isError } = useMutation({
    mutationFn: (storeUrl: string) => browser.openUrl(storeUrl),
  });
  if (!update) return null;

  const footer = (
    <>
      <InlineError message={isError ? t('shell.update.openFailed', { store: STORE_NAME }) : null} />
      <Button
        label={t('shell.update.openStore', { store: STORE_NAME })}
        icon="download"
        onPress={() => openStore(update.storeUrl)}
      />
    </>
  );

  return (
    <BlockingPage
      scene="environment"
      title={t('shell.update.title')}
      message={t('shell.update.message', { version: update.version })}
      footer={footer}
    >
      <View className="flex-row items-center gap-3 p-3.5">
        <IconTile icon="cloud-upload" tone="secondary" />
        <PhraseText className="flex-1">{t('shell.update.dataKept')}</PhraseText>
      </View>
    </BlockingPage>
  );
}
