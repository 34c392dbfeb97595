import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoredImage } from '@/shared/components/StoredImage';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface CameraScreenProps {
  onConfirm: (uri: string) => void;
  onClose: () => void;
}

export function CameraScreen({ onConfirm, onClose }: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const capture = useMutation({ mutationFn: async () => cameraRef.current?.takePictureAsync() });
  const photoUri = capture.data?.uri;

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="min-h-14 flex-row items-center justify-between px-3">
        <IconButton icon="close" label={t('ui.close')} color="on-media" onPress={onClose} />
        {photoUri === undefined && (
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off'}
            label={isFlashOn ? t('photos.turnFlashOff') : t('photos.turnFlashOn')}
            color={isFlashOn ? 'highlight' : 'on-media'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )}
      </View>

      <View className="flex-1 items-center justify-center">
        <View className="aspect-[3/4] max-h-full w-full overflow-hidden rounded-card bg-white/10">
          <CameraView
            ref={cameraRef}
            facing={isFrontFacing ? 'front' : 'back'}
            flash={isFlashOn ? 'on' : 'off'}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setStatus('ready')}
            onMountError={() => setStatus('failed')}
            style={{ flex: 1 }}
          />
          {photoUri !== undefined && (
            <View className="absolute inset-0 bg-black">
              <StoredImage url={photoUri} variant="full" contentFit="contain" />
            </View>
          )}
          {(status === 'failed' || capture.isError) && (
            <Banner
              icon="alert-circle"
              tone="danger"
              message={capture.isError ? t('photos.captureFailed') : t('photos.cameraUnavailable')}
              className="absolute inset-x-4 bottom-4"
            />
          )}
        </View>
      </View>

      <View className="min-h-[124px] flex-row items-center justify-around gap-3 px-4">
        {photoUri === undefined ? (
          <>
            <View className="w-11" />
            <ShutterButton
              isDisabled={status !== 'ready' || capture.isPending}
              onPress={() => capture.mutate()}
            />
            <IconButton
              icon="camera-reverse"
              label={t('photos.switchCamera')}
              color="on-media"
              onPress={() => setIsFrontFacing(!isFrontFacing)}
              className="bg-white/15"
            />
          </>
        ) : (
          <>
            <Button
              label={t('photos.retake')}
              variant="onMedia"
              onPress={capture.reset}
              className="flex-1"
            />
            <Button
              label={t('photos.usePhoto')}
              onPress={() => onConfirm(photoUri)}
              className="flex-1"
            />
          </>
        )}
      </View>
    </View>
  );
}

function ShutterButton(props: { isDisabled: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('photos.takePhoto')}
      disabled={props.isDisabled}
      onPress={props.onPress}
      className="h-[76px] w-[76px] rounded-full border-4 border-white p-1"
    >
      <View className={`flex-1 rounded-full ${props.isDisabled ? 'bg-white/30' : 'bg-white'}`} />
    </Touchable>
  );
}
