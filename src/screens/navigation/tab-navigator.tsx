import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { HistoryScreen } from '../history/history-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { ChangeVersionProvider } from '../shared/change-version-provider';
import { useLocalization } from '../shared/use-localization';
import { TodayScreen } from '../today/today-screen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { tabs } = useLocalization().messages.common;
  const height = sizes.target + spacing.xs + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ChangeVersionProvider>{children}</ChangeVersionProvider>}
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle: { height } }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={createTabOptions(tabs.today, Gauge)} />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(tabs.history, ChartColumn)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(tabs.settings, Settings)}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(label: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
    tabBarLabel: ({ focused }) => (
      <Text variant="label" tone={focused ? 'action' : 'secondary'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    ),
  };
}

function TabIcon({ icon, isFocused }: { icon: LucideIcon; isFocused: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.plate, isFocused && { backgroundColor: colors.action }]}>
      <Icon icon={icon} tone={isFocused ? 'onAction' : 'secondary'} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: sizes.minTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
