import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, Text } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { sizes, spacing, useLayout } from '../../../theme';
import { NumberCell } from '../fields/NumberCell';
import { type FieldBinding, useNumberField } from '../fields/useToolField';
import { useVisibleError } from '../fields/useVisibleError';
import type { FieldErrors } from '../form/toolEvaluation';
import { getCellName, getEquationCount, getRowTexts, UNKNOWN_NAMES } from './evaluateSystem';

/** Four unknowns fit a line from this width; below it each equation wraps. */
const MIN_WIDTH_FOR_FOUR_UNKNOWNS = 500;

interface TermProps extends FieldBinding {
  label: string;
  /** Absent for the constant. */
  unknown?: { name: string; nextSign: string };
  isWrapped: boolean;
}

function Term({ label, unknown, isWrapped, ...binding }: TermProps): ReactNode {
  const field = useNumberField(binding);
  const wrappedStyle = useLayout().isLargeText ? styles.wideTerm : styles.narrowTerm;
  return (
    <View style={[styles.term, isWrapped ? wrappedStyle : unknown && styles.unknownTerm]}>
      <NumberCell field={field} label={label} placeholder="0" style={styles.cell} />
      {unknown && (
        <Text aria-hidden size={15} color="textSecondary">
          <Text size={15} weight={600} color="accent">
            {unknown.name}
          </Text>{' '}
          {unknown.nextSign}
        </Text>
      )}
    </View>
  );
}

export function CoefficientGrid({ errors = {} }: { errors?: FieldErrors }): ReactNode {
  const { inputs, updateInputs } = useToolInputs('equation-solver');
  const { width, isLandscape, isLargeText } = useLayout();
  const unknownNames = UNKNOWN_NAMES.slice(0, getEquationCount(inputs));
  const errorMessage = useVisibleError(Object.values(errors)[0], JSON.stringify(inputs.rows), true);
  const isNarrow = (isLandscape ? width / 2 : width) < MIN_WIDTH_FOR_FOUR_UNKNOWNS;
  const isWrapped = isLargeText || (unknownNames.length === UNKNOWN_NAMES.length && isNarrow);

  function updateCell(rowIndex: number, columnIndex: number, text: string): void {
    const rows = UNKNOWN_NAMES.map(
      (_name, index) => inputs.rows[index] ?? { coefficients: [], constant: '' },
    );
    const row = rows[rowIndex];
    const coefficients = UNKNOWN_NAMES.map((_name, index) =>
      index === columnIndex ? text : (row.coefficients[index] ?? ''),
    );
    rows[rowIndex] =
      columnIndex === unknownNames.length ? { ...row, constant: text } : { ...row, coefficients };
    updateInputs({ rows });
  }

  return (
    <View>
      <ListGroup>
        {unknownNames.map((rowName, rowIndex) => (
          <View key={rowName} style={[styles.row, isWrapped && styles.wrappedRow]}>
            {getRowTexts(inputs, rowIndex).map((text, columnIndex) => {
              const name = unknownNames.at(columnIndex);
              const nextSign = columnIndex === unknownNames.length - 1 ? '=' : '+';
              return (
                <Term
                  key={name ?? 'constant'}
                  label={`Equation ${rowIndex + 1}, ${name ? `coefficient of ${name}` : 'constant'}`}
                  unknown={name ? { name, nextSign } : undefined}
                  isWrapped={isWrapped}
                  value={text}
                  onChangeText={(newText) => updateCell(rowIndex, columnIndex, newText)}
                  errorMessage={errors[getCellName(rowIndex, columnIndex)]}
                />
              );
            })}
          </View>
        ))}
      </ListGroup>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  wrappedRow: { flexWrap: 'wrap', rowGap: spacing.sm },
  term: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The unknown's label takes this much of its term, so that all cells are equally wide.
  unknownTerm: { flexBasis: 27 },
  narrowTerm: { flexGrow: 0, flexBasis: '32%', maxWidth: '32%' },
  wideTerm: { flexGrow: 0, flexBasis: '49%', maxWidth: '49%' },
  cell: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
