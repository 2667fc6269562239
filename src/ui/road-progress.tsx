import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from './icon';
import { spacing } from './tokens';
import { useColors } from './use-colors';

const LANE_HEIGHT = 20;

interface RoadProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by a screen reader. */
  label: string;
}

export function RoadProgress({ fraction, label }: RoadProgressProps) {
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={[styles.lane, { backgroundColor: colors.road }]}>
        <CentreLine color={colors.caution} />
        <View style={[styles.completedLane, { width: `${percent}%`, backgroundColor: colors.caution }]}>
          <CentreLine color={colors.road} />
        </View>
      </View>
      <Icon icon={Flag} tone={fraction < 1 ? 'default' : 'positive'} />
    </View>
  );
}

function CentreLine({ color }: { color: string }) {
  const y = LANE_HEIGHT / 2;
  return (
    <Svg width="100%" height={LANE_HEIGHT}>
      <Line x1={spacing.sm} x2="100%" y1={y} y2={y} stroke={color} strokeWidth={2} strokeDasharray="10 9" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lane: { flex: 1, height: LANE_HEIGHT, borderRadius: spacing.xs, overflow: 'hidden' },
  completedLane: { position: 'absolute', height: LANE_HEIGHT, overflow: 'hidden' },
});
