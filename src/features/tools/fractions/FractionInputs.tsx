import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Text } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { NumberCell } from '../fields/NumberCell';
import { type ToolField, useNumberField } from '../fields/useToolField';
import type { Tool } from '../form/useTool';
import type { OperandSide } from './readFraction';

type BindField = Tool<'fractions', unknown>['bindField'];

interface OperandFields {
  whole: ToolField;
  numerator: ToolField;
  denominator: ToolField;
}

function useOperandFields(bindField: BindField, side: OperandSide): OperandFields {
  return {
    whole: useNumberField(bindField(`${side}Whole`)),
    numerator: useNumberField(bindField(`${side}Numerator`)),
    denominator: useNumberField(bindField(`${side}Denominator`)),
  };
}

function FractionInput({ ordinal, fields }: { ordinal: string; fields: OperandFields }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const cellProps = { align: 'center', fontSize: 22 } as const;
  return (
    <View style={[styles.operand, !isLargeText && styles.fill]}>
      <View style={styles.whole}>
        <NumberCell
          {...cellProps}
          field={fields.whole}
          label={`${ordinal} whole number`}
          style={styles.wholeCell}
        />
        <Text
          aria-hidden
          variant="captionSmall"
          weight={400}
          color="textSecondary"
          align="center"
          style={styles.wholeCaption}
        >
          Whole
        </Text>
      </View>
      <View style={styles.fraction}>
        <NumberCell
          {...cellProps}
          field={fields.numerator}
          label={`${ordinal} numerator`}
          style={styles.cell}
        />
        <View style={styles.bar} />
        <NumberCell
          {...cellProps}
          field={fields.denominator}
          label={`${ordinal} denominator`}
          style={styles.cell}
        />
      </View>
    </View>
  );
}

/** Two mixed numbers with the operation's sign between them. */
export function FractionInputs({
  bindField,
  sign,
}: {
  bindField: BindField;
  sign: string;
}): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const left = useOperandFields(bindField, 'left');
  const right = useOperandFields(bindField, 'right');
  const fields: ToolField[] = [...Object.values(left), ...Object.values(right)];
  const errorMessage = fields.find((field) => field.visibleError)?.visibleError;
  return (
    <View>
      <ListGroup>
        <View style={[styles.card, !isLargeText && styles.inlineCard]}>
          <FractionInput ordinal="First" fields={left} />
          <Text variant="keyLabel" size={26} color="accent" align="center">
            {sign}
          </Text>
          <FractionInput ordinal="Second" fields={right} />
        </View>
      </ListGroup>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  operand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  whole: { width: '36%', minWidth: sizes.touchTarget + spacing.xs },
  wholeCell: { minHeight: sizes.row, paddingHorizontal: 0 },
  wholeCaption: { position: 'absolute', top: '100%', left: 0, right: 0, marginTop: 2 },
  fraction: { flex: 1, gap: 6 },
  cell: { minHeight: sizes.row, paddingHorizontal: 0 },
  bar: { height: 2, borderRadius: 1, backgroundColor: colors.textPrimary },
}));
