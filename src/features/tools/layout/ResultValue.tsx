import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, getLineHeight, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { useFontScale } from '../../../components/numbers/useFontScale';

const MIN_FONT_SIZE = 15;
const MIN_AFFIX_FONT_SIZE = 14;
/** The size of the unit and of "≈", and the gap beside them, relative to the number's size. */
const AFFIX_SCALE = 0.4;
const AFFIX_GAP_EM = 0.16;

interface ResultValueProps {
  text: string;
  unit?: string;
  isRounded?: boolean;
  /** Draws the double underline. */
  isFinal: boolean;
  size: number;
  align?: 'left' | 'right';
}

/** A result with its unit. It shrinks to fit one line, and wraps at the smallest size. */
export function ResultValue({
  text,
  unit,
  isRounded,
  isFinal,
  size,
  align = 'left',
}: ResultValueProps): ReactNode {
  const [width, handleLayout] = useContainerWidth();
  const maxFontSize = size * useFontScale('displayMedium');
  const affixes = [isRounded ? '≈' : '', unit ?? ''].filter((affix) => affix !== '');
  const affixWidthEm = affixes.reduce(
    (sum, affix) => sum + AFFIX_SCALE * measureText(affix, 'body') + AFFIX_GAP_EM,
    0,
  );
  const fontSize = fitFontSize(
    measureText(text, 'displayMedium') + affixWidthEm,
    width,
    MIN_FONT_SIZE,
    maxFontSize,
  );
  const affixProps = {
    variant: 'value',
    color: 'textSecondary',
    size: Math.max(MIN_AFFIX_FONT_SIZE, Math.round(fontSize * AFFIX_SCALE)),
  } as const;
  const lineStyle = {
    columnGap: fontSize * AFFIX_GAP_EM,
    justifyContent: align === 'left' ? 'flex-start' : 'flex-end',
  } as const;

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, { minHeight: getLineHeight('displayMedium', maxFontSize) }]}
    >
      <View style={[styles.line, lineStyle]}>
        {isRounded && (
          <Numeral {...affixProps} style={styles.approximationSign}>
            ≈
          </Numeral>
        )}
        <View style={styles.number}>
          <Numeral variant="displayMedium" size={fontSize} align={align}>
            {text}
          </Numeral>
          {isFinal && <DoubleUnderline />}
        </View>
        {unit ? <Numeral {...affixProps}>{unit}</Numeral> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  approximationSign: { alignSelf: 'center' },
  number: { flexShrink: 1 },
});
