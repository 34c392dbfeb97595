import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Wallet } from '@/domain/money/wallet';
import { useCurrentUser } from '@/shared/account/currentUser';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Tone } from '@/shared/theme/tokens';

export function DeletionConsequences({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { totalPoints, status } = useCurrentUser();

  return (
    <>
      <RowGroup title={t('accountDeletion.removedTitle')}>
        <ConsequenceRow icon="person" tone="danger" text={t('accountDeletion.removedProfile')} />
        <ConsequenceRow icon="images" tone="danger" text={t('accountDeletion.removedContent')} />
      </RowGroup>
      <RowGroup title={t('accountDeletion.forfeitedTitle')}>
        <ConsequenceRow
          icon="sparkles"
          tone="points"
          text={t('accountDeletion.heroPoints')}
          amount={totalPoints}
        />
        <ConsequenceRow
          icon="gift"
          tone="secondary"
          text={t('accountDeletion.supportPoints')}
          amount={wallet.supportBalance}
        />
        <ConsequenceRow
          icon="wallet"
          tone="success"
          text={t('accountDeletion.receivedPoints')}
          amount={wallet.receivedBalance}
        />
      </RowGroup>
      <RowGroup title={t('accountDeletion.keptTitle')}>
        <ConsequenceRow icon="heart" tone="primary" text={t('accountDeletion.keptPoints')} />
        <ConsequenceRow icon="receipt" tone="secondary" text={t('accountDeletion.keptRecords')} />
        {status === 'suspended' && (
          <ConsequenceRow icon="ban" tone="danger" text={t('accountDeletion.keptSuspension')} />
        )}
      </RowGroup>
    </>
  );
}

interface ConsequenceRowProps {
  icon: IconName;
  tone: Tone;
  text: string;
  amount?: number;
}

function ConsequenceRow({ icon, tone, text, amount }: ConsequenceRowProps): ReactNode {
  return (
    <View accessible className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-32 flex-1">
          <PhraseText>{text}</PhraseText>
        </View>
        {amount !== undefined && <Typography variant="heading">{formatNumber(amount)}</Typography>}
      </View>
    </View>
  );
}
