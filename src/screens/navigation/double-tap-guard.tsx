import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers a screen just after it is uncovered, so that the second tap on a Save cannot press what lies beneath. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        startTransition(() => setIsActive(true));
      };
    }, []),
  );

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
