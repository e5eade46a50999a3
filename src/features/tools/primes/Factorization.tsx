import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { useLayout } from '../../../theme';
import { AccentedOperators } from '../layout/AccentedOperators';

const MAX_FONT_SIZE = 56;
const COMPACT_MAX_FONT_SIZE = 44;
/** The longest prime fits one line of the smallest screen at this size. */
const MIN_FONT_SIZE = 19;

/** A product of prime powers. It shrinks to fit one line, then wraps between factors. */
export function Factorization({ text, isFinal }: { text: string; isFinal: boolean }): ReactNode {
  const [width, handleLayout] = useContainerWidth();
  const maxFontSize = useLayout().isCompact ? COMPACT_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const size = fitFontSize(measureText(text, 'displayMedium'), width, MIN_FONT_SIZE, maxFontSize);
  return (
    <View onLayout={handleLayout}>
      <View style={styles.content}>
        <Numeral variant="displayMedium" size={size}>
          <AccentedOperators text={text} />
        </Numeral>
        {isFinal && <DoubleUnderline />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignSelf: 'flex-start', maxWidth: '100%' } });
