import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, SearchField } from '../../components/controls';
import { showToast } from '../../components/structure';
import type { HistoryEntrySummary } from '../../db/history/historyEntry';
import { formatInteger } from '../../engine';
import { useServices } from '../../services/ServicesProvider';
import { useEntryCount, useEntryPages } from '../../state/history/useHistoryQueries';
import { useFormatOptions } from '../../state/settings/useSettings';
import { createThemedStyles, sizes } from '../../theme';
import { ExportSheet } from './export/ExportSheet';
import { EmptyHistory, HistoryUnavailable, LoadFailure, NoMatches } from './list/emptyStates';
import { ALL_ENTRIES_OPTION, FilterChips, type FilterOption } from './list/FilterChips';
import { HistoryHeader, HistoryToolbar } from './list/HistoryHeader';
import { HistoryList } from './list/HistoryList';
import { ListSkeleton } from './list/ListSkeleton';
import {
  ALL_SELECTED,
  countSelectedEntries,
  createSelectionFilter,
  isEntrySelected,
  NONE_SELECTED,
  type Selection,
} from './list/selection';
import { SelectionToolbar } from './list/SelectionToolbar';
import { useListFilter } from './list/useListFilter';
import { useSelection } from './list/useSelection';

/** Returns the label that all of the loaded, selected entries have, or null. */
function getSharedLabel(entries: HistoryEntrySummary[], selection: Selection): string | null {
  const labels = entries
    .filter(({ id }) => isEntrySelected(selection, id))
    .map(({ label }) => label);
  return new Set(labels).size === 1 ? labels[0] : null;
}

export function HistoryScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { database } = useServices();
  const formatOptions = useFormatOptions();
  const isQueryEnabled = useIsFocused() && database.status === 'ready';
  const [query, setQuery] = useState('');
  const [option, setOption] = useState(ALL_ENTRIES_OPTION);
  const [selection, setSelection] = useSelection();
  const [isExportOpen, setIsExportOpen] = useState(false);

  const { filter, appliedQuery } = useListFilter(query, option);
  const pages = useEntryPages(filter, isQueryEnabled);
  const entries = useMemo(() => pages.data?.pages.flatMap((page) => page.entries), [pages.data]);
  const totalCount = useEntryCount({}, isQueryEnabled);
  const listedCount = useEntryCount(filter, isQueryEnabled && selection !== null) ?? 0;
  const selectedCount = selection ? countSelectedEntries(selection, listedCount) : 0;
  const isSearchable = database.status === 'ready' && totalCount !== 0;

  /** Empties the selection too, so that no action reaches an entry that the list has hidden. */
  function changeFilter(nextQuery: string, nextOption: FilterOption): void {
    setQuery(nextQuery);
    setOption(nextOption);
    if (selection) setSelection(NONE_SELECTED);
  }

  function openExport(): void {
    if (totalCount) setIsExportOpen(true);
    else
      showToast({ message: totalCount === 0 ? 'Nothing to export' : 'Couldn’t read your history' });
  }

  function loadNextPage(): void {
    if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
  }

  function renderSelectionActions(): ReactNode {
    const isAllSelected = selectedCount > 0 && selectedCount === listedCount;
    return (
      <>
        <Button
          variant="plain"
          isSmall
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => setSelection(isAllSelected ? NONE_SELECTED : ALL_SELECTED)}
        />
        <Button variant="plain" isSmall label="Done" onPress={() => setSelection(null)} />
      </>
    );
  }

  function renderContent(): ReactNode {
    if (database.status !== 'ready') return <HistoryUnavailable failure={database.status} />;
    if (pages.isError) return <LoadFailure onRetry={pages.refetch} />;
    if (totalCount === 0) return <EmptyHistory />;
    if (!entries) return <ListSkeleton />;
    if (entries.length > 0) {
      return (
        <HistoryList
          entries={entries}
          filter={filter}
          selection={selection}
          onSelectionChange={setSelection}
          onEndReached={loadNextPage}
        />
      );
    }
    if (appliedQuery === '' && option === ALL_ENTRIES_OPTION) return <ListSkeleton />;
    const clearFilter = (): void => changeFilter('', ALL_ENTRIES_OPTION);
    return <NoMatches query={appliedQuery} option={option} onClear={clearFilter} />;
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.body, { paddingRight: insets.right }]}>
        <View style={styles.column}>
          <HistoryHeader
            title={
              selection ? `${formatInteger(selectedCount, formatOptions)} selected` : 'History'
            }
            isSelecting={selection !== null}
            actions={
              selection ? renderSelectionActions() : <HistoryToolbar onExport={openExport} />
            }
            searchField={
              isSearchable && (
                <SearchField
                  label="Search history"
                  background="surfaceBase"
                  value={query}
                  onChangeText={(text) => changeFilter(text, option)}
                />
              )
            }
          />
          {isSearchable && (
            <FilterChips selectedOption={option} onSelect={(next) => changeFilter(query, next)} />
          )}
          {renderContent()}
        </View>
      </View>
      {selection && (
        <SelectionToolbar
          filter={createSelectionFilter(selection, filter)}
          selectedCount={selectedCount}
          sharedLabel={getSharedLabel(entries ?? [], selection)}
          onFinish={() => setSelection(null)}
        />
      )}
      <ExportSheet
        isOpen={isExportOpen}
        entryCount={totalCount ?? 0}
        onClose={() => setIsExportOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  body: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
}));
