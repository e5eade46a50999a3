import { useMemo } from 'react';

import type { EntryFilter } from '../../../db/history/entryFilter';
import { parseSearchQuery } from '../../../db/history/searchText';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useDebouncedValue } from '../../../state/useDebouncedValue';
import type { FilterOption } from './FilterChips';

const SEARCH_DEBOUNCE_MS = 120;

/** Returns the filter for `query` and `option`, and the query that it reflects so far. */
export function useListFilter(
  query: string,
  option: FilterOption,
): { filter: EntryFilter; appliedQuery: string } {
  const { decimalSeparator } = useFormatOptions();
  const appliedQuery = useDebouncedValue(query.trim(), SEARCH_DEBOUNCE_MS);

  const filter = useMemo(
    () => ({ ...option.filter, searchTerms: parseSearchQuery(appliedQuery, decimalSeparator) }),
    [option, appliedQuery, decimalSeparator],
  );
  return { filter, appliedQuery };
}
