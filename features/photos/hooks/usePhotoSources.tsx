import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ApiError } from '@/domain/api/errors';
import { Dialog } from '@/shared/components/ui/Dialog';
import { FullScreenModal } from '@/shared/components/ui/FullScreenModal';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { CameraScreen } from '../screens/CameraScreen';

const MUTATION_KEY = ['photoSources'];

export type PhotoSource = 'camera' | 'library';

interface PhotoSources {
  openSource: (source: PhotoSource) => void;
  isBusy: boolean;
  error: Error | null;
  /** The camera screen and the permission dialog, which the caller renders. */
  modals: ReactNode;
}

/** Gets photos from the camera or the library. `importPhotos` receives the unprocessed files. */
export function usePhotoSources(
  libraryOptions: ImagePickerOptions,
  importPhotos: (sourceUris: string[]) => Promise<void>,
): PhotoSources {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const [source, setSource] = useState<PhotoSource>('camera');
  const [modal, setModal] = useState<'camera' | 'permission' | null>(null);
  const picking = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (task: () => Promise<void>) => task(),
  });

  async function openCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setModal(granted ? 'camera' : 'permission');
  }

  async function openLibrary(): Promise<void> {
    if (!(await requestLibraryAccess())) return setModal('permission');
    const { assets } = await launchImageLibraryAsync(libraryOptions).catch((cause: unknown) => {
      throw new ApiError('photo-invalid', `the picked file cannot be read: ${String(cause)}`);
    });
    if (assets) await importPhotos(assets.map(({ uri }) => uri));
  }

  function openSource(selectedSource: PhotoSource): void {
    setSource(selectedSource);
    picking.mutate(selectedSource === 'camera' ? openCamera : openLibrary);
  }

  function closeModal(): void {
    setModal(null);
  }

  const modals = (
    <>
      <FullScreenModal isBlack isVisible={modal === 'camera'} onClose={closeModal}>
        <CameraScreen
          onClose={closeModal}
          onConfirm={(uri) => {
            closeModal();
            picking.mutate(() => importPhotos([uri]));
          }}
        />
      </FullScreenModal>
      <Dialog
        isVisible={modal === 'permission'}
        title={t(`photos.denied.${source}.title`)}
        message={t(`photos.denied.${source}.message`)}
        confirmLabel={t('photos.openSettings')}
        onConfirm={() => {
          closeModal();
          void openSystemSettings();
        }}
        onClose={closeModal}
      />
    </>
  );

  return { openSource, isBusy: picking.isPending, error: picking.error, modals };
}

/** Android's picker needs no permission, and app.config.js blocks those that Android 12 would ask for. */
async function requestLibraryAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
}

/** A form that is submitted while this is true would lack the photos being imported. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
