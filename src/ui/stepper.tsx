import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { Action } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';
import { radii, sizes } from './tokens';
import { useColors } from './use-colors';

interface StepperProps {
  value: string;
  previousAction: Action;
  /** Null at the last value. */
  nextAction: Action | null;
}

export function Stepper({ value, previousAction, nextAction }: StepperProps) {
  const colors = useColors();
  return (
    <View style={[styles.row, !nextAction && styles.rowWithoutNext, { borderColor: colors.hairline }]}>
      <IconButton {...previousAction} icon={ChevronLeft} tone="action" />
      <Text aria-live="polite" variant="strong" align="center" style={styles.value}>
        {value}
      </Text>
      {nextAction && <IconButton {...nextAction} icon={ChevronRight} tone="action" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: sizes.border, borderRadius: radii.control },
  rowWithoutNext: { paddingRight: sizes.minTarget },
  value: { flex: 1 },
});
