import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { darkColors, radii, sizes, spacing } from './tokens';
import { ColorsContext } from './use-colors';

type ToastParams = ToastConfigParams<{ action?: Action }>;

/** On Android the library animates on the JavaScript thread, which is busy redrawing after a write. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showSuccessToast(message: string, action?: Action): void {
  showToast('success', message, action);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

function showToast(type: 'success' | 'error', message: string, action?: Action): void {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts cover the title, which keeps them clear of the main figure, the main action and the keyboard. */
export function ToastHost({ stackIndex }: { stackIndex: number }) {
  const insets = useSafeAreaInsets();
  const isBesideBackButton = stackIndex > 0;
  const previousStackIndex = useRef(stackIndex);

  useEffect(() => {
    // A toast follows a screen that closes, but must not hide the title of one that opens.
    if (stackIndex > previousStackIndex.current) Toast.hide();
    previousStackIndex.current = stackIndex;
  }, [stackIndex]);

  const renderBar = (params: ToastParams) => (
    <ToastBar {...params} marginLeft={isBesideBackButton ? sizes.minTarget : spacing.sm} />
  );
  return (
    <Toast
      config={{ success: renderBar, error: renderBar }}
      animationConfig={NO_ANIMATION}
      position="top"
      topOffset={insets.top + spacing.xs}
    />
  );
}

function ToastBar({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
  marginLeft,
}: ToastParams & { marginLeft: number }) {
  // The library only moves a hidden toast off screen, where a screen reader could still press its action.
  if (!isVisible) return <View style={styles.placeholder} />;
  const isError = type === 'error';

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <ColorsContext value={darkColors}>
      <View style={[styles.bar, { marginLeft }]}>
        <Pressable role="status" onPress={() => hide()} style={styles.body}>
          <Icon icon={isError ? CircleAlert : CircleCheck} tone={isError ? 'negative' : 'positive'} />
          <Text variant="strong" style={styles.message}>
            {text1}
          </Text>
        </Pressable>
        {action && <Button label={action.label} variant="plain" onPress={runAction} />}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: sizes.target },
  bar: {
    minHeight: sizes.target,
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginRight: spacing.sm,
    paddingRight: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: darkColors.hairline,
    borderRadius: radii.control,
    backgroundColor: darkColors.surface,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
