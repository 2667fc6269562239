import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';
import { useColors } from './use-colors';

export function LoadingState({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
