import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { REPORT_REASONS, type ReportForm } from '@/domain/safety/report';
import { Icon } from '@/shared/components/ui/Icon';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ReportReasonField({ control }: { control: Control<ReportForm> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <View role="radiogroup" className="gap-2">
      <RowGroup>
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`safety.reasons.${reason}`)}
              accessibilityHint={t(`safety.reasonHints.${reason}`)}
              onPress={() => field.onChange(reason)}
              className={`flex-row items-center gap-3 px-3.5 py-2.5 ${isSelected ? 'bg-primary-soft' : 'bg-surface'}`}
            >
              <View className="flex-1">
                <Typography variant="strong">{t(`safety.reasons.${reason}`)}</Typography>
                <PhraseText variant="caption">{t(`safety.reasonHints.${reason}`)}</PhraseText>
              </View>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'primary' : 'text-muted'}
              />
            </Touchable>
          );
        })}
      </RowGroup>
      <InlineError message={translateIssue(fieldState.error)} />
    </View>
  );
}
