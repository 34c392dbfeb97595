import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PHOTO_COUNT } from '@/domain/media/photos';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { usePhotoSources } from '../hooks/usePhotoSources';
import { preparePhoto } from '../services/preparePhoto';
import { PhotoTile } from './PhotoTile';
import { SourceTiles } from './SourceTiles';

interface PhotoPickerProps<Photo> {
  /** The first is the cover. */
  photos: Photo[];
  /** The uploaded photos belong to a private post. */
  isHidden?: boolean;
  onChange: (photos: Photo[]) => void;
  /** Returns the photo's local URI, or its URL if it is already uploaded. */
  getUrl: (photo: Photo) => string;
  /** Receives each added photo as a resized WebP in the cache directory. */
  createPhoto: (localUri: string) => Photo | Promise<Photo>;
}

/** Adds up to four photos from the camera or the library, removes them and chooses the cover. */
export function PhotoPicker<Photo>(props: PhotoPickerProps<Photo>): ReactNode {
  const { photos, isHidden, onChange, getUrl, createPhoto } = props;
  const { t } = useTranslation();
  const freeCount = MAX_PHOTO_COUNT - photos.length;
  const { openSource, isBusy, error, modals } = usePhotoSources(
    { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: freeCount },
    addPhotos,
  );

  /** Decodes one photo at a time, to bound memory. An unreadable file does not drop the others. */
  async function addPhotos(sourceUris: string[]): Promise<void> {
    const addedPhotos: Photo[] = [];
    const errors: unknown[] = [];
    for (const sourceUri of sourceUris.slice(0, freeCount)) {
      try {
        addedPhotos.push(await createPhoto(await preparePhoto(sourceUri)));
      } catch (error) {
        errors.push(error);
      }
    }
    onChange([...photos, ...addedPhotos]);
    if (errors.length > 0) throw errors[0];
  }

  function listOtherPhotos(excludedIndex: number): Photo[] {
    return photos.filter((_, index) => index !== excludedIndex);
  }

  return (
    <View>
      <View className="gap-1.5">
        <View className="-mx-1 flex-row">
          {photos.map((photo, index) => (
            <PhotoTile
              key={getUrl(photo)}
              url={getUrl(photo)}
              isHidden={isHidden}
              number={index + 1}
              isCoverLabelVisible={index === 0 && photos.length > 1}
              isDisabled={isBusy}
              onSelectCover={() => onChange([photo, ...listOtherPhotos(index)])}
              onRemove={() => onChange(listOtherPhotos(index))}
            />
          ))}
          <SourceTiles freeCount={freeCount} isBusy={isBusy} onSelect={openSource} />
        </View>
        {photos.length > 1 && <Typography variant="caption">{t('photos.coverHint')}</Typography>}
        <InlineError error={error} />
      </View>
      {modals}
    </View>
  );
}
