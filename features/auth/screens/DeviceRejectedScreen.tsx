import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/features/about/components/ContactRow';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { IconTile } from '@/shared/components/ui/IconTile';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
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
    <Page>
      <PageBody footer={footer}>
        <View className="-mb-10">
          <EmptyView
            scene="roadworks"
            title={t('auth.rejectedTitle')}
            message={t('auth.rejectedMessage')}
          />
        </View>
        <RowGroup>
          {RECOVERY_STEPS.map(({ name, icon }) => (
            <View key={name} className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2">
              <IconTile icon={icon} tone="points" />
              <PhraseText className="flex-1">{t(`auth.recoverySteps.${name}`)}</PhraseText>
            </View>
          ))}
        </RowGroup>
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
