import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { radii, sizes } from './tokens';
import { type Tone, useColors } from './use-colors';

export function IconPlate({ icon, tone = 'action' }: { icon: LucideIcon; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.plate, { backgroundColor: colors.surface }]}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: sizes.plate,
    height: sizes.plate,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
