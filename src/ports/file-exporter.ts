export interface FileExporter {
  /** Writes the file to the app's cache and opens the system share sheet. */
  shareCsv(fileName: string, content: string): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
