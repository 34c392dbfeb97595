import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { MAX_POST_TEXT_LENGTH } from '@/domain/posts/postInput';
import { PrivacyReminder } from '@/features/photos/components/PrivacyReminder';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { PlaceRow } from '@/features/places/components/PlaceRow';
import { CategoryGrid } from '@/shared/components/CategoryGrid';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PageBody } from '@/shared/components/ui/PageBody';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { translateIssue } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { LocalContent } from '../outbox/queuedPost';
import { AudienceField } from './AudienceField';
import { DateField } from './DateField';
import { MinutesField } from './MinutesField';
import { PhotosField } from './PhotosField';
import type { PostFieldProps, PostFormApi, PostFormValues } from './postForm';

/** The fields that can be invalid, from top to bottom. */
const VALIDATED_FIELDS = ['category', 'text', 'minutes', 'activityDate'] as const;
type ValidatedField = (typeof VALIDATED_FIELDS)[number];

interface PostFormProps extends PropsWithChildren {
  form: PostFormApi;
  /** As passed to usePostForm. */
  composedAt: Date | null;
  /** Shown above the submit button, such as an error or upload progress. */
  status: ReactNode;
  /** Shown beside the submit button. */
  summary?: ReactNode;
  /** Omits the photos and the date, which differ between the posts of a template. */
  isTemplate?: boolean;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (content: LocalContent) => void;
}

/** The fields and footer of a new or edited post. `children` go above the fields. */
export function PostForm(props: PostFormProps): ReactNode {
  const { form, composedAt, status, summary, submitLabel, isSubmitting, onSubmit, children } =
    props;
  const { t } = useTranslation();
  const { control } = form;
  const isImportingPhotos = useIsImportingPhotos();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef<Partial<Record<ValidatedField, number>>>({});

  function recordOffset(name: ValidatedField, event: LayoutChangeEvent): void {
    fieldOffsets.current[name] = event.nativeEvent.layout.y;
  }

  function scrollToFirstError(errors: FieldErrors<PostFormValues>): void {
    const name = VALIDATED_FIELDS.find((candidate) => errors[candidate]);
    if (name) scrollRef.current?.scrollTo({ y: fieldOffsets.current[name] });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit((content) => onSubmit(content), scrollToFirstError)();
  }

  const footer = (
    <>
      {status}
      <View className="flex-row items-center gap-4">
        {summary}
        <Button
          label={submitLabel}
          isBusy={isSubmitting}
          isDisabled={isImportingPhotos}
          onPress={submitForm}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <PageBody footer={footer} scrollRef={scrollRef}>
      {/* A change made during a submission would be lost. */}
      <View className="gap-3" style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}>
        {children}
        <View onLayout={(event) => recordOffset('category', event)}>
          <CategoryField control={control} />
        </View>
        <View onLayout={(event) => recordOffset('text', event)}>
          <FormTextField
            control={control}
            name="text"
            label={t('composer.description')}
            isLabelHidden
            multiline
            placeholder={t('composer.descriptionPlaceholder')}
            lengthLimit={MAX_POST_TEXT_LENGTH}
          />
        </View>
        {!props.isTemplate && <PhotosField control={control} />}
        <View onLayout={(event) => recordOffset('minutes', event)}>
          <MinutesField control={control} />
        </View>
        <View onLayout={(event) => recordOffset('activityDate', event)}>
          <RowGroup>
            <PlaceField control={control} />
            {!props.isTemplate && <DateField control={control} composedAt={composedAt} />}
            <AudienceField control={control} />
          </RowGroup>
        </View>
      </View>
    </PageBody>
  );
}

function PlaceField({ control }: PostFieldProps): ReactNode {
  const { field } = useController({ control, name: 'place' });
  return <PlaceRow place={field.value} onChange={field.onChange} />;
}

function CategoryField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View className="gap-2">
      <CategoryGrid
        label={t('composer.category')}
        selectedCategory={field.value}
        onSelect={field.onChange}
      />
      <InlineError message={translateIssue(fieldState.error)} />
      <PrivacyReminder category={field.value} />
    </View>
  );
}
