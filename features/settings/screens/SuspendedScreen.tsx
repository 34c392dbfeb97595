import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { IconHeading } from '@/shared/components/ui/IconHeading';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DeleteAccountRow } from '../accountDeletion/DeleteAccountRow';
import { SignOutRow } from '../signOut/SignOutRow';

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
        <View className="pb-2 pt-8">
          <IconHeading
            icon="lock-closed"
            tone="danger"
            title={t('accountStatus.suspendedTitle')}
            message={t('accountStatus.suspendedMessage')}
          />
        </View>

        <Card className="gap-3 p-4">
          {EFFECTS.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3">
              <Icon name={icon} color="text-muted" />
              <PhraseText className="flex-1">{t(`accountStatus.effects.${name}`)}</PhraseText>
            </View>
          ))}
        </Card>

        <RowGroup>
          <LinkRow icon="mail" tone="secondary" label={t('accountStatus.contact')} href="/about" />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
