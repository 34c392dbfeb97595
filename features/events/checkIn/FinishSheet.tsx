import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { calculateEventTotals, type GroupEvent } from '@/domain/events/event';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Sheet } from '@/shared/components/ui/Sheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { convertToResultForm, resultFormSchema } from './resultForm';
import { useFinishEvent } from './useFinishEvent';

interface FinishSheetProps extends VisibilityProps {
  event: GroupEvent;
  /** Checked-in members, with the host's queued ticks. */
  presentCount: number;
  guestCount: number;
}

/** Records or corrects an event's result, and then returns to the event. */
export function FinishSheet({
  event,
  presentCount,
  guestCount,
  ...sheetProps
}: FinishSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resultFormSchema),
    values: convertToResultForm(
      event.result ?? { minutes: event.minutes, guestCount, quantity: null },
    ),
    resetOptions: { keepDirtyValues: true },
  });
  const figures = resultFormSchema.omit({ quantity: true }).safeParse(useWatch({ control })).data;
  const totals = figures && calculateEventTotals({ ...figures, checkedInCount: presentCount });
  const { mutate, isPending, isSuccess, error } = useFinishEvent(event.id, sheetProps.onClose);

  const numberFieldProps = { control, keyboardType: 'number-pad' } as const;

  return (
    <Sheet
      {...sheetProps}
      title={t('eventResult.formTitle')}
      isBusy={isPending}
      onHidden={() => isSuccess && router.dismissTo(`/event/${event.id}`)}
    >
      <FormTextField {...numberFieldProps} name="minutes" label={t('eventResult.minutes')} />
      <FormTextField {...numberFieldProps} name="guestCount" label={t('eventResult.guestCount')} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            {...numberFieldProps}
            name="quantity.amount"
            label={t('eventResult.amount')}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={control}
            name="quantity.unit"
            label={t('eventResult.unit')}
            placeholder={t('eventResult.unitPlaceholder')}
          />
        </View>
      </View>
      {totals && (
        <Banner
          icon="shield-checkmark"
          tone="success"
          title={t('eventResult.totals', {
            count: totals.peopleCount,
            duration: formatDuration(totals.totalMinutes),
          })}
          message={t('eventResult.finishNote')}
        />
      )}
      <InlineError error={error} />
      <Button
        label={t('eventResult.confirm')}
        isBusy={isPending}
        onPress={() => void handleSubmit((input) => mutate(input))()}
      />
    </Sheet>
  );
}
