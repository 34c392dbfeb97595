import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderQrCodeSvg } from '@/domain/web/qrCode';

interface QrCodeProps {
  text: string;
  size: number;
  /** For screen readers. */
  label: string;
}

export function QrCode({ text, size, label }: QrCodeProps): ReactNode {
  const svg = useMemo(() => renderQrCodeSvg(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}
