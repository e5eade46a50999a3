import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { spacing, useLayout } from '../../../theme';
import { selectHeaderLines, type SolutionLine } from './solverEvaluation';

const MAX_FONT_SIZE = 56;
const COMPACT_MAX_FONT_SIZE = 44;
const MIN_FONT_SIZE = 15;
/** Solutions share a line while they fit at this size, and are stacked otherwise. */
const MIN_INLINE_FONT_SIZE = 28;
/** Stacked solutions together take about the height of this many full-size lines. */
const STACK_LINE_BUDGET = 1.2;
const MIN_STACKED_FONT_SIZE = 21;
/** Relative to the value's size. */
const NAME_SCALE = 0.45;
const STACKED_NAME_SCALE = 0.7;
const NAME_GAP_EM = 0.18;
const COLUMN_GAP_EM = 0.55;

function getPrefix({ name, isRounded }: SolutionLine): string {
  return `${name} ${isRounded ? '≈' : '='}`;
}

function measureLine(line: SolutionLine, nameScale: number): number {
  return (
    nameScale * measureText(getPrefix(line), 'body') +
    NAME_GAP_EM +
    measureText(line.text, 'displayMedium')
  );
}

/** The values of the unknowns: side by side when they are short, and otherwise one a line. */
export function SolutionList({
  lines,
  isFinal,
}: {
  lines: SolutionLine[];
  isFinal: boolean;
}): ReactNode {
  const [width, handleLayout] = useContainerWidth();
  const maxFontSize = useLayout().isCompact ? COMPACT_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const shownLines = selectHeaderLines(lines);
  const hasDecimals = shownLines.some(({ decimalText }) => decimalText);

  const inlineEm = shownLines.reduce(
    (sum, line) => sum + measureLine(line, NAME_SCALE) + COLUMN_GAP_EM,
    -COLUMN_GAP_EM,
  );
  const inlineSize = fitFontSize(inlineEm, width, MIN_FONT_SIZE, maxFontSize);
  const isInline = shownLines.length === 1 || (inlineSize >= MIN_INLINE_FONT_SIZE && !hasDecimals);
  const stackedEm = Math.max(...shownLines.map((line) => measureLine(line, STACKED_NAME_SCALE)));
  const maxStackedSize = Math.max(
    MIN_STACKED_FONT_SIZE,
    (maxFontSize * STACK_LINE_BUDGET) / (shownLines.length + (hasDecimals ? 0.5 : 0)),
  );
  const size = isInline ? inlineSize : fitFontSize(stackedEm, width, MIN_FONT_SIZE, maxStackedSize);
  const nameSize = size * (isInline ? NAME_SCALE : STACKED_NAME_SCALE);

  return (
    <View
      onLayout={handleLayout}
      style={isInline ? [styles.inline, { columnGap: size * COLUMN_GAP_EM }] : styles.stacked}
    >
      {shownLines.map((line, index) => (
        <View key={line.name} style={[styles.line, { columnGap: size * NAME_GAP_EM }]}>
          <Numeral variant="body" size={nameSize} color="textSecondary">
            {getPrefix(line)}
          </Numeral>
          <View style={styles.value}>
            <Numeral variant="displayMedium" size={size}>
              {line.text}
            </Numeral>
            {isFinal && (isInline || index === shownLines.length - 1) && <DoubleUnderline />}
          </View>
          {line.decimalText && (
            <Text variant="label" weight={400} color="textSecondary" style={styles.decimal}>
              {line.decimalText}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  stacked: { gap: spacing.xs, paddingTop: spacing.xs },
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  value: { maxWidth: '100%' },
  decimal: { paddingLeft: spacing.xs },
});
