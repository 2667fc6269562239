import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { RoadProgress } from '../../ui/road-progress';
import { showErrorToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

export function ExportRow() {
  const labels = useLocalization().messages.settings.export;
  const { csvExport } = useServices();
  /** Null while no export is running. */
  const [completedFraction, setCompletedFraction] = useState<number | null>(null);

  async function exportRecords(): Promise<void> {
    setCompletedFraction(0);
    try {
      const outcome = await csvExport.exportRecords(setCompletedFraction);
      if (outcome === 'noRecords') showErrorToast(labels.noRecords);
    } catch {
      showErrorToast(labels.failed);
    } finally {
      setCompletedFraction(null);
    }
  }

  const rowProps = { icon: FileSpreadsheet, title: labels.title };
  if (completedFraction === null)
    return <ListRow {...rowProps} subtitle={labels.subtitle} onPress={exportRecords} />;

  const progress = (
    <View style={styles.progress}>
      <RoadProgress fraction={completedFraction} label={labels.preparing} />
    </View>
  );
  return <ListRow {...rowProps} subtitle={labels.preparing} trailing={progress} />;
}

const styles = StyleSheet.create({
  progress: { width: 100 },
});
