import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent just after `contentKey` changes, so that a second tap cannot press what the first revealed. */
export function DoubleTapGuard({ contentKey }: { contentKey: boolean | number | string }) {
  const [guard, setGuard] = useState({ contentKey, isActive: false });
  if (contentKey !== guard.contentKey) setGuard({ contentKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(() => setGuard({ ...guard, isActive: false }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  return guard.isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
