import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, FieldError, SelectionIndicator, Text } from '../../../components/controls';
import { formatEntryCount } from '../../../components/history/storageText';
import { BottomSheet, ListGroup, ListRow, SectionHeader } from '../../../components/structure';
import { useEntryPages } from '../../../state/history/useHistoryQueries';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, sizes, spacing, useLayout } from '../../../theme';
import { EXPORT_FORMATS, type ExportFormatId } from './exportFormats';
import { useExport } from './useExport';

const PREVIEW_LINE_COUNT = 4;
const SHORT_PREVIEW_LINE_COUNT = 2;

const FORMAT_OPTIONS: { id: ExportFormatId; title: string; subtitle: string; icon: LucideIcon }[] =
  [
    { id: 'text', title: 'Text', subtitle: 'One entry per line', icon: FileText },
    { id: 'csv', title: 'CSV', subtitle: 'Opens in any spreadsheet', icon: Table },
  ];

interface ExportSheetProps {
  isOpen: boolean;
  entryCount: number;
  onClose: () => void;
}

export function ExportSheet({ isOpen, entryCount, onClose }: ExportSheetProps): ReactNode {
  const formatOptions = useFormatOptions();
  const [formatId, setFormatId] = useState<ExportFormatId>('csv');
  const { state, startExport, cancelExport } = useExport(onClose);

  function closeSheet(): void {
    cancelExport();
    onClose();
  }

  const footer =
    state.status === 'exporting' ? (
      <ExportProgress fraction={state.exportedCount / entryCount} />
    ) : (
      <>
        {state.status === 'failed' && (
          <FieldError message="Couldn’t export. Free up some storage and try again." />
        )}
        <Button
          icon={Share}
          label={formatId === 'csv' ? 'Share CSV' : 'Share text'}
          onPress={() => startExport(EXPORT_FORMATS[formatId])}
        />
      </>
    );

  return (
    <BottomSheet title="Export history" isOpen={isOpen} onClose={closeSheet} footer={footer}>
      <ListGroup role="radiogroup" aria-label="Format">
        {FORMAT_OPTIONS.map(({ id, ...option }) => (
          <ListRow
            key={id}
            {...option}
            role="radio"
            titleWeight={600}
            isChecked={id === formatId}
            isDisabled={state.status === 'exporting' && id !== formatId}
            trailing={<SelectionIndicator isSelected={id === formatId} />}
            onPress={() => setFormatId(id)}
          />
        ))}
      </ListGroup>
      <View>
        <SectionHeader title="Preview" detail={formatEntryCount(entryCount, formatOptions)} />
        <ExportPreview formatId={formatId} />
      </View>
    </BottomSheet>
  );
}

function ExportPreview({ formatId }: { formatId: ExportFormatId }): ReactNode {
  const styles = useStyles();
  const { isCompact, isLandscape } = useLayout();
  const lineCount = isCompact && isLandscape ? SHORT_PREVIEW_LINE_COUNT : PREVIEW_LINE_COUNT;
  const { header, formatEntries } = EXPORT_FORMATS[formatId];
  const entries = useEntryPages({}, true).data?.pages[0].entries ?? [];
  const lines = (header + formatEntries(entries.slice(0, lineCount)))
    .trim()
    .split(/\r?\n/)
    .slice(0, lineCount);
  return (
    <View style={styles.preview}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="monospace"
          size={12}
          color={header && index === 0 ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, Math.floor(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exporting"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progressTrack}
    >
      <View style={[styles.progressFill, { width: `${percent}%` }]} />
      <Text weight={600}>Exporting… {percent}%</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  progressTrack: {
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceControl,
    overflow: 'hidden',
  },
  progressFill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.chartMuted,
  },
}));
