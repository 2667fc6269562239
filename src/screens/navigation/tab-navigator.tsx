import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import Settings from 'lucide-react-native/icons/settings';
import { startTransition, useOptimistic } from 'react';
import { TabBar } from '../../ui/tab-bar';
import { HistoryScreen } from '../history/history-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { ChangeVersionProvider } from '../shared/change-version-provider';
import { useLocalization } from '../shared/use-localization';
import { TodayScreen } from '../today/today-screen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ROUTES = [
  { name: 'Today', component: TodayScreen, labelKey: 'today', icon: Gauge },
  { name: 'History', component: HistoryScreen, labelKey: 'history', icon: ChartColumn },
  { name: 'Settings', component: SettingsScreen, labelKey: 'settings', icon: Settings },
] as const;

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <RouteTabBar {...props} />}
      screenLayout={({ children }) => <ChangeVersionProvider>{children}</ChangeVersionProvider>}
      screenOptions={{ headerShown: false }}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function RouteTabBar({ state, navigation }: BottomTabBarProps) {
  const labels = useLocalization().messages.common.tabs;
  const [selectedIndex, setSelectedIndex] = useOptimistic(state.index);

  function openTab(name: keyof TabParamList, index: number): void {
    // A press on the open tab scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    startTransition(async () => {
      setSelectedIndex(index);
      // The navigator renders synchronously, which would delay the new selection.
      await waitForPaint();
      navigation.navigate(name);
    });
  }

  const tabs = TAB_ROUTES.map(({ name, labelKey, icon }, index) => ({
    key: name,
    label: labels[labelKey],
    icon,
    isSelected: index === selectedIndex,
    onPress: () => openTab(name, index),
  }));
  return <TabBar tabs={tabs} />;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
