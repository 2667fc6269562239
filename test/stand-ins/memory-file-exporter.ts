import type { FileExporter } from '../../src/ports/file-exporter';

export class MemoryFileExporter implements FileExporter {
  contentByFileName = new Map<string, string>();

  async shareCsv(fileName: string, content: string) {
    this.contentByFileName.set(fileName, content);
  }

  async deleteExportedFiles() {
    this.contentByFileName.clear();
  }
}
