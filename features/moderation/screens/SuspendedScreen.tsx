import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteAccountRow } from '@/features/settings/components/DeleteAccountRow';
import { SignOutRow } from '@/features/settings/components/SignOutRow';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Typography } from '@/shared/components/ui/Typography';

const EFFECTS = [
  { name: 'content', icon: 'eye-off' },
  { name: 'writes', icon: 'chatbubble' },
  { name: 'balances', icon: 'wallet' },
] as const;

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageBody>
        <View className="items-center gap-2 px-2 pb-3 pt-10">
          <IconTile icon="lock-closed" tone="danger" size={72} />
          <Typography role="heading" variant="title" className="mt-2 text-center">
            {t('accountStatus.suspendedTitle')}
          </Typography>
          <Typography color="text-muted" className="text-center">
            {t('accountStatus.suspendedMessage')}
          </Typography>
        </View>

        <Card className="gap-3 p-4">
          {EFFECTS.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon name={icon} color="text-muted" />
              <Typography className="flex-1">{t(`accountStatus.effects.${name}`)}</Typography>
            </View>
          ))}
        </Card>

        <RowGroup>
          <LinkRow
            icon="mail"
            tone="secondary"
            label={t('accountStatus.contact')}
            onPress={() => router.navigate('/about')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
