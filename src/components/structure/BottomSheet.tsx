import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '../../state/useHaptics';
import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  MAX_TEXT_SCALE,
  MaxFontScaleContext,
  motion,
  radius,
  sizes,
  spacing,
  useLayout,
} from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';
import { ModalLayer } from './ModalLayer';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useModalTransition } from './useModalTransition';

const DISMISS_DISTANCE = 96;
/** Points per second. */
const DISMISS_VELOCITY = 800;
const DRAG_ACTIVATION_DISTANCE = 6;

interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** A fixed height as a fraction of the window's. By default the sheet fits its content. */
  heightFraction?: number;
}

/**
 * A modal sheet that stays above the keyboard. iOS presents one sibling modal at a time, so a
 * sheet or dialog that opens from this one must be among its children.
 */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isMounted, progress } = useModalTransition(props.isOpen);
  if (!isMounted) return null;
  return (
    <ModalLayer label={props.title} progress={progress} onClose={props.onClose}>
      <SheetSurface {...props} progress={progress} />
    </ModalLayer>
  );
}

function SheetSurface({
  title,
  onClose,
  children,
  header,
  footer,
  heightFraction,
  progress,
}: BottomSheetProps & { progress: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const { height: windowHeight, screenMargin, isCompact, isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const keyboardHeight = useKeyboardHeight();
  const dragOffset = useSharedValue(0);
  const playHaptic = useHaptics();
  useEffect(() => playHaptic('lightImpact'), [playHaptic]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withSpring(0, motion.panelSpring));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const surfaceStyle = useAnimatedStyle(() => {
    const hiddenOffset = isMotionReduced ? 0 : (1 - progress.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: hiddenOffset + dragOffset.get() }],
    };
  });
  // keyboardOffset is negative while the keyboard is open.
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(insets.bottom, -keyboardOffset.get()),
  }));

  // On a phone in landscape, the keyboard leaves too little height for both a title and a field.
  const isTitleHidden = isCompact && isLandscape && keyboardHeight > 0;
  // On a small screen, a large title and footer would fill the height above the keyboard.
  const maxFixedScale = isCompact && keyboardHeight > 0 ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE;
  const margins = { paddingHorizontal: screenMargin };
  const height = heightFraction === undefined ? undefined : heightFraction * windowHeight;
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.sheet, surfaceStyle]}>
        <View style={[styles.body, isTitleHidden && styles.untitledBody, { height }]}>
          {!isTitleHidden && (
            <GestureDetector gesture={dragGesture}>
              <View style={[styles.titleBar, isCompact && styles.compactTitleBar, margins]}>
                <View style={styles.handle} />
                <Text
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={maxFixedScale}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label="Close"
                  color="textSecondary"
                  background="surfaceControl"
                  diameter={32}
                  iconSize={18}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </View>
            </GestureDetector>
          )}
          {header && <View style={[styles.fixedSection, margins]}>{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, margins]}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.fixedSection, margins]}>
              <MaxFontScaleContext value={maxFixedScale}>{footer}</MaxFontScaleContext>
            </View>
          )}
        </View>
        <Animated.View style={bottomSpacerStyle} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.surfaceBase,
  },
  body: { flexShrink: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg + 2,
    paddingBottom: spacing.sm,
  },
  compactTitleBar: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  handle: {
    position: 'absolute',
    top: 7,
    left: '50%',
    width: 36,
    height: 5,
    marginLeft: -18,
    borderRadius: radius.full,
    backgroundColor: colors.textDisabled,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  closeButton: { marginRight: -6 },
  fixedSection: { paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  untitledBody: { paddingTop: spacing.sm },
}));
