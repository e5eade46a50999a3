import Delete from 'lucide-react-native/icons/delete';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Key } from '../../../components/keypad/Key';
import { KeyRow } from '../../../components/keypad/KeyRow';
import { type BinaryOperation, isDigitOfBase, type NumberBase } from '../../../math/bitwise/int64';
import type { ProgrammerEdit } from './editTokens';
import type { ProgrammerActions } from './useProgrammer';

export const KEYPAD_ROW_COUNT = 6;

const WORD_LABEL_SIZE = 15;

type KeyProps = ComponentProps<typeof Key>;

interface ProgrammerKeypadProps {
  base: NumberBase;
  actions: ProgrammerActions;
  keyHeight: number;
  gap: number;
  onShowBits: () => void;
}

function listKeyRows({ base, actions, onShowBits }: ProgrammerKeypadProps): KeyProps[][] {
  const createKey = (label: string, edit: ProgrammerEdit, accessibleName = label): KeyProps => ({
    label,
    accessibleName,
    variant: 'function',
    labelSize: WORD_LABEL_SIZE,
    onPress: () => actions.applyEdit(edit),
  });
  const createBitwiseKey = (label: string, operation: BinaryOperation, name?: string): KeyProps =>
    createKey(label, { kind: 'operator', operation }, name);
  const createArithmeticKey = (
    label: string,
    operation: BinaryOperation,
    name: string,
  ): KeyProps => ({
    ...createBitwiseKey(label, operation, name),
    variant: 'operator',
    labelSize: undefined,
  });
  const createDigitKeys = (digits: string): KeyProps[] =>
    [...digits].map((digit) => ({
      label: digit,
      isDisabled: !isDigitOfBase(digit, base),
      onPress: () => actions.applyEdit({ kind: 'digit', digit }),
    }));

  return [
    [
      createBitwiseKey('AND', 'and'),
      createBitwiseKey('OR', 'or'),
      createBitwiseKey('XOR', 'xor'),
      createKey('NOT', { kind: 'not' }),
      createBitwiseKey('<<', 'shift_left', 'Shift left'),
      createBitwiseKey('>>', 'shift_right_arithmetic', 'Shift right'),
    ],
    [
      createKey('AC', { kind: 'clear' }, 'All clear'),
      createKey('(', { kind: 'open' }, 'Open parenthesis'),
      createKey(')', { kind: 'close' }, 'Close parenthesis'),
      createBitwiseKey('mod', 'mod'),
      {
        icon: Delete,
        accessibleName: 'Backspace',
        isRepeating: true,
        onPress: () => actions.applyEdit({ kind: 'backspace' }),
      },
      createArithmeticKey('÷', 'divide', 'Divide'),
    ],
    [...createDigitKeys('AB789'), createArithmeticKey('×', 'multiply', 'Multiply')],
    [...createDigitKeys('CD456'), createArithmeticKey('−', 'subtract', 'Minus')],
    [...createDigitKeys('EF123'), createArithmeticKey('+', 'add', 'Plus')],
    [
      { label: 'Bits', variant: 'function', labelSize: WORD_LABEL_SIZE, onPress: onShowBits },
      createBitwiseKey('>>>', 'shift_right_logical', 'Logical shift right'),
      { ...createDigitKeys('0')[0], span: 2 },
      { ...createKey('±', { kind: 'negate' }, 'Change sign'), labelSize: undefined },
      {
        label: '=',
        accessibleName: 'Equals',
        variant: 'primary',
        haptic: null,
        onPress: actions.finishCalculation,
      },
    ],
  ];
}

export const ProgrammerKeypad = memo(function ProgrammerKeypad(
  props: ProgrammerKeypadProps,
): ReactNode {
  const { gap, keyHeight } = props;
  return (
    <View style={{ gap }}>
      {listKeyRows(props).map((keys, rowIndex) => (
        <KeyRow key={rowIndex} gap={gap} height={keyHeight}>
          {keys.map((keyProps) => (
            <Key key={keyProps.accessibleName ?? keyProps.label} isCompact {...keyProps} />
          ))}
        </KeyRow>
      ))}
    </View>
  );
});
