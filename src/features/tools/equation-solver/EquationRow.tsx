import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { FocusRing } from '../fields/FocusRing';
import { FormulaInput } from '../fields/FormulaInput';
import type { ToolField } from '../fields/useToolField';

interface EquationRowProps {
  field: ToolField;
  label: string;
  placeholder: string;
  size: number;
}

/** A row of a ListGroup that holds one equation. */
export function EquationRow(props: EquationRowProps): ReactNode {
  return (
    <View style={[styles.row, { paddingVertical: props.size / 3 }]}>
      <FormulaInput {...props} background="surfaceRaised" hasAccentedOperators />
      <FocusRing field={props.field} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingHorizontal: spacing.lg } });
