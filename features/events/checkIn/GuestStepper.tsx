import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/shared/components/ui/IconButton';
import { IconTile } from '@/shared/components/ui/IconTile';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

interface GuestStepperProps {
  guestCount: number;
  onChange: (guestCount: number) => void;
}

export function GuestStepper({ guestCount, onChange }: GuestStepperProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-1">
      {!isNarrow && <IconTile icon="people" tone="secondary" />}
      <PhraseText className="ml-2 flex-1">{t('checkIn.guests')}</PhraseText>
      <IconButton
        icon="remove"
        color="primary"
        label={t('checkIn.removeGuest')}
        onPress={() => onChange(Math.max(0, guestCount - 1))}
        className="bg-primary-soft"
      />
      <Typography aria-live="polite" variant="heading" className="min-w-9 text-center">
        {guestCount}
      </Typography>
      <IconButton
        icon="add"
        color="primary"
        label={t('checkIn.addGuest')}
        onPress={() => onChange(guestCount + 1)}
        className="bg-primary-soft"
      />
    </View>
  );
}
