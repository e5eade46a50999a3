import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputPanel } from '../../components/structure';
import { createThemedStyles, spacing, useLayout } from '../../theme';
import { useCalculatorLayout } from './calculatorLayout';
import { DisplayPanel } from './DisplayPanel';
import { PortraitKeypad } from './keypad/PortraitKeypad';
import { WideKeypad } from './keypad/WideKeypad';

interface CalculatorScreenProps {
  /** The Calc and Ask switch, or null when the assistant is off. */
  modeSwitch: ReactNode;
}

/** It subscribes to no editor state, so typing renders DisplayPanel and never the keypad. */
export function CalculatorScreen({ modeSwitch }: CalculatorScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useCalculatorLayout();
  // In portrait the tab bar takes the bottom inset.
  const bottomInset = useLayout().isLandscape ? insets.bottom : 0;
  const displayPanel = <DisplayPanel controls={layout.controls} modeSwitch={modeSwitch} />;

  if (layout.controls === 'side') {
    const landscapeInsets = {
      paddingTop: insets.top,
      paddingRight: Math.max(insets.right, spacing.sm),
      paddingBottom: Math.max(insets.bottom, spacing.sm),
    };
    return (
      <View style={[styles.landscapeScreen, landscapeInsets]}>
        {displayPanel}
        <WideKeypad layout={layout} />
      </View>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs }]}>
      {displayPanel}
      {layout.keypad === 'wide' ? (
        <InputPanel style={[styles.tabletPanel, { paddingBottom: spacing.lg + bottomInset }]}>
          <WideKeypad layout={layout} />
        </InputPanel>
      ) : (
        <PortraitKeypad layout={layout} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  landscapeScreen: { flex: 1, gap: spacing.sm, backgroundColor: colors.surfaceBase },
  tabletPanel: { padding: spacing.lg },
}));
