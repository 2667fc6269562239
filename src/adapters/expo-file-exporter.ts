import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExporter } from '../ports/file-exporter';

export function createExpoFileExporter(): FileExporter {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  async function deleteExportedFiles(): Promise<void> {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  return {
    deleteExportedFiles,
    // The file stays until the next export: the receiving app may read it after the share sheet closes.
    async shareCsv(fileName, content) {
      await deleteExportedFiles();
      exportDirectory.create();
      const file = new File(exportDirectory, fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType: 'text/csv' });
    },
  };
}
