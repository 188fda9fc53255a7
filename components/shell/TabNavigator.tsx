import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { RouteView } from '../ui/RouteView';
import { TabBar, TABS } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <RouteView>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </RouteView>
  );
}
