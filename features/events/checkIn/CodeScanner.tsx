import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { parseCheckInLink } from '@/domain/events/checkInCode';
import { InlineError } from '@/shared/components/ui/InlineError';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface CodeScannerProps {
  eventId: string;
  onScan: (code: string) => void;
  /** Called if the camera is denied or fails to start. */
  onUnavailable: () => void;
}

export function CodeScanner({ eventId, onScan, onUnavailable }: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const [isGranted, setIsGranted] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  const applyPermission = useEffectEvent((granted: boolean) =>
    granted ? setIsGranted(true) : onUnavailable(),
  );

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => applyPermission(granted),
      () => applyPermission(false),
    );
  }, []);

  function readBarcode({ data }: { data: string }): void {
    const code = parseCheckInLink(data, eventId);
    setIsForeignCode(code === null);
    if (code !== null) onScan(code);
  }

  return (
    <>
      <View
        accessible
        aria-label={t('checkIn.scan')}
        className="aspect-square w-full overflow-hidden rounded-card bg-black"
      >
        {isGranted && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={readBarcode}
            onMountError={onUnavailable}
            style={{ flex: 1 }}
          />
        )}
        <View className="absolute inset-[18%] rounded-card border-[3px] border-white/90" />
      </View>
      <InlineError message={isForeignCode ? t('checkIn.foreignCode') : null} />
    </>
  );
}
