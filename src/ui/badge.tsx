import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { cautionColors, radii, spacing } from './tokens';
import { ColorsContext } from './use-colors';

/** A warning of a word or two, on a small caution sign. */
export function Badge({ label }: { label: string }) {
  return (
    <ColorsContext value={cautionColors}>
      <View style={styles.badge}>
        <Text variant="label">{label}</Text>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control / 2,
    backgroundColor: cautionColors.background,
  },
});
