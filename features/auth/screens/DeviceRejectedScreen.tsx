import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BlockingPage } from '@/features/about/components/BlockingPage';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';

const RECOVERY_STEPS = [
  { name: 'store', icon: 'storefront' },
  { name: 'system', icon: 'sync' },
  { name: 'device', icon: 'phone-portrait' },
] as const;

export function DeviceRejectedScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceCheck } = useServices();
  const renewal = useMutation({ mutationFn: deviceCheck.renewToken });

  const footer = (
    <>
      <InlineError error={renewal.error} />
      <Button
        label={t('ui.retry')}
        icon="refresh"
        isBusy={renewal.isPending}
        onPress={renewal.mutate}
      />
    </>
  );

  return (
    <BlockingPage
      scene="roadworks"
      title={t('auth.rejectedTitle')}
      message={t('auth.rejectedMessage')}
      footer={footer}
    >
      {RECOVERY_STEPS.map(({ name, icon }) => (
        <View key={name} className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2">
          <IconTile icon={icon} tone="points" />
          <PhraseText className="flex-1">{t(`auth.recoverySteps.${name}`)}</PhraseText>
        </View>
      ))}
    </BlockingPage>
  );
}
