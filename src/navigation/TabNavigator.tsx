import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAttemptExpiry } from '../hooks/useAttemptExpiry';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { HomeScreen } from '../screens/Home';
import { ProfileScreen } from '../screens/Profile';
import { ProgressScreen } from '../screens/Progress';
import { RankingScreen } from '../screens/Ranking';
import { TabBar } from './TabBar';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Mounted with the tabs, which stay under every other screen. */
function AccountEffects(): null {
  useAttemptExpiry();
  useReminderSchedule();
  return null;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <AccountEffects />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Ranking" component={RankingScreen} />
        <Tabs.Screen name="Progress" component={ProgressScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
    </>
  );
}
