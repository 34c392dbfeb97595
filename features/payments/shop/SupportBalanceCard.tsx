import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { SUPPORT_GRADIENT } from '@/shared/theme/tokens';

export function SupportBalanceCard({ balance }: { balance: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const balanceText = balance === undefined ? '–' : formatNumber(balance);

  return (
    <View
      accessible
      aria-label={`${t('shop.balance')}, ${balanceText}`}
      className="flex-row items-center gap-3 overflow-hidden rounded-card p-5"
    >
      <LinearGradient
        colors={SUPPORT_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-8 h-[152px] w-[152px] rounded-full bg-white/15" />
      <View className="flex-1">
        <Typography color="on-media">{t('shop.balance')}</Typography>
        <Typography variant="display" color="on-media">
          {balanceText}
        </Typography>
        <PhraseText color="on-media">{t('shop.balancePurpose')}</PhraseText>
      </View>
      <Icon name="gift" size={54} color="on-media" />
    </View>
  );
}
