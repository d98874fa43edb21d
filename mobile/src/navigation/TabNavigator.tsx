import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { PresentationContext } from '@/components/screenPresentation';

import { TabBar, TABS } from './TabBar';

export function TabNavigator(): ReactElement {
  return (
    <PresentationContext value="tab">
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </PresentationContext>
  );
}
