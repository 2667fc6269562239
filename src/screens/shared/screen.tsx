import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ScreenLayout, type ScreenLayoutProps } from '../../ui/screen-layout';
import { useLocalization } from './use-localization';

/** The layout of a route. Adds a back button wherever there is a screen to go back to. */
export function Screen(props: Omit<ScreenLayoutProps, 'backAction' | 'isAboveTabBar'>) {
  const { common } = useLocalization().messages;
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const backAction = isTab || isFirstRoute ? undefined : { label: common.back, onPress: navigation.goBack };
  return <ScreenLayout {...props} backAction={backAction} isAboveTabBar={isTab} />;
}
