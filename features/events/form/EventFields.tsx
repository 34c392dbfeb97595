import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getStartDateRange } from '@/domain/events/schedule';
import type { Place } from '@/domain/places/place';
import { PlaceRow } from '@/features/places/components/PlaceRow';
import { CategoryGrid } from '@/shared/components/CategoryGrid';
import { InlineError } from '@/shared/components/ui/InlineError';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import { formatEventDate } from '../services/eventLabels';
import type { EventFieldProps, EventFormApi } from './eventForm';

export function EventCategoryField({ control }: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <View className="gap-2">
      <SectionLabel>{t('eventForm.labels.category')}</SectionLabel>
      <CategoryGrid selectedCategory={field.value} onSelect={field.onChange} />
      <InlineError message={translateIssue(fieldState.error)} />
    </View>
  );
}

export function StartField({ control }: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker, TimePicker } = useServices();
  const now = useNow();
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const [picker, setPicker] = useState<'date' | 'time' | null>(null);
  return (
    <View>
      <View className="gap-2">
        <RowGroup title={t('eventForm.labels.start')}>
          <LinkRow
            icon="calendar"
            fieldName={t('eventForm.labels.date')}
            label={formatEventDate(date.value)}
            onPress={() => setPicker('date')}
          />
          <LinkRow
            icon="time"
            fieldName={t('eventForm.labels.time')}
            label={time.value}
            onPress={() => setPicker('time')}
          />
        </RowGroup>
        <InlineError message={translateIssue(fieldState.error)} />
      </View>
      <DatePicker
        isVisible={picker === 'date'}
        title={t('eventForm.labels.date')}
        date={date.value}
        range={getStartDateRange(now)}
        onSelect={date.onChange}
        onClose={() => setPicker(null)}
      />
      <TimePicker
        isVisible={picker === 'time'}
        title={t('eventForm.labels.time')}
        time={time.value}
        onSelect={time.onChange}
        onClose={() => setPicker(null)}
      />
    </View>
  );
}

export function LandmarkField({ form }: { form: EventFormApi }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'landmark' });

  /** A label typed in the picker is the meeting point. */
  function selectPlace(place: Place | null): void {
    field.onChange(place?.landmark ?? null);
    if (place?.label)
      form.setValue('meetingPoint', place.label, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <RowGroup title={t('eventForm.labels.landmark')}>
        <PlaceRow
          emptyLabel={t('eventForm.choosePlace')}
          place={field.value && { landmark: field.value, label: null, isNearby: false }}
          onChange={selectPlace}
        />
      </RowGroup>
      <InlineError message={translateIssue(fieldState.error)} />
    </View>
  );
}

export function AdultField({ control }: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'isAdult' });
  return (
    <View className="gap-2">
      <RowGroup>
        <SwitchRow
          icon="person"
          tone="secondary"
          label={t('eventForm.labels.isAdult')}
          isOn={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <InlineError message={translateIssue(fieldState.error)} />
    </View>
  );
}
