import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputPanel } from '../../components/structure';
import { createThemedStyles, spacing, useLayout } from '../../theme';
import { type KeypadProps, useCalculatorLayout } from './calculatorLayout';
import { DisplayPanel } from './DisplayPanel';
import { PortraitKeypad } from './keypad/PortraitKeypad';
import { WideKeypad } from './keypad/WideKeypad';
import { FunctionListSheet } from './sheets/FunctionListSheet';

interface CalculatorScreenProps {
  /** The Calc and Ask switch, or null when the assistant is off. */
  modeSwitch: ReactNode;
}

/** It subscribes to no editor state, so typing renders DisplayPanel and never the keypad. */
export function CalculatorScreen({ modeSwitch }: CalculatorScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useCalculatorLayout();
  const [isFunctionListOpen, setIsFunctionListOpen] = useState(false);
  const openFunctionList = useCallback(() => setIsFunctionListOpen(true), []);

  const landscapeInsets = {
    paddingTop: insets.top,
    paddingRight: Math.max(insets.right, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };
  const screenStyle =
    layout.controls === 'side'
      ? [styles.landscapeScreen, landscapeInsets]
      : [styles.screen, { paddingTop: insets.top + spacing.xs }];

  return (
    <View style={screenStyle}>
      <DisplayPanel controls={layout.controls} modeSwitch={modeSwitch} />
      <Keypad layout={layout} onOpenFunctionList={openFunctionList} />
      <FunctionListSheet isOpen={isFunctionListOpen} onClose={() => setIsFunctionListOpen(false)} />
    </View>
  );
}

function Keypad(props: KeypadProps): ReactNode {
  const { isTablet, isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  if (props.layout.keypad !== 'wide') return <PortraitKeypad {...props} />;
  if (!isTablet) return <WideKeypad {...props} />;

  // In portrait the tab bar takes the bottom inset.
  const paddingBottom = spacing.lg + (isLandscape ? insets.bottom : 0);
  return (
    <InputPanel style={{ padding: spacing.lg, paddingBottom }}>
      <WideKeypad {...props} />
    </InputPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  landscapeScreen: { flex: 1, gap: spacing.sm, backgroundColor: colors.surfaceBase },
}));
