import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASIC_ROW_COUNT, getGridHeight, type KeypadProps } from '../calculatorLayout';
import { BasicKeys } from './BasicKeys';
import { MemoryKeys } from './MemoryKeys';
import { ScientificKeys } from './ScientificKeys';

/** Every key at once, for landscape and tablets. */
export function WideKeypad({ layout, onOpenFunctionList }: KeypadProps): ReactNode {
  const { keyHeight, keyGap, hasCompactKeys } = layout;
  const height = getGridHeight(BASIC_ROW_COUNT, keyHeight, keyGap);
  return (
    <View style={[styles.keypad, { height, gap: keyGap }]}>
      <View style={styles.scientific}>
        <ScientificKeys
          rowCount={BASIC_ROW_COUNT}
          gap={keyGap}
          isCompact={hasCompactKeys}
          onOpenFunctionList={onOpenFunctionList}
        />
      </View>
      <MemoryKeys style={[styles.memory, { gap: keyGap }]} />
      <View style={styles.basic}>
        <BasicKeys gap={keyGap} isCompact={hasCompactKeys} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row' },
  scientific: { flex: 6.6 },
  memory: { flex: 1 },
  basic: { flex: 5.2 },
});
