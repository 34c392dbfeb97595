import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';

interface StaleDateNoticeProps {
  isOutOfRange: boolean;
  onUseToday: () => void;
}

/** Points out a date that was set on an earlier day. Only the user changes it. */
export function StaleDateNotice({ isOutOfRange, onUseToday }: StaleDateNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-3 px-3.5 pb-3">
      <View className="min-w-36 flex-1">
        {isOutOfRange ? (
          <InlineError message={t('composer.dateOutOfRange')} />
        ) : (
          <PhraseText variant="caption" color="points">
            {t('composer.dateCarriedOver')}
          </PhraseText>
        )}
      </View>
      <Button label={t('composer.useToday')} variant="soft" isCompact onPress={onUseToday} />
    </View>
  );
}
