import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PhotoPicker } from '@/features/photos/components/PhotoPicker';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import type { LocalPhoto } from '@/shared/services/mediaStore/photoUploader';
import type { PostFieldProps } from './postForm';

export function PhotosField({ control }: PostFieldProps): ReactNode {
  const { uid } = useAccount();
  const { fileStore } = useServices();
  const { field, formState } = useController({ control, name: 'photos' });

  return (
    <PhotoPicker<LocalPhoto>
      photos={field.value}
      isHidden={formState.defaultValues?.audience === 'private'}
      onChange={field.onChange}
      getUrl={(photo) =>
        photo.fileName === null ? photo.url : fileStore.resolveUri(photo.fileName)
      }
      createPhoto={async (localUri) => ({
        fileName: await fileStore.save(uid, localUri),
        url: null,
      })}
    />
  );
}
