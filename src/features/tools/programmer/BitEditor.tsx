import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { memo, type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, PressedOverlay, Text } from '../../../components/controls';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { isBitSet } from '../../../math/bitwise/int64';
import { createThemedStyles, MAX_DISPLAY_SCALE, radius, sizes, spacing } from '../../../theme';
import { listBitRows, startsNibble } from './bitRows';

const CELL_GAP = 2;
const NIBBLE_GAP = 4;
const MAX_COLUMN_COUNT = 8;
const MIN_WIDTH_FOR_ALL_COLUMNS =
  MAX_COLUMN_COUNT * sizes.touchTarget + (MAX_COLUMN_COUNT - 1) * CELL_GAP + NIBBLE_GAP;

interface BitButtonProps {
  bitIndex: number;
  isSet: boolean;
  hasGap: boolean;
  onFlip: (bitIndex: number) => void;
}

const BitButton = memo(function BitButton({
  bitIndex,
  isSet,
  hasGap,
  onFlip,
}: BitButtonProps): ReactNode {
  const styles = useStyles();
  const textProps = {
    color: isSet ? 'onAccent' : 'textSecondary',
    maxFontSizeMultiplier: MAX_DISPLAY_SCALE,
  } as const;
  return (
    <Pressable
      role="checkbox"
      aria-label={`Bit ${bitIndex}`}
      aria-checked={isSet}
      onPress={() => onFlip(bitIndex)}
      style={[styles.bit, isSet && styles.setBit, hasGap && styles.nibbleStart]}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedOverlay borderRadius={radius.sm} />}
          <Text {...textProps} variant="monospace" size={18} weight={isSet ? 600 : 400}>
            {isSet ? '1' : '0'}
          </Text>
          <Text {...textProps} variant="captionSmall" weight={400}>
            {bitIndex}
          </Text>
        </>
      )}
    </Pressable>
  );
});

interface BitEditorProps {
  value: bigint;
  onFlip: (bitIndex: number) => void;
  onClose: () => void;
}

/** All 64 bits as full-size targets. When they scroll, the low bits are shown first. */
export function BitEditor({ value, onFlip, onClose }: BitEditorProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [width, handleLayout] = useContainerWidth();
  const columnCount = width >= MIN_WIDTH_FOR_ALL_COLUMNS ? MAX_COLUMN_COUNT : MAX_COLUMN_COUNT / 2;

  return (
    <View onLayout={handleLayout} style={styles.editor}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
          style={styles.title}
        >
          Tap a bit to flip it
        </Text>
        <Button label="Keypad" icon={KeyboardIcon} variant="secondary" isSmall onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={[
          styles.rows,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {listBitRows(columnCount).map((bitIndexes) => (
          <View key={bitIndexes[0]} style={styles.row}>
            {bitIndexes.map((bitIndex, columnIndex) => (
              <BitButton
                key={bitIndex}
                bitIndex={bitIndex}
                isSet={isBitSet(value, bitIndex)}
                hasGap={startsNibble(columnIndex)}
                onFlip={onFlip}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editor: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.sm },
  rows: { flexGrow: 1, gap: spacing.xs },
  row: { flexGrow: 1, minHeight: sizes.touchTarget, flexDirection: 'row', gap: CELL_GAP },
  bit: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.keyDigit,
  },
  setBit: { backgroundColor: colors.accent },
  nibbleStart: { marginLeft: NIBBLE_GAP },
}));
