import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Chip, Icon, SearchField, Text } from '../../../components/controls';
import { formatEquationResult } from '../../../components/numbers/valueText';
import {
  BottomSheet,
  EmptyState,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components/structure';
import { evaluateLive, formatExpression } from '../../../engine';
import type { EditorInput } from '../../../state/editor/editorInput';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useFormatOptions, useSettings } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';
import { FUNCTION_CATEGORIES, type FunctionEntry, searchFunctions } from './functionCatalog';

const EXAMPLE_PRECISION = 4;

interface FunctionListSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FunctionListSheet({ isOpen, onClose }: FunctionListSheetProps): ReactNode {
  const { screenMargin } = useLayout();
  const { insertInput } = useEditorActions();
  const [query, setQuery] = useState('');
  const [categoryTitle, setCategoryTitle] = useState<string | null>(null);
  const categories = searchFunctions(query, categoryTitle);

  function clearFilters(): void {
    setQuery('');
    setCategoryTitle(null);
  }

  function handleSelect(input: EditorInput): void {
    insertInput(input);
    onClose();
    setQuery('');
  }

  const header = (
    <View style={styles.header}>
      <SearchField label="Search functions" value={query} onChangeText={setQuery} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Category"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -screenMargin }}
        contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
      >
        {[null, ...FUNCTION_CATEGORIES.map((category) => category.title)].map((title) => (
          <Chip
            key={title ?? 'All'}
            label={title ?? 'All'}
            background="surfaceRaised"
            isSelected={title === categoryTitle}
            onPress={() => setCategoryTitle(title)}
          />
        ))}
      </ScrollView>
    </View>
  );

  return (
    <BottomSheet
      title="All functions"
      isOpen={isOpen}
      onClose={onClose}
      header={header}
      heightFraction={0.9}
    >
      {categories.map(({ title, entries }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {entries.map((entry) => (
              <FunctionRow key={entry.signature} entry={entry} onSelect={handleSelect} />
            ))}
          </ListGroup>
        </View>
      ))}
      {categories.length === 0 && (
        <EmptyState
          illustration={<Icon icon={SearchX} size={40} color="textSecondary" />}
          title="No matches"
          message="Try a name such as “log”, or what it does, such as “average”."
          action={<Button label="Show all functions" variant="tonal" onPress={clearFilters} />}
        />
      )}
    </BottomSheet>
  );
}

interface FunctionRowProps {
  entry: FunctionEntry;
  onSelect: (input: EditorInput) => void;
}

function FunctionRow({ entry, onSelect }: FunctionRowProps): ReactNode {
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const userOptions = useFormatOptions();
  const exampleText = useMemo(() => {
    const options = { ...userOptions, notation: 'auto', precision: EXAMPLE_PRECISION } as const;
    const source = angleUnit === 'rad' ? (entry.radianExample ?? entry.example) : entry.example;
    const result = evaluateLive(source, { angleUnit }, options);
    if (!result.ok) return null;
    return `${formatExpression(source, options)} ${formatEquationResult(result.value, options)}`;
  }, [entry, angleUnit, userOptions]);

  return (
    <ListRow
      title={entry.signature}
      titleWeight={600}
      subtitle={entry.description}
      value={
        <Text variant="caption" color="textSecondary">
          {exampleText}
        </Text>
      }
      onPress={() => onSelect(entry.input)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xs },
  chips: { gap: 6, paddingVertical: spacing.xs },
});
