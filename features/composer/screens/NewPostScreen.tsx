import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { translateError } from '@/shared/i18n/errorMessages';
import { goBack } from '@/shared/navigation/goBack';
import { CategoryField } from '../components/CategoryField';
import { DateField } from '../components/DateField';
import { DescriptionField } from '../components/DescriptionField';
import { MinutesField } from '../components/MinutesField';
import { PointsPreview } from '../components/PointsPreview';
import { usePublishPost } from '../hooks/usePublishPost';
import { buildEmptyPostForm, postFormSchema } from '../services/postForm';

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutate: publishPost, error, isPending } = usePublishPost();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: buildEmptyPostForm(new Date()),
  });
  const submitForm = handleSubmit((content) => publishPost(content, { onSuccess: goBack }));

  const footer = (
    <>
      <InlineError message={error && translateError(error)} />
      <View className="flex-row items-center gap-4">
        <PointsPreview control={control} />
        <Button
          label={t('composer.submit')}
          isBusy={isPending}
          onPress={() => void submitForm()}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <Page>
      <PageHeader title={t('composer.title')} exit="close" />
      <PageBody footer={footer}>
        <CategoryField control={control} />
        <DescriptionField control={control} />
        <MinutesField control={control} />
        <RowGroup>
          <DateField control={control} />
        </RowGroup>
      </PageBody>
    </Page>
  );
}
