import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Text } from '../../../components/controls';
import { useHistoryCommands } from '../../../components/history/useHistoryCommands';
import { useAppState } from '../../../state/appStateContext';
import { MAX_DISPLAY_SCALE, MaxFontScaleContext, spacing, useLayout } from '../../../theme';

const HEADER_HEIGHT = 56;

interface HistoryHeaderProps {
  title: string;
  /** Shrinks the title on a small screen, where the selection's buttons need the room. */
  isSelecting: boolean;
  actions: ReactNode;
  /** Shares the title's line on a phone in landscape, and otherwise follows it. */
  searchField: ReactNode;
}

export function HistoryHeader({
  title,
  isSelecting,
  actions,
  searchField,
}: HistoryHeaderProps): ReactNode {
  const { isCompact, isLandscape, screenMargin } = useLayout();
  const isSearchInline = isCompact && isLandscape;
  return (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isSelecting && isCompact ? 'title' : 'titleLarge'}
          aria-live="polite"
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
        >
          {title}
        </Text>
        {isSearchInline && <View style={styles.inlineSearch}>{searchField}</View>}
        <View style={styles.actions}>
          <MaxFontScaleContext value={MAX_DISPLAY_SCALE}>{actions}</MaxFontScaleContext>
        </View>
      </View>
      {!isSearchInline && searchField && (
        <View style={[styles.search, { paddingHorizontal: screenMargin }]}>{searchField}</View>
      )}
    </>
  );
}

export function HistoryToolbar({ onExport }: { onExport: () => void }): ReactNode {
  const { historyActionStore } = useAppState();
  const canUndo = useStore(historyActionStore, (state) => state.undoStack.length > 0);
  const canRedo = useStore(historyActionStore, (state) => state.redoStack.length > 0);
  const { undo, redo } = useHistoryCommands();
  return (
    <>
      <IconButton icon={Undo} label="Undo history change" isDisabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo} label="Redo history change" isDisabled={!canRedo} onPress={redo} />
      <IconButton icon={Share} label="Export" onPress={onExport} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  inlineSearch: { flex: 1, marginLeft: spacing.xl, marginRight: spacing.sm },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
  search: { paddingTop: 2, paddingBottom: 6 },
});
