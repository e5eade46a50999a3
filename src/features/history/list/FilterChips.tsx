import type { LucideIcon } from 'lucide-react-native';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/controls';
import type { EntryFilter } from '../../../db/history/entryFilter';
import { useLayout } from '../../../theme';

export interface FilterOption {
  label: string;
  filter: EntryFilter;
  icon?: LucideIcon;
  /** Shown when no entry passes the filter. */
  emptyMessage: string;
}

export const ALL_ENTRIES_OPTION: FilterOption = { label: 'All', filter: {}, emptyMessage: '' };

const FILTER_OPTIONS: FilterOption[] = [
  ALL_ENTRIES_OPTION,
  { label: 'Calc', filter: { kind: 'calc' }, emptyMessage: 'Press Equals to save a calculation.' },
  { label: 'AI', filter: { kind: 'ai' }, emptyMessage: 'Answers you save in Ask appear here.' },
  {
    label: 'Tool',
    filter: { kind: 'tool' },
    emptyMessage: 'Results you save in a tool appear here.',
  },
  {
    label: 'Pinned',
    filter: { pinned: true },
    icon: Pin,
    emptyMessage: 'Open an entry and pin it to keep it.',
  },
];

interface FilterChipsProps {
  selectedOption: FilterOption;
  onSelect: (option: FilterOption) => void;
}

export function FilterChips({ selectedOption, onSelect }: FilterChipsProps): ReactNode {
  const { screenMargin } = useLayout();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Filter"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
    >
      {FILTER_OPTIONS.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          background="surfaceBase"
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6 },
});
