import { StyleSheet, View } from 'react-native';
import type { SyncProgress } from '../../services/backup/sync-context';
import { RoadProgress } from '../../ui/road-progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';

export function BackupProgress({ direction, doneUnitCount, totalUnitCount }: SyncProgress) {
  const label = useLocalization().messages.account.backup[direction];
  const fraction = doneUnitCount / totalUnitCount;
  return (
    <View style={styles.container}>
      <Text variant="strong">{`${label}: ${Math.floor(100 * fraction)}%`}</Text>
      <RoadProgress fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
