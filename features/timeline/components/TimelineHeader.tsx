import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { PointsPill } from '@/features/progress/points/PointsPill';
import { Wordmark } from '@/shared/components/brand/Wordmark';

export function TimelineHeader(): ReactNode {
  return (
    <View className="z-10 min-h-14 flex-row items-center justify-between px-4">
      <Wordmark size={30} />
      <View className="flex-row items-center gap-1">
        <PointsPill />
        <NotificationBell />
      </View>
    </View>
  );
}
