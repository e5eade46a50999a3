import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls';
import { FinalResult } from '../../components/numbers/FinalResult';
import { formatExpression, formatValue, Rational } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { spacing } from '../../theme';

/** Large enough to be grouped, with a decimal that never ends and a fraction. */
const SAMPLE_NUMERATOR = 100_000n;
const SAMPLE_DENOMINATOR = 7n;
const RESULT_FONT_SIZE = 44;
/** Holds the tallest result, so that the controls below stay still while it changes. */
const RESULT_HEIGHT = 64;

export function FormatPreview(): ReactNode {
  const formatOptions = useFormatOptions();
  const sample = Rational.of(SAMPLE_NUMERATOR, SAMPLE_DENOMINATOR);
  return (
    <View aria-live="polite" style={styles.preview}>
      <View style={styles.captions}>
        <Text variant="label" color="textSecondary">
          Preview
        </Text>
        <Text variant="label" color="textSecondary">
          {formatExpression(`${SAMPLE_NUMERATOR}/${SAMPLE_DENOMINATOR}`, formatOptions)}
        </Text>
      </View>
      <FinalResult
        formatted={formatValue(sample, formatOptions)}
        size={RESULT_FONT_SIZE}
        isFinal={false}
        style={styles.result}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  result: { minHeight: RESULT_HEIGHT },
});
