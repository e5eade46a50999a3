import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  radius,
  shadows,
  sizes,
  spacing,
  useLayout,
} from '../../theme';
import { type Option, OptionPicker } from './OptionPicker';
import { PressedOverlay } from './PressedOverlay';
import { Text } from './Text';

const TRACK_HEIGHT = 38;
const TRACK_PADDING = 3;
const TRACK_INSET = (sizes.touchTarget - TRACK_HEIGHT) / 2;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group, and the picker's title with large text. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the segments with large text, for short labels in a header. */
  isAlwaysSegmented?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  isAlwaysSegmented = false,
  ...props
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { isLargeText, screenMargin } = useLayout();
  if (isLargeText && !isAlwaysSegmented) return <OptionPicker {...props} />;

  const { label, options, value, onChange, style } = props;
  const paddingHorizontal = options.length > 2 ? spacing.sm : screenMargin;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.segment, { paddingHorizontal }, isSelected && styles.selected]}>
                {pressed && <PressedOverlay borderRadius={radius.full} />}
                <Text
                  variant="label"
                  weight={isSelected ? 600 : 500}
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
                  numberOfLines={1}
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceControl,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: TRACK_INSET + TRACK_PADDING,
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: shadows.segment },
}));
