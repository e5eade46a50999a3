import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Key } from '../../../components/keypad/Key';
import { KeyRow } from '../../../components/keypad/KeyRow';
import type { BinaryOperator } from '../../../state/editor/editorInput';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useCalculatorCommands } from '../useCalculatorCommands';

interface BasicKeysProps {
  gap: number;
  isCompact: boolean;
}

export const BasicKeys = memo(function BasicKeys({ gap, isCompact }: BasicKeysProps): ReactNode {
  const { insertInput, deleteBackward, clearExpression } = useEditorActions();
  const { submitExpression } = useCalculatorCommands();
  const { decimalSeparator } = useFormatOptions();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Key
        key={digit}
        label={digit}
        isCompact={isCompact}
        onPress={() => insertInput({ type: 'digit', digit })}
      />
    );
  }

  function renderOperatorKey(operator: BinaryOperator, icon: LucideIcon, name: string): ReactNode {
    return (
      <Key
        icon={icon}
        accessibleName={name}
        variant="operator"
        isCompact={isCompact}
        onPress={() => insertInput({ type: 'operator', operator })}
      />
    );
  }

  return (
    <View style={{ flex: 1, gap }}>
      <KeyRow gap={gap}>
        <Key
          label="AC"
          accessibleName="All clear"
          variant="function"
          isCompact={isCompact}
          onPress={clearExpression}
        />
        <Key
          label="( )"
          accessibleName="Parentheses"
          variant="function"
          isCompact={isCompact}
          onPress={() => insertInput({ type: 'parenthesis', side: 'auto' })}
        />
        <Key
          label="%"
          accessibleName="Percent"
          variant="function"
          isCompact={isCompact}
          onPress={() => insertInput({ type: 'postfix', operator: '%' })}
        />
        {renderOperatorKey('/', Divide, 'Divide')}
      </KeyRow>
      <KeyRow gap={gap}>
        {['7', '8', '9'].map(renderDigitKey)}
        {renderOperatorKey('*', X, 'Multiply')}
      </KeyRow>
      <KeyRow gap={gap}>
        {['4', '5', '6'].map(renderDigitKey)}
        {renderOperatorKey('-', Minus, 'Minus')}
      </KeyRow>
      <KeyRow gap={gap}>
        {['1', '2', '3'].map(renderDigitKey)}
        {renderOperatorKey('+', Plus, 'Plus')}
      </KeyRow>
      <KeyRow gap={gap}>
        {renderDigitKey('0')}
        <Key
          label={decimalSeparator}
          accessibleName="Decimal point"
          isCompact={isCompact}
          onPress={() => insertInput({ type: 'decimalPoint' })}
        />
        <Key
          icon={Delete}
          accessibleName="Backspace"
          isCompact={isCompact}
          isRepeating
          onPress={deleteBackward}
        />
        <Key
          icon={Equal}
          accessibleName="Equals"
          variant="primary"
          isCompact={isCompact}
          haptic={null}
          onPress={submitExpression}
        />
      </KeyRow>
    </View>
  );
});
