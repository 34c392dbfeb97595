import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Scene } from '@/shared/components/illustrations/Scene';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

export function PrivacyIntroduction(): ReactNode {
  const { t } = useTranslation();
  const { background } = useCategoryColors('elderly');
  return (
    <View
      className="flex-row items-center gap-2 rounded-card py-3 pl-4 pr-2"
      style={{ backgroundColor: background }}
    >
      <View className="flex-1 gap-0.5">
        <PhraseText variant="heading">{t('privacy.introductionTitle')}</PhraseText>
        <PhraseText variant="caption">{t('privacy.introduction')}</PhraseText>
      </View>
      <Scene name="elderly" width={useIsNarrow() ? 84 : 132} />
    </View>
  );
}
