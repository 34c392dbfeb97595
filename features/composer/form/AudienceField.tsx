import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { audienceSchema } from '@/domain/posts/audience';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { PostFieldProps } from './postForm';

const AUDIENCE_ICONS = { public: 'earth', private: 'lock-closed' } as const;

export function AudienceField({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'audience' });
  const sheet = useOverlay();

  return (
    <>
      <LinkRow
        icon={AUDIENCE_ICONS[field.value]}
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
          icon: AUDIENCE_ICONS[value],
          label: t(`privacy.audience.${value}.label`),
          description: t(`privacy.audience.${value}.description`),
        }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
