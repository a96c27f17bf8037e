import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { CaptureProvider } from '@/components/CaptureSheet/CaptureProvider';
import { TabBar } from '@/components/TabBar/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <CaptureProvider>
      <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="reports" />
        <Tabs.Screen name="upcoming" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </CaptureProvider>
  );
}
