import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { spacing, textVariants } from './tokens';

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon icon={CircleAlert} tone="negative" size={textVariants.label.lineHeight} />
      <Text variant="label" tone="negative" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
