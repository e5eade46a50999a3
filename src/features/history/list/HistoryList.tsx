import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHistoryCommands } from '../../../components/history/useHistoryCommands';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import type { EntryFilter } from '../../../db/history/entryFilter';
import type { HistoryEntrySummary } from '../../../db/history/historyEntry';
import { useHaptics } from '../../../state/useHaptics';
import { useTodayKey } from '../useTodayKey';
import { DayHeader } from './DayHeader';
import { HistoryRow, ROW_HEIGHT } from './HistoryRow';
import { createListItems, type ListItem } from './listItems';
import { isEntrySelected, NONE_SELECTED, toggleEntry, type Selection } from './selection';
import { SwipeToDelete } from './SwipeToDelete';

/** By default FlashList holds the visible rows still, which hides an entry added above them. */
const SCROLL_ANCHORING = { disabled: true };

interface HistoryListProps {
  entries: readonly HistoryEntrySummary[];
  /** A new value scrolls to the top. */
  filter: EntryFilter;
  selection: Selection | null;
  onSelectionChange: (selection: Selection) => void;
  onEndReached: () => void;
}

export function HistoryList(props: HistoryListProps): ReactNode {
  const { entries, filter, selection, onSelectionChange, onEndReached } = props;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [width, handleLayout] = useContainerWidth();
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const items = useMemo(() => createListItems(entries), [entries]);
  const todayKey = useTodayKey();
  const playHaptic = useHaptics();
  const { changeEntries } = useHistoryCommands();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function selectEntry(id: string): void {
    Keyboard.dismiss();
    playHaptic(selection ? 'selection' : 'lightImpact');
    setRevealedId(null);
    onSelectionChange(toggleEntry(selection ?? NONE_SELECTED, id));
  }

  function handleEntryPress(id: string): void {
    Keyboard.dismiss();
    if (selection) selectEntry(id);
    else if (revealedId !== null) setRevealedId(null);
    else router.navigate(`/history/${id}`);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'day') return <DayHeader dayKey={item.dayKey} todayKey={todayKey} />;
    const { id } = item.entry;
    const deleteEntry = (): Promise<boolean> => changeEntries({ type: 'delete' }, { ids: [id] });
    return (
      <SwipeToDelete
        item={item.entry}
        width={width}
        isEnabled={selection === null}
        isRevealed={revealedId === id}
        onRevealChange={(isRevealed) => setRevealedId(isRevealed ? id : null)}
        onDelete={deleteEntry}
      >
        <HistoryRow
          entry={item.entry}
          width={width}
          hasDivider={!item.isLastOfDay}
          isSelected={selection ? isEntrySelected(selection, id) : undefined}
          onPress={() => handleEntryPress(id)}
          onSelect={() => selectEntry(id)}
          onDelete={deleteEntry}
        />
      </SwipeToDelete>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setRevealedId(null)}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The last row can scroll clear of a toast.
  content: { paddingBottom: ROW_HEIGHT },
});
