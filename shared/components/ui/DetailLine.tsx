import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails, type Detail } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Typography } from './Typography';

interface DetailLineProps {
  details: Detail[];
  accessibilityLabel?: string;
}

/** A caption of short details. It wraps between them, so that a number keeps its unit. */
export function DetailLine({ details, accessibilityLabel }: DetailLineProps): ReactNode {
  const { t } = useTranslation();
  const texts = details.filter(Boolean);

  return (
    <View aria-label={accessibilityLabel ?? joinDetails(...details)} className="flex-row flex-wrap">
      {texts.map((text, index) => (
        <Typography key={index} variant="caption" className="max-w-full">
          {text}
          {index < texts.length - 1 && t('ui.separator')}
        </Typography>
      ))}
    </View>
  );
}
