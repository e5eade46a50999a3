import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useLayout } from '../../../theme';
import { SELECTED_BASE_ROW_HEIGHT } from './BaseRow';
import { BIT_GRID_HEIGHT } from './BitGrid';
import { EXPRESSION_LINE_HEIGHT } from './ExpressionLine';
import { KEYPAD_ROW_COUNT } from './ProgrammerKeypad';

const MAX_KEY_HEIGHT = 76;
const KEY_GAP = 6;
const COMPACT_KEY_GAP = 5;

interface ProgrammerLayout {
  /** False on a small screen, which shows the selected base and a switch. */
  hasAllBases: boolean;
  hasBitGrid: boolean;
  keyHeight: number;
  keyGap: number;
  panelPadding: number;
}

/** The keypad never scrolls, so the display shows only what fits beside keys of the minimum size. */
export function useProgrammerLayout(): ProgrammerLayout {
  const { height, isCompact, isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const keyGap = isCompact ? COMPACT_KEY_GAP : KEY_GAP;
  const panelPadding = isCompact ? spacing.sm : spacing.md;
  const hasAllBases = isLandscape || !isCompact;

  const availableHeight = height - insets.top - Math.max(insets.bottom, spacing.md);
  const basesHeight = SELECTED_BASE_ROW_HEIGHT + (hasAllBases ? 3 : 1) * sizes.touchTarget;
  const displayHeight = sizes.touchTarget + EXPRESSION_LINE_HEIGHT + basesHeight + spacing.xs;
  const footerHeight = spacing.sm + (isCompact ? sizes.touchTarget : sizes.row);
  const panelChromeHeight = panelPadding + (KEYPAD_ROW_COUNT - 1) * keyGap + footerHeight;
  const minPanelHeight = panelChromeHeight + KEYPAD_ROW_COUNT * sizes.touchTarget;

  const spareHeight = availableHeight - displayHeight - (isLandscape ? 0 : minPanelHeight);
  const hasBitGrid = spareHeight >= BIT_GRID_HEIGHT;
  const stackedHeight = isLandscape ? 0 : displayHeight + (hasBitGrid ? BIT_GRID_HEIGHT : 0);
  const fittingKeyHeight = (availableHeight - stackedHeight - panelChromeHeight) / KEYPAD_ROW_COUNT;
  const keyHeight = Math.floor(
    Math.max(sizes.touchTarget, Math.min(fittingKeyHeight, MAX_KEY_HEIGHT)),
  );
  return { hasAllBases, hasBitGrid, keyHeight, keyGap, panelPadding };
}
