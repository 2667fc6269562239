import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterPaint } from './after-paint';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useColors } from './use-colors';
import { useKeyboardHeight } from './use-keyboard-height';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** The tab bar already keeps clear of the system's navigation bar. */
  isAboveTabBar?: boolean;
  /** A `ScreenBody`, or a component that renders one. It mounts after the header has been painted. */
  children: ReactNode;
}

export function ScreenFrame({ isAboveTabBar, children, ...header }: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Under edge-to-edge, Android no longer resizes the window for the keyboard.
  const keyboardHeight = useKeyboardHeight();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom + keyboardHeight,
  };

  return (
    <View style={[styles.frame, safeArea, { backgroundColor: colors.background }]}>
      <ScreenHeader {...header} />
      <AfterPaint>{children}</AfterPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
