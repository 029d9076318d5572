import { Tabs } from 'expo-router/js-tabs';

import { keepCovered } from '../components/covered-screens';
import { TabBar, TABS } from '../components/TabBar';

export function MainTabs() {
  return (
    <Tabs
      {...keepCovered.tabs}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
