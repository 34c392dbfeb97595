import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { CelebrationHost } from '@/features/progress/celebrations/CelebrationHost';
import { TabBar } from '../components/TabBar';

export function TabsLayout(): ReactNode {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
      <CelebrationHost />
    </>
  );
}
