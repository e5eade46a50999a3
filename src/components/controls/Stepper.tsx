import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_VALUE_WIDTH = 36;
const BUTTON_APPEARANCE = { background: 'surfaceControl', diameter: 36, iconSize: 18 } as const;

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Replaces the value's text, for example with an input. */
  children?: ReactNode;
}

export function Stepper({ label, value, min, max, onChange, children }: StepperProps): ReactNode {
  const { fontScale } = useLayout();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      {children ?? (
        <Text variant="value" align="center" style={{ minWidth: MIN_VALUE_WIDTH * fontScale }}>
          {value}
        </Text>
      )}
      <IconButton
        {...BUTTON_APPEARANCE}
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
