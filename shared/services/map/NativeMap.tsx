import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '@/shared/theme/useTheme';
import type { MapProps } from './mapProps';

/** Google Maps crashes an Android build that has no key. Apple Maps needs none. */
export function canShowNativeMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}

export function NativeMap({ center, spanDegrees }: MapProps): ReactNode {
  const { scheme, colors } = useTheme();
  const coordinate = { latitude: center.lat, longitude: center.lng };

  return (
    <MapView
      region={{ ...coordinate, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
      userInterfaceStyle={scheme}
      liteMode
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={{ flex: 1 }}
    >
      <Marker coordinate={coordinate} pinColor={colors.primary} />
    </MapView>
  );
}
