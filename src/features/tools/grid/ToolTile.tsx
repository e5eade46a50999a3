import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { PressedOverlay, Text } from '../../../components/controls';
import { createThemedStyles, radius, spacing, useLayout } from '../../../theme';
import { getToolTitle, type ToolId } from '../../../tool-catalog';
import { ToolIllustration } from './ToolIllustration';

const TABLET_SCALE = 1.3;
const WIDTH_PER_FONT_POINT = 27;
/** The largest font scale at which "Percentages" fits a tile of the two-column grid. */
const MAX_TITLE_SCALE = 1.7;

interface ToolTileProps {
  toolId: ToolId;
  onPress: () => void;
}

export function ToolTile({ toolId, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  const { isCompact, isTablet, width } = useLayout();
  const title = getToolTitle(toolId);
  // The longest word of a title must fit a tile that is a third of the screen wide.
  const phoneFontSize = isCompact ? 12 : Math.min(14, Math.floor(width / WIDTH_PER_FONT_POINT));
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compactTile, isTablet && styles.tabletTile]}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedOverlay borderRadius={radius.xl} />}
          <ToolIllustration toolId={toolId} scale={isTablet ? TABLET_SCALE : 1} />
          <Text
            variant="label"
            size={isTablet ? 16 : phoneFontSize}
            weight={600}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={!isTablet && styles.title}
          >
            {title}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 104,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm - 1,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  compactTile: {
    minHeight: 96,
    paddingLeft: spacing.sm + 2,
    paddingRight: 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.lg,
  },
  tabletTile: { minHeight: 132, paddingLeft: spacing.lg, paddingVertical: spacing.lg },
  title: { lineHeight: 17 },
}));
