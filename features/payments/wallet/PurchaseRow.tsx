import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCreditedPoints, type Purchase } from '@/domain/money/purchase';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { RecordRow } from './RecordRow';

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { basePoints, bonusPoints, status, createdAt } = purchase;
  const creditedPoints = getCreditedPoints(purchase);

  return (
    <RecordRow
      image={<IconTile icon="bag-handle" tone="secondary" size={40} />}
      title={t('wallet.points', { count: basePoints })}
      detail={bonusPoints > 0 ? t('wallet.bonus', { count: bonusPoints }) : t('shop.noBonus')}
      createdAt={createdAt}
    >
      <View className="items-end">
        {creditedPoints > 0 && (
          <Typography
            variant="strong"
            color="success"
          >{`+${formatNumber(creditedPoints)}`}</Typography>
        )}
        {status !== 'credited' && (
          <Tag
            label={t(`wallet.statuses.${status}`)}
            tone={status === 'pending' ? 'points' : 'danger'}
          />
        )}
      </View>
    </RecordRow>
  );
}
