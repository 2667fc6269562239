import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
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
  const isExporting = completedFraction !== null;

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

  return (
    <>
      <ListRow
        icon={FileSpreadsheet}
        title={labels.title}
        subtitle={isExporting ? labels.preparing : labels.subtitle}
        onPress={isExporting ? undefined : exportRecords}
      />
      {isExporting && <RoadProgress fraction={completedFraction} label={labels.preparing} />}
    </>
  );
}
