import type { FileExporter } from '../../src/ports/file-exporter';

/** A download takes the place of the share sheet. */
export function createBrowserFileExporter(): FileExporter {
  const fileUrls: string[] = [];
  return {
    async shareCsv(fileName, content) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      link.download = fileName;
      link.click();
      fileUrls.push(link.href);
    },
    async deleteExportedFiles() {
      for (const url of fileUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
