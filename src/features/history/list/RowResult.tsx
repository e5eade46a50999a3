import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExactValue } from '../../../components/numbers/exactValue';
import { ExactValueView, measureExactValue } from '../../../components/numbers/ExactValueView';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, getFontSize, measureText } from '../../../components/numbers/textMetrics';
import type { FormattedValue } from '../../../engine';
import { spacing } from '../../../theme';

const MAX_FONT_SIZE = getFontSize('valueLarge');
/** A result that needs a smaller size than this moves to a line of its own. */
const MIN_INLINE_FONT_SIZE = 17;
const MIN_FONT_SIZE = 15;
const COMPANION_FONT_SIZE = 14;
/** A wider fraction, in em, would crowd out the input; the detail view still shows it. */
const MAX_EXACT_WIDTH = 3;
/** Only a result of many lines, such as a list of roots, is cut short. */
const MAX_LINE_COUNT = 3;
const GAP = spacing.sm - 2;

export interface RowResultContent {
  formatted: FormattedValue;
  exact: ExactValue | null;
  unit: string | null;
  fontScale: number;
}

function getVisibleExactValue({ exact }: RowResultContent): ExactValue | null {
  return exact && measureExactValue(exact) <= MAX_EXACT_WIDTH ? exact : null;
}

function fitResult(content: RowResultContent, availableWidth: number): number {
  const { formatted, unit, fontScale } = content;
  const exact = getVisibleExactValue(content);
  const companionWidths = [
    exact ? measureExactValue(exact) : 0,
    formatted.isRounded ? measureText('≈', 'valueLarge') : 0,
    unit ? measureText(unit, 'valueLarge') : 0,
  ].map((widthEm) => (widthEm > 0 ? widthEm * COMPANION_FONT_SIZE * fontScale + GAP : 0));
  return fitFontSize(
    measureText(formatted.text, 'valueLarge'),
    companionWidths.reduce((remainingWidth, width) => remainingWidth - width, availableWidth),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE * fontScale,
  );
}

export function isResultFitting(content: RowResultContent, availableWidth: number): boolean {
  return fitResult(content, availableWidth) >= MIN_INLINE_FONT_SIZE * content.fontScale;
}

interface RowResultProps {
  content: RowResultContent;
  availableWidth: number;
}

export function RowResult({ content, availableWidth }: RowResultProps): ReactNode {
  const { formatted, unit, fontScale } = content;
  const exact = getVisibleExactValue(content);
  const companionSize = COMPANION_FONT_SIZE * fontScale;
  const companionProps = { variant: 'valueLarge', size: companionSize, weight: 400 } as const;
  return (
    <View style={styles.row}>
      {exact && <ExactValueView exact={exact} fontSize={companionSize} color="accent" />}
      <View style={styles.value}>
        {formatted.isRounded && (
          <Numeral {...companionProps} color="textSecondary">
            ≈
          </Numeral>
        )}
        <Numeral
          variant="valueLarge"
          size={fitResult(content, availableWidth)}
          align="right"
          numberOfLines={MAX_LINE_COUNT}
          style={styles.number}
        >
          {formatted.text}
        </Numeral>
        {unit ? (
          <Numeral {...companionProps} color="textSecondary">
            {unit}
          </Numeral>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: GAP + 2 },
  value: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1, gap: GAP - 2 },
  number: { flexShrink: 1, minWidth: 0 },
});
