import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Wallet } from '@/domain/money/wallet';
import { useCurrentUser } from '@/shared/account/currentUser';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { ConsequenceRow } from './ConsequenceRow';

export function DeletionConsequences({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { totalPoints, status } = useCurrentUser();

  return (
    <>
      <SectionLabel>{t('accountDeletion.removedTitle')}</SectionLabel>
      <RowGroup>
        <ConsequenceRow icon="person" tone="danger" text={t('accountDeletion.removedProfile')} />
        <ConsequenceRow icon="images" tone="danger" text={t('accountDeletion.removedContent')} />
      </RowGroup>
      <SectionLabel>{t('accountDeletion.forfeitedTitle')}</SectionLabel>
      <RowGroup>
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
      <SectionLabel>{t('accountDeletion.keptTitle')}</SectionLabel>
      <RowGroup>
        <ConsequenceRow icon="heart" tone="primary" text={t('accountDeletion.keptPoints')} />
        <ConsequenceRow icon="receipt" tone="secondary" text={t('accountDeletion.keptRecords')} />
        {status === 'suspended' && (
          <ConsequenceRow icon="ban" tone="danger" text={t('accountDeletion.keptSuspension')} />
        )}
      </RowGroup>
    </>
  );
}
