import { useRef, useState } from 'react';

import { getDayKey } from '../../../db/history/dayKey';
import { requireDatabase } from '../../../db/openDatabase';
import { useServices } from '../../../services/ServicesProvider';
import type { ExportFormat } from './exportFormats';
import { generateExportChunks } from './generateExportChunks';

type ExportState = { status: 'idle' | 'failed' } | { status: 'exporting'; exportedCount: number };

interface ExportController {
  state: ExportState;
  startExport: (format: ExportFormat) => Promise<void>;
  cancelExport: () => void;
}

/** Writes the whole history to a file and opens the share sheet; then calls `onShared`. */
export function useExport(onShared: () => void): ExportController {
  const { clock, database, fileSharing } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  async function startExport(format: ExportFormat): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (exportedCount: number): void =>
      setState({ status: 'exporting', exportedCount });
    onProgress(0);
    try {
      await fileSharing.shareFile({
        fileName: `calculator-history-${getDayKey(clock.getCurrentDate())}.${format.fileExtension}`,
        mimeType: format.mimeType,
        chunks: generateExportChunks(requireDatabase(database), format, { onProgress, signal }),
      });
      setState({ status: 'idle' });
      onShared();
    } catch {
      if (!signal.aborted) setState({ status: 'failed' });
    }
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, cancelExport };
}
