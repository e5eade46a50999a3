import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { Numeral } from './Numeral';
import { measureText } from './textMetrics';

/** In em. */
const HORIZONTAL_PADDING = 0.5;
const VERTICAL_PADDING = 0.2;

interface VariableTokenProps {
  text: string;
  fontSize: number;
  /** True for a recalled value, which is grey; a name is green. */
  isValue?: boolean;
}

/** Returns the width of a VariableToken in em. */
export function measureVariableToken(text: string, isValue: boolean): number {
  return measureText(text, isValue ? 'value' : 'monospace') + 2 * HORIZONTAL_PADDING;
}

/** A variable name or a recalled value, drawn as the single unit that the editor treats it as. */
export function VariableToken({ text, fontSize, isValue = false }: VariableTokenProps): ReactNode {
  const { colors } = useTheme();
  const tokenStyle = {
    paddingHorizontal: HORIZONTAL_PADDING * fontSize,
    paddingVertical: VERTICAL_PADDING * fontSize,
    borderRadius: Math.max(radius.xs, fontSize * 0.4),
    backgroundColor: isValue ? colors.surfaceBase : colors.accentSubtle,
  };
  return (
    <View style={[styles.token, tokenStyle]}>
      <Numeral
        variant={isValue ? 'value' : 'monospace'}
        size={fontSize}
        weight={isValue ? 400 : 600}
        color={isValue ? 'textPrimary' : 'accent'}
      >
        {text}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({ token: { flexShrink: 1 } });
