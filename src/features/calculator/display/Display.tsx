import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { useFontScale } from '../../../components/numbers/useFontScale';
import { formatEquationResult } from '../../../components/numbers/valueText';
import { deserializeValue, type EvaluationResult } from '../../../engine';
import { useEditor, useEditorStore } from '../../../state/editor/EditorProvider';
import type { EditorState } from '../../../state/editor/editorStore';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useHaptics } from '../../../state/useHaptics';
import { MAX_DISPLAY_SCALE, sizes, spacing, useLayout } from '../../../theme';
import { CalculationView } from './CalculationView';
import { getDisplayMetrics } from './displayMetrics';
import { DraftView } from './DraftView';
import { EditMenu } from './EditMenu';
import { RecentCalculations } from './RecentCalculations';

/** Used for the one frame before the display is measured. */
const ESTIMATED_HEIGHT = 180;
const ANS_CAPTION_HEIGHT = 26;

interface DisplayProps {
  liveEvaluation: EvaluationResult | null;
  onOpenResult: () => void;
}

/** Returns the value that Ans has in the displayed expression, or null when it is not used. */
function selectUsedAns({ draft, calculation, ans }: EditorState): string | null {
  if (!draft.tokens.some((token) => token.kind === 'ans')) return null;
  return (calculation ? calculation.context.ans : ans) ?? '0';
}

export function Display({ liveEvaluation, onOpenResult }: DisplayProps): ReactNode {
  const { width: windowWidth, isTablet } = useLayout();
  const { state } = useEditorStore();
  const calculation = useEditor((editorState) => editorState.calculation);
  const isEmpty = useEditor((editorState) => editorState.draft.tokens.length === 0);
  const usedAns = useEditor(selectUsedAns);
  const options = useFormatOptions();
  const playHaptic = useHaptics();
  const [{ width, height }, setSize] = useState({
    width: windowWidth - 2 * spacing.xxl,
    height: ESTIMATED_HEIGHT,
  });
  const [contentHeight, setContentHeight] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const metrics = getDisplayMetrics(height, useFontScale('expression'), isTablet);

  const closeMenu = useCallback(() => setIsMenuOpen(false), []);
  useEffect(() => state.subscribe(closeMenu), [state, closeMenu]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // An inactive tab can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  const openMenu = useCallback(() => {
    playHaptic('lightImpact');
    setIsMenuOpen(true);
  }, [playHaptic]);

  const viewProps = { width, metrics, onOpenResult, onOpenMenu: openMenu };
  return (
    <View onLayout={handleLayout} style={styles.display}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={closeMenu}
        onLongPress={openMenu}
        style={styles.spacer}
      >
        {isTablet && <RecentCalculations maxHeight={height - contentHeight - ANS_CAPTION_HEIGHT} />}
        {usedAns !== null && height - contentHeight >= ANS_CAPTION_HEIGHT && (
          <Text
            variant="label"
            weight={400}
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
            style={styles.ansCaption}
          >
            Ans {formatEquationResult(deserializeValue(usedAns), options)}
          </Text>
        )}
      </Pressable>
      <View onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
        {calculation ? (
          <CalculationView {...viewProps} calculation={calculation} />
        ) : (
          <DraftView {...viewProps} height={height} liveEvaluation={liveEvaluation} />
        )}
      </View>
      {isMenuOpen && (
        <EditMenu
          canCopy={!isEmpty}
          bottom={Math.min(contentHeight + spacing.xs, height - sizes.touchTarget)}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, justifyContent: 'flex-end' },
  ansCaption: { marginBottom: spacing.xs },
  spacer: { flex: 1, justifyContent: 'flex-end' },
});
