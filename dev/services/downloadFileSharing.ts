import type { FileSharing } from '../../src/services/services';

let exportedFileUrl: string | null = null;

async function deleteExportedFiles(): Promise<void> {
  if (exportedFileUrl) URL.revokeObjectURL(exportedFileUrl);
  exportedFileUrl = null;
}

/** Stands in for the share sheet with a browser download. */
export const downloadFileSharing: FileSharing = {
  deleteExportedFiles,
  async shareFile({ fileName, mimeType, chunks }) {
    await deleteExportedFiles();
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    exportedFileUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    const link = document.createElement('a');
    link.href = exportedFileUrl;
    link.download = fileName;
    link.click();
  },
};
