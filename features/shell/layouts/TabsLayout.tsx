import { useIsRestoring } from '@tanstack/react-query';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { MonthlyCelebrationHost } from '@/features/ideas/challenges/MonthlyCelebrationHost';
import { CelebrationHost } from '@/features/progress/celebrations/CelebrationHost';
import { TabBar } from '../components/TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBars {...props} />} />
  );
}

/** A banner above the tab bar shortens the screen, so it covers no control. */
function BottomBars(props: BottomTabBarProps): ReactNode {
  const isRestoring = useIsRestoring();
  return (
    <>
      {!isRestoring && <CelebrationHost />}
      {!isRestoring && <MonthlyCelebrationHost />}
      <TabBar {...props} />
    </>
  );
}
