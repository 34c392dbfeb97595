import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PeriodStepperProps extends PropsWithChildren {
  unit: 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** Buttons for the previous and the next month or year. `children` name the current one. */
export function PeriodStepper(props: PeriodStepperProps): ReactNode {
  const { unit, hasPrevious, hasNext, onStep, children } = props;
  const { t } = useTranslation();

  function renderButton(offset: -1 | 1, isEnabled: boolean): ReactNode {
    return (
      <Touchable
        aria-label={t(`history.${offset < 0 ? 'previous' : 'next'}.${unit}`)}
        disabled={!isEnabled}
        onPress={() => onStep(offset)}
        className={`h-11 w-11 items-center justify-center ${isEnabled ? 'opacity-100' : 'opacity-25'}`}
      >
        <Icon
          name={offset < 0 ? 'chevron-back' : 'chevron-forward'}
          size={22}
          color={isEnabled ? 'primary' : 'text-muted'}
        />
      </Touchable>
    );
  }

  return (
    <View className="flex-row items-center">
      {renderButton(-1, hasPrevious)}
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-1.5">
        <FontScaleLimit value={MAX_BAR_FONT_SCALE}>{children}</FontScaleLimit>
      </View>
      {renderButton(1, hasNext)}
    </View>
  );
}
