import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { ScreenBody, type ScreenBodyProps } from '../../ui/screen-body';
import { ScreenFrame, type ScreenFrameProps } from '../../ui/screen-frame';
import { useLocalization } from './use-localization';

type RouteFrameProps = Omit<ScreenFrameProps, 'backAction' | 'isAboveTabBar'>;

/** The layout of a route. */
export function Screen({ footer, hasOwnScroll, children, ...frame }: RouteFrameProps & ScreenBodyProps) {
  return (
    <RouteFrame {...frame}>
      <ScreenBody footer={footer} hasOwnScroll={hasOwnScroll}>
        {children}
      </ScreenBody>
    </RouteFrame>
  );
}

/**
 * Adds a back button wherever there is a screen to go back to. A route with a form uses this in place of
 * `Screen`, so that the form's hooks run in the body and do not delay the header.
 */
export function RouteFrame(props: RouteFrameProps) {
  const { common } = useLocalization().messages;
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const backAction = isTab || isFirstRoute ? undefined : { label: common.back, onPress: navigation.goBack };
  return <ScreenFrame {...props} backAction={backAction} isAboveTabBar={isTab} />;
}
