import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PayoutAccount } from '@/domain/money/payoutAccount';
import { ContactRow } from '@/features/about/components/ContactRow';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';

const STATE_STYLES = {
  missing: { tone: 'secondary' },
  pending: { tone: 'points', icon: 'time' },
  verifying: { tone: 'points', icon: 'time' },
  enabled: { tone: 'success', icon: 'checkmark-circle' },
  restricted: { tone: 'danger', icon: 'alert-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const;

export function PayoutAccountCard({
  payoutAccount,
}: {
  payoutAccount: PayoutAccount | null;
}): ReactNode {
  const { t } = useTranslation();
  const state = getAccountState(payoutAccount);
  const stateLabel = t(`earnings.accountStates.${state}`);

  return (
    <Card>
      <Touchable
        aria-label={`${t('earnings.account')}, ${stateLabel}`}
        disabled={state === 'rejected'}
        href="/payout-account"
        className="flex-row items-center gap-3 px-3.5 py-3"
      >
        <IconTile icon="card" tone={STATE_STYLES[state].tone} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View>
            <Typography variant="strong">{t('earnings.account')}</Typography>
            <Typography variant="caption">{t('earnings.provider')}</Typography>
          </View>
          <Tag {...STATE_STYLES[state]} label={stateLabel} />
        </View>
      </Touchable>
      {state !== 'enabled' && (
        <View className="gap-3 px-3.5 pb-3.5">
          <PhraseText variant="caption">{t(`earnings.accountMessages.${state}`)}</PhraseText>
          {state !== 'rejected' && (
            <Button
              label={t(`earnings.accountActions.${state}`)}
              variant="soft"
              isCompact
              href="/payout-account"
            />
          )}
        </View>
      )}
      {state === 'rejected' && (
        <View className="border-t border-border">
          <ContactRow />
        </View>
      )}
    </Card>
  );
}

function getAccountState(payoutAccount: PayoutAccount | null): keyof typeof STATE_STYLES {
  if (!payoutAccount) return 'missing';
  if (payoutAccount.isRejected) return 'rejected';
  return payoutAccount.isVerifying ? 'verifying' : payoutAccount.status;
}
