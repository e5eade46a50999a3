import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { EntryFilter } from '../../db/history/entryFilter';
import type { HistoryEntry } from '../../db/history/historyEntry';
import {
  countEntries,
  findEntry,
  listEntries,
  type EntryPage,
  type PageCursor,
} from '../../db/history/historyRepository';
import { requireDatabase } from '../../db/openDatabase';
import { useServices } from '../../services/ServicesProvider';
import { HISTORY_QUERY_KEY } from '../createAppState';

const HISTORY_PAGE_SIZE = 50;

/** While `isEnabled` is false, changes to the history only mark the pages as stale. */
export function useEntryPages(
  filter: EntryFilter,
  isEnabled: boolean,
): UseInfiniteQueryResult<InfiniteData<EntryPage>> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [HISTORY_QUERY_KEY, 'pages', filter],
    queryFn: ({ pageParam: cursor }) =>
      listEntries(requireDatabase(database), { filter, cursor, pageSize: HISTORY_PAGE_SIZE }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

/** Returns the previous count, or `undefined`, until the count for `filter` is known. */
export function useEntryCount(filter: EntryFilter, isEnabled = true): number | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'count', filter],
    queryFn: () => countEntries(requireDatabase(database), filter),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  }).data;
}

export function useEntry(id: string, isEnabled: boolean): UseQueryResult<HistoryEntry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'entry', id],
    queryFn: () => findEntry(requireDatabase(database), id),
    enabled: isEnabled,
  });
}
