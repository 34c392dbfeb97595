import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/shared/components/ui/Dialog';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import type { PostFormApi } from '../form/postForm';
import type { LastActivity } from './lastActivity';

interface RepeatButtonProps {
  form: PostFormApi;
  activity: LastActivity;
}

/** "Same as last time". It keeps the photos and the date, and asks before replacing typed text. */
export function RepeatButton({ form, activity }: RepeatButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function fillForm(): void {
    const options = { shouldValidate: true };
    form.setValue('category', activity.category, options);
    form.setValue('text', activity.text, options);
    form.setValue('minutes', String(activity.minutes), options);
    form.setValue('place', activity.place, options);
    setIsDialogVisible(false);
  }

  function handlePress(): void {
    const typedText = form.getValues('text').trim();
    if (typedText === '' || typedText === activity.text) return fillForm();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('composer.repeat')}
        onPress={handlePress}
        className="min-h-11 max-w-[50%] justify-center"
      >
        <Tag icon="repeat" tone="secondary" label={t('composer.repeat')} />
      </Touchable>
      <Dialog
        isVisible={isDialogVisible}
        title={t('composer.repeatTitle')}
        message={t('composer.repeatMessage')}
        confirmLabel={t('composer.repeatConfirm')}
        onConfirm={fillForm}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
