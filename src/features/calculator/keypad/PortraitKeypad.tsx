import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { InputPanel, useBackHandler } from '../../../components/structure';
import { sizes, spacing, useLayout } from '../../../theme';
import {
  BASIC_ROW_COUNT,
  type KeypadProps,
  COMPACT_KEY_GAP,
  COMPACT_KEY_HEIGHT,
  getGridHeight,
  STACKED_SCIENTIFIC_ROW_COUNT,
} from '../calculatorLayout';
import { BasicKeys } from './BasicKeys';
import { MemoryKeys } from './MemoryKeys';
import { PanelHandle } from './PanelHandle';
import { ScientificKeys } from './ScientificKeys';
import { useScientificPanel } from './useScientificPanel';

const SCIENTIFIC_HEIGHT = getGridHeight(
  STACKED_SCIENTIFIC_ROW_COUNT,
  COMPACT_KEY_HEIGHT,
  COMPACT_KEY_GAP,
);
const COMPACT_BASIC_HEIGHT = getGridHeight(BASIC_ROW_COUNT, COMPACT_KEY_HEIGHT, COMPACT_KEY_GAP);
/** On a small phone the handle's touch target reaches this far above the panel, into the display. */
const HANDLE_OVERLAP = 12;

interface KeysProps extends KeypadProps {
  isOpen: boolean;
  progress: SharedValue<number>;
}

/** The keypad of an upright phone, with a scientific panel that swipes up. */
export function PortraitKeypad(props: KeypadProps): ReactNode {
  const { isCompact } = useLayout();
  const { isOpen, setIsOpen, progress, dragGesture } = useScientificPanel();
  const closePanel = useCallback(() => setIsOpen(false), [setIsOpen]);
  useBackHandler(isOpen, closePanel);

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={isCompact && styles.overlappingKeypad}>
        <InputPanel style={isCompact ? styles.compactPanel : styles.panel}>
          {props.layout.keypad === 'stacked' ? (
            <StackedKeys {...props} isOpen={isOpen} progress={progress} />
          ) : (
            <ReplacingKeys {...props} isOpen={isOpen} progress={progress} onKeyUsed={closePanel} />
          )}
        </InputPanel>
        <PanelHandle
          isOpen={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.handle, isCompact && styles.compactHandle]}
        />
      </View>
    </GestureDetector>
  );
}

/** Three scientific rows unfold above the digits, which shrink to make room. */
function StackedKeys({ layout, isOpen, progress, onOpenFunctionList }: KeysProps): ReactNode {
  const basicHeight = getGridHeight(BASIC_ROW_COUNT, layout.keyHeight, layout.keyGap);
  const scientificStyle = useAnimatedStyle(() => ({
    height: SCIENTIFIC_HEIGHT * progress.get(),
    opacity: progress.get(),
  }));
  const basicStyle = useAnimatedStyle(() => ({
    height: interpolate(progress.get(), [0, 1], [basicHeight, COMPACT_BASIC_HEIGHT]),
  }));

  return (
    <>
      <Animated.View aria-hidden={!isOpen} style={[styles.clipped, scientificStyle]}>
        <View style={styles.stackedScientific}>
          <ScientificKeys
            rowCount={STACKED_SCIENTIFIC_ROW_COUNT}
            gap={COMPACT_KEY_GAP}
            isCompact
            onOpenFunctionList={onOpenFunctionList}
          />
        </View>
      </Animated.View>
      <MemoryKeys style={styles.memoryRow} />
      <Animated.View style={basicStyle}>
        <BasicKeys gap={isOpen ? COMPACT_KEY_GAP : layout.keyGap} isCompact={isOpen} />
      </Animated.View>
    </>
  );
}

/** All five scientific rows slide up in place of the digits, until one of their keys is pressed. */
function ReplacingKeys(props: KeysProps & { onKeyUsed: () => void }): ReactNode {
  const { layout, isOpen, progress, onKeyUsed, onOpenFunctionList } = props;
  const { keyHeight, keyGap, hasCompactKeys } = layout;
  const height = getGridHeight(BASIC_ROW_COUNT, keyHeight, keyGap);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -(height + keyGap) * progress.get() }],
  }));

  return (
    <>
      <MemoryKeys style={styles.memoryRow} />
      <View style={[styles.clipped, { height }]}>
        <Animated.View style={[{ gap: keyGap }, slideStyle]}>
          <View aria-hidden={isOpen} style={{ height }}>
            <BasicKeys gap={keyGap} isCompact={hasCompactKeys} />
          </View>
          <View aria-hidden={!isOpen} style={{ height }}>
            <ScientificKeys
              rowCount={BASIC_ROW_COUNT}
              gap={keyGap}
              isCompact={hasCompactKeys}
              onKeyUsed={onKeyUsed}
              onOpenFunctionList={onOpenFunctionList}
            />
          </View>
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlappingKeypad: { marginTop: -HANDLE_OVERLAP, paddingTop: HANDLE_OVERLAP },
  handle: { position: 'absolute', top: 0, left: 0, right: 0 },
  compactHandle: { paddingTop: HANDLE_OVERLAP },
  panel: {
    paddingTop: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  compactPanel: {
    paddingTop: sizes.touchTarget - HANDLE_OVERLAP,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  clipped: { overflow: 'hidden' },
  stackedScientific: { height: SCIENTIFIC_HEIGHT },
  memoryRow: { height: sizes.touchTarget, flexDirection: 'row' },
});
