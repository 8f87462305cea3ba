import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { useIsSelecting, useSettings } from '@/state';
import { BottomNavigation, type NavigationItem } from '@/ui';

const NAVIGATION_ITEMS: NavigationItem[] = [
  { routeName: 'index', label: 'Search', icon: 'search-outline', activeIcon: 'search' },
  { routeName: 'saved', label: 'Saved', icon: 'star-outline', activeIcon: 'star' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
  { routeName: 'help', label: 'Help', icon: 'help-circle-outline', activeIcon: 'help-circle' },
];

function TabNavigation({ state, navigation }: BottomTabBarProps) {
  const isSelecting = useIsSelecting();
  const activeRouteName = state.routes[state.index]?.name;
  if (isSelecting && activeRouteName === 'index') return null;
  return (
    <BottomNavigation
      items={NAVIGATION_ITEMS}
      activeRouteName={activeRouteName}
      onSelect={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export default function TabsLayout() {
  const isWelcomeSeen = useSettings((settings) => settings.welcomeSeen);
  if (!isWelcomeSeen) return <Redirect href="/welcome" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabNavigation {...props} />} />
  );
}
