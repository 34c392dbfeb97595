import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { MAX_EVENT_TEXT_LENGTHS } from '@/domain/events/eventInput';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CoverField } from './CoverField';
import { AdultField, EventCategoryField, LandmarkField, StartField } from './EventFields';
import type { EventFormApi, EventFormValues, ValidEventForm } from './eventForm';

/** The fields of each section, from top to bottom. */
const SECTION_FIELDS = [
  ['title', 'category', 'description'],
  ['time', 'minutes'],
  ['landmark', 'meetingPoint'],
  ['capacity', 'groupName', 'isAdult'],
] as const;

interface EventFormProps extends PropsWithChildren {
  form: EventFormApi;
  isNew?: boolean;
  submission: UseMutationResult<void, Error, ValidEventForm>;
}

/** The fields and footer of a new or edited event. `children` go above the fields. */
export function EventForm({ form, isNew, submission, children }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const isImportingPhotos = useIsImportingPhotos();
  const isSubmitting = submission.isPending || submission.isSuccess;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef<number[]>([]);

  function recordOffset(sectionIndex: number, { nativeEvent }: LayoutChangeEvent): void {
    sectionOffsets.current[sectionIndex] = nativeEvent.layout.y;
  }

  function scrollToFirstError(errors: FieldErrors<EventFormValues>): void {
    const index = SECTION_FIELDS.findIndex((names) => names.some((name) => errors[name]));
    scrollRef.current?.scrollTo({ y: sectionOffsets.current[index] });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => submission.mutate(values), scrollToFirstError)();
  }

  function renderTextField(
    name: 'title' | 'description' | 'meetingPoint' | 'groupName',
  ): ReactNode {
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`eventForm.labels.${name}`)}
        placeholder={t(`eventForm.placeholders.${name}`)}
        multiline={name === 'description'}
        lengthLimit={MAX_EVENT_TEXT_LENGTHS[name]}
      />
    );
  }

  const footer = (
    <>
      <InlineError error={submission.error} />
      <Button
        label={isNew ? t('eventForm.publish') : t('eventForm.save')}
        isBusy={isSubmitting}
        isDisabled={isImportingPhotos}
        onPress={submitForm}
      />
    </>
  );

  return (
    <PageBody footer={footer} scrollRef={scrollRef}>
      {/* A change made during a submission would be lost. */}
      <View className="gap-4" style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}>
        {children}
        <View className="gap-4" onLayout={(event) => recordOffset(0, event)}>
          {renderTextField('title')}
          <EventCategoryField control={control} />
          {renderTextField('description')}
        </View>
        <View className="gap-4" onLayout={(event) => recordOffset(1, event)}>
          <StartField control={control} />
          <FormTextField
            control={control}
            name="minutes"
            label={t('eventForm.labels.minutes')}
            keyboardType="number-pad"
          />
        </View>
        <View className="gap-4" onLayout={(event) => recordOffset(2, event)}>
          <LandmarkField form={form} />
          {renderTextField('meetingPoint')}
        </View>
        <View className="gap-4" onLayout={(event) => recordOffset(3, event)}>
          <FormTextField
            control={control}
            name="capacity"
            label={t('eventForm.labels.capacity')}
            placeholder={t('eventForm.placeholders.capacity')}
            keyboardType="number-pad"
          />
          {renderTextField('groupName')}
          <CoverField control={control} />
          {isNew && <AdultField control={control} />}
          <PhraseText variant="caption">{t('eventForm.publicNote')}</PhraseText>
        </View>
      </View>
    </PageBody>
  );
}
