import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/**
 * The keyboard's height above the system's navigation bar. Unlike `KeyboardAvoidingView`, which waits for an
 * event, this is right for a screen that mounts while the keyboard is open.
 */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}
