import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import type { ExportFile, FileSharing } from '../services';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

function getExportDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`;
}

async function deleteExportedFiles(): Promise<void> {
  const exportDirectory = getExportDirectory();
  if (await BlobUtil.fs.exists(exportDirectory)) await BlobUtil.fs.unlink(exportDirectory);
}

async function shareFile({ fileName, mimeType, chunks }: ExportFile): Promise<void> {
  await deleteExportedFiles();
  await BlobUtil.fs.mkdir(getExportDirectory());
  const filePath = `${getExportDirectory()}/${fileName}`;
  await BlobUtil.fs.writeFile(filePath, '', 'utf8');
  for await (const chunk of chunks) await BlobUtil.fs.appendFile(filePath, chunk, 'utf8');
  // The file stays until the next export or launch: on Android, shareAsync can resolve before
  // the receiving app has read it.
  await shareAsync(`file://${filePath}`, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const nativeFileSharing: FileSharing = { shareFile, deleteExportedFiles };
