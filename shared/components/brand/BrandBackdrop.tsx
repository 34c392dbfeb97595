import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_GRADIENT } from '@/shared/theme/tokens';

/** Fills its parent with the header gradient and its two circles. */
export function BrandBackdrop(): ReactNode {
  return (
    <View className="absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={HEADER_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-20 -top-24 h-48 w-48 rounded-full bg-[#4650C8]/45" />
      <View className="absolute -bottom-32 -left-28 h-56 w-56 rounded-full bg-white/10" />
    </View>
  );
}
