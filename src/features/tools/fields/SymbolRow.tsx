import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { PressedOverlay, Text } from '../../../components/controls';
import { useHaptics } from '../../../state/useHaptics';
import { createThemedStyles, radius, sizes } from '../../../theme';

const SYMBOL_NAMES: Readonly<Partial<Record<string, string>>> = {
  '±': 'Change sign',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '^': 'Power',
  '%': 'Percent',
  '=': 'Equals',
  '(': 'Open parenthesis',
  ')': 'Close parenthesis',
  '√': 'Square root',
  π: 'Pi',
};

interface SymbolRowProps {
  symbols: readonly string[];
  onPress: (symbol: string) => void;
}

/** Keys that the system keyboard lacks. They share the width, and scroll when it is too narrow. */
export function SymbolRow({ symbols, onPress }: SymbolRowProps): ReactNode {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {symbols.map((symbol) => (
        <Pressable
          key={symbol}
          role="button"
          aria-label={SYMBOL_NAMES[symbol] ?? symbol}
          onPress={() => {
            playHaptic('selection');
            onPress(symbol);
          }}
          style={styles.key}
        >
          {({ pressed }) => (
            <>
              {pressed && <PressedOverlay borderRadius={radius.md} />}
              <Text variant="keyLabel" size={18} weight={500}>
                {symbol}
              </Text>
            </>
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 1, gap: 5 },
  key: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.keyFunction,
  },
}));
