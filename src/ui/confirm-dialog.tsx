import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Text } from './text';
import { radii, spacing } from './tokens';
import { useColors } from './use-colors';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called by Android's back button. */
  onCancel(): void;
}

/** Visible for as long as it is rendered. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <View style={[styles.dialog, { backgroundColor: colors.background, borderColor: colors.hairline }]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="secondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.sign,
  },
  message: { marginBottom: spacing.md },
});
