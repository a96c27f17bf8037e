export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: 'text/csv' | 'application/pdf' | 'application/zip';
}

/** Created files are temporary, and `System.deleteTemporaryFiles` removes them. A `fileName` must not contain "/". */
export interface Exporter {
  /** Writes `text` as UTF-8, including its byte-order mark. */
  createCsvFile(fileName: string, text: string): Promise<ExportedFile>;
  /** Prints `html` on A4 pages. */
  createPdfFile(fileName: string, html: string): Promise<ExportedFile>;
  /** Copies the PDF at `sourceUri` unchanged. Rejects when it is missing. */
  copyPdfFile(fileName: string, sourceUri: string): Promise<ExportedFile>;
  /** Opens the share sheet. Resolves in the same way when the user shares and when the user cancels. */
  shareFile(file: ExportedFile): Promise<void>;
}
