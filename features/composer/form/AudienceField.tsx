import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { audienceSchema } from '@/domain/posts/audience';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import type { PostFieldProps } from './postForm';

export function AudienceField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'audience' });
  const sheet = useOverlay();

  return (
    <>
      <LinkRow
        icon={field.value === 'public' ? 'earth' : 'lock-closed'}
        tone="secondary"
        fieldName={t('privacy.audience.title')}
        label={t(`privacy.audience.${field.value}.label`)}
        description={t(`privacy.audience.${field.value}.description`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('privacy.audience.title')}
        options={audienceSchema.options.map((value) => ({
          value,
          label: t(`privacy.audience.${value}.label`),
          description: t(`privacy.audience.${value}.description`),
        }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
