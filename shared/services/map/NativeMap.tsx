import Constants from 'expo-constants';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '@/shared/theme/useTheme';
import type { MapProps } from './mapProps';

// Metro defers a named import until its first use, but evaluates a default import at start.
const MapView = lazy(() => import('react-native-maps'));

/** Google Maps crashes an Android build that has no key. Apple Maps needs none. */
export function canShowNativeMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}

export function NativeMap({ center, spanDegrees }: MapProps): ReactNode {
  const { scheme, colors } = useTheme();
  const coordinate = { latitude: center.lat, longitude: center.lng };

  return (
    <Suspense>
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
    </Suspense>
  );
}
