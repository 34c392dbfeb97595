import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import { PhotoSourceSheet } from '@/features/photos/components/PhotoSourceSheet';
import { usePhotoSources } from '@/features/photos/hooks/usePhotoSources';
import { preparePhoto } from '@/features/photos/services/preparePhoto';
import { useAccount } from '@/shared/account/account';
import { StoredImage } from '@/shared/components/StoredImage';
import { Icon } from '@/shared/components/ui/Icon';
import { InlineError } from '@/shared/components/ui/InlineError';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useColor } from '@/shared/theme/useTheme';
import type { EventFieldProps } from './eventForm';

export function CoverField({ control }: EventFieldProps): ReactNode {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { fileStore } = useServices();
  const spinnerColor = useColor('primary');
  const {
    field: { value: cover, onChange },
  } = useController({ control, name: 'cover' });
  const sheet = useOverlay();
  const { openSource, isBusy, error, modals } = usePhotoSources({}, async ([sourceUri]) => {
    if (sourceUri === undefined) return;
    onChange({ fileName: await fileStore.save(uid, await preparePhoto(sourceUri)), url: null });
  });
  const removal = { label: t('eventForm.removeCover'), onPress: () => onChange(null) };

  return (
    <View>
      <View className="gap-2">
        <SectionLabel>{t('eventForm.labels.cover')}</SectionLabel>
        <Touchable
          aria-label={cover ? t('eventForm.changeCover') : t('eventForm.addCover')}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={sheet.open}
          className={`items-center justify-center gap-1 overflow-hidden rounded-input border border-border bg-surface ${cover ? 'min-h-40' : 'min-h-20'}`}
        >
          {isBusy ? (
            <ActivityIndicator color={spinnerColor} />
          ) : (
            <Icon name="image" size={24} color="primary" />
          )}
          <Typography variant="label" color="primary">
            {t('eventForm.addCover')}
          </Typography>
          {cover && !isBusy && (
            <StoredImage
              url={cover.fileName === null ? cover.url : fileStore.resolveUri(cover.fileName)}
              variant="card"
            />
          )}
        </Touchable>
        <InlineError error={error} />
      </View>
      <PhotoSourceSheet
        {...sheet.props}
        removal={cover ? removal : undefined}
        onSelect={openSource}
      />
      {modals}
    </View>
  );
}
