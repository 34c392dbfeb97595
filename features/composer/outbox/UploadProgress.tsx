import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { LocalPhoto } from '@/shared/services/mediaStore/photoUploader';
import { listPhotoUrls } from './queuedPost';

/** Shows one step for each photo and a last one for the post. The current step counts as half. */
export function UploadProgress({ photos }: { photos: LocalPhoto[] }): ReactNode {
  const { t } = useTranslation();
  const uploadedCount = listPhotoUrls(photos).length;
  if (photos.length === 0) return null;

  const label =
    uploadedCount < photos.length
      ? t('outbox.photoProgress', { position: uploadedCount + 1, total: photos.length })
      : t('outbox.finishing');
  return (
    <View className="gap-1 pt-1">
      <ProgressBar
        fraction={(uploadedCount + 0.5) / (photos.length + 1)}
        label={label}
        color="secondary"
      />
      <Typography variant="caption" aria-hidden>
        {label}
      </Typography>
    </View>
  );
}
