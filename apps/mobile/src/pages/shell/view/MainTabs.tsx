import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '../components/TabBar';

export function MainTabs() {
  return (
    <Tabs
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
