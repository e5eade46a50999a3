import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PressedOverlay, Text } from '../../../components/controls';
import { formatEquationResult } from '../../../components/numbers/valueText';
import { deserializeValue, formatExpression, isStoredValue } from '../../../engine';
import { useServices } from '../../../services/ServicesProvider';
import { useEditor, useEditorActions } from '../../../state/editor/EditorProvider';
import { useEntryPages } from '../../../state/history/useHistoryQueries';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { MAX_DISPLAY_SCALE, radius, sizes, spacing } from '../../../theme';

const CALCULATION_FILTER = { kind: 'calc' } as const;
const MAX_ROW_COUNT = 7;

/** The latest calculations, oldest first, in the room that a tablet has above the display. */
export const RecentCalculations = memo(function RecentCalculations({
  maxHeight,
}: {
  maxHeight: number;
}): ReactNode {
  const isDatabaseReady = useServices().database.status === 'ready';
  const entries = useEntryPages(CALCULATION_FILTER, isDatabaseReady).data?.pages[0].entries ?? [];
  const displayedSource = useEditor((state) => state.calculation?.source);
  const rowCount = Math.floor(Math.max(0, maxHeight - spacing.xl) / sizes.touchTarget);
  const visibleEntries = entries
    .slice(entries[0]?.input === displayedSource ? 1 : 0)
    .slice(0, Math.min(rowCount, MAX_ROW_COUNT))
    .reverse();

  return (
    <View style={styles.list}>
      {visibleEntries.map(
        ({ id, input, resultExact }) =>
          resultExact !== null &&
          isStoredValue(resultExact) && (
            <CalculationRow key={id} source={input} storedText={resultExact} />
          ),
      )}
    </View>
  );
});

function CalculationRow({ source, storedText }: { source: string; storedText: string }): ReactNode {
  const options = useFormatOptions();
  const { insertValue } = useEditorActions();
  const expressionText = formatExpression(source, options);
  const resultText = formatEquationResult(deserializeValue(storedText), options);
  const textProps = { variant: 'value', maxFontSizeMultiplier: MAX_DISPLAY_SCALE } as const;
  return (
    <Pressable
      role="button"
      aria-label={`${expressionText} ${resultText}`}
      accessibilityHint="Inserts the result into your calculation"
      onPress={() => insertValue(storedText)}
      style={styles.row}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedOverlay borderRadius={radius.sm} />}
          <Text
            {...textProps}
            weight={400}
            color="textSecondary"
            numberOfLines={1}
            style={styles.expression}
          >
            {expressionText}
          </Text>
          <Text {...textProps} style={styles.result}>
            {resultText}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'flex-end', marginRight: -spacing.sm, marginBottom: spacing.xl },
  row: {
    maxWidth: '100%',
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  expression: { flexShrink: 1 },
  result: { flexShrink: 0 },
});
