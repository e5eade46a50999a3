import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Diff from 'lucide-react-native/icons/diff';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button, IconButton } from '../../../components/controls';
import { SaveButton } from '../../../components/history/SaveButton';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { type FieldController, useActiveFieldActions } from '../fields/activeField';
import { SymbolRow } from '../fields/SymbolRow';
import type { ToolSave } from './useToolSave';

export const TOOLBAR_HEIGHT = sizes.row;

const OPERATOR_SYMBOLS = ['±', '+', '−', '×', '÷', '%'];
const FULL_SAVE_LABEL_MIN_WIDTH = 375;

interface KeyboardToolbarProps {
  field: FieldController;
  save: ToolSave;
}

/** Sits on the keyboard: field navigation, the keys that the keyboard lacks, Save and Done. */
export function KeyboardToolbar({ field, save }: KeyboardToolbarProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useLayout();
  const { clearActiveField } = useActiveFieldActions();
  const [areOperatorsShown, setAreOperatorsShown] = useState(false);

  function finishEditing(): void {
    Keyboard.dismiss();
    clearActiveField();
  }

  function showOperators(isShown: boolean): void {
    setAreOperatorsShown(isShown);
    field.focus();
  }

  const doneButton = <Button label="Done" variant="plain" isSmall onPress={finishEditing} />;

  if (field.symbols?.length) {
    return (
      <View role="toolbar" style={[styles.toolbar, styles.symbolToolbar]}>
        <SymbolRow symbols={field.symbols} onPress={field.insertText} />
        {doneButton}
      </View>
    );
  }

  if (areOperatorsShown && !field.symbols) {
    return (
      <View role="toolbar" style={[styles.toolbar, styles.symbolToolbar]}>
        <SymbolRow
          symbols={OPERATOR_SYMBOLS}
          onPress={(symbol) => (symbol === '±' ? field.toggleSign() : field.insertText(symbol))}
        />
        <IconButton
          icon={X}
          label="Hide operators"
          color="textSecondary"
          iconSize={20}
          onPress={() => showOperators(false)}
        />
      </View>
    );
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        icon={ChevronUp}
        label="Previous field"
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <IconButton
        icon={ChevronDown}
        label="Next field"
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      {!field.symbols && (
        <IconButton icon={Diff} label="Sign and operators" onPress={() => showOperators(true)} />
      )}
      <View style={styles.spacer} />
      <SaveButton
        save={save}
        isSmall
        hasShortLabel={width / fontScale < FULL_SAVE_LABEL_MIN_WIDTH}
      />
      {doneButton}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    minHeight: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceBase,
  },
  symbolToolbar: { paddingLeft: spacing.sm },
  spacer: { flex: 1 },
}));
