import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { createContext, type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../../components/controls';
import { InputPanel } from '../../components/structure';
import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  MaxFontScaleContext,
  sizes,
  spacing,
  useLayout,
} from '../../theme';

/** Heights of the display above the panel in portrait, as fractions of the window's height. */
const MIN_DISPLAY_FRACTION = 0.23;
const MAX_DISPLAY_FRACTION = 0.4;

export const ModeSwitchContext = createContext<ReactNode>(null);

interface AskLayoutProps {
  /** The question or the answer. */
  display: ReactNode;
  /** Makes the display no taller than its content, so the panel takes the remaining height. */
  isDisplayTight?: boolean;
  /** The panel's scrolling content. */
  children: ReactNode;
  /** Buttons that stay at the bottom of the panel, or scroll with it with large text. */
  buttons?: ReactNode;
}

/** The display above the panel in portrait, and left of it in landscape. */
export function AskLayout({
  display,
  isDisplayTight = false,
  children,
  buttons,
}: AskLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isCompact, isLargeText, screenMargin } = useLayout();
  const portraitDisplaySize = {
    flexGrow: 0,
    minHeight: isCompact || isDisplayTight ? 0 : height * MIN_DISPLAY_FRACTION,
    maxHeight: height * MAX_DISPLAY_FRACTION,
  };
  const displayPadding = {
    paddingHorizontal: isCompact ? spacing.lg : spacing.xxl,
    paddingVertical: isCompact ? spacing.sm : spacing.lg,
  };
  const landscapePanelInsets = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <View
        style={[
          { paddingTop: insets.top + spacing.xs },
          isLandscape && [styles.fill, { paddingBottom: insets.bottom }],
        ]}
      >
        <Header />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={!isLandscape && portraitDisplaySize}
          contentContainerStyle={[styles.column, styles.displayContent, displayPadding]}
        >
          <MaxFontScaleContext value={MAX_DISPLAY_SCALE}>{display}</MaxFontScaleContext>
        </ScrollView>
      </View>
      <InputPanel
        edge={isLandscape ? 'left' : 'top'}
        style={[styles.fill, isLandscape && landscapePanelInsets]}
      >
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            { padding: screenMargin, gap: isCompact ? spacing.sm : spacing.md },
          ]}
        >
          {children}
          {isLargeText && buttons}
        </KeyboardAwareScrollView>
        {buttons && !isLargeText && (
          <View style={[styles.column, styles.buttons, { paddingHorizontal: screenMargin }]}>
            {buttons}
          </View>
        )}
      </InputPanel>
    </View>
  );
}

function Header(): ReactNode {
  const styles = useStyles();
  const { screenMargin } = useLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: screenMargin }]}>
      {use(ModeSwitchContext)}
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <Text
          variant="caption"
          weight={500}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
          style={styles.privacyText}
        >
          Stays on this phone
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  landscapeScreen: { flexDirection: 'row' },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  displayContent: { flexGrow: 1 },
  buttons: { paddingVertical: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  privacyNote: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingRight: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
}));
