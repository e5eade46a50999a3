import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../../components/controls';
import { SectionHeader } from '../../../components/structure';
import { useOpenTool } from '../../../state/tool-inputs/useOpenTool';
import { createThemedStyles, spacing, useLayout } from '../../../theme';
import type { ToolId } from '../../../tool-catalog';
import { ToolTile } from './ToolTile';

const SECTIONS: readonly { title: string; toolIds: readonly ToolId[] }[] = [
  { title: 'Everyday', toolIds: ['unit-converter', 'dates', 'memory-variables'] },
  {
    title: 'Money',
    toolIds: ['tip-split', 'percentages', 'discount-tax-margin', 'loan', 'savings', 'best-buy'],
  },
  {
    title: 'Math',
    toolIds: ['graph', 'equation-solver', 'statistics', 'fractions', 'primes', 'programmer'],
  },
];

const MAX_GRID_WIDTH = 760;
const TILE_MARGIN = spacing.sm / 2;

function useColumnCount(): number {
  const { isLandscape, isLargeText, isTablet } = useLayout();
  if (isTablet) return 3;
  if (isLandscape) return isLargeText ? 3 : 6;
  return isLargeText ? 2 : 3;
}

export function ToolsScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, screenMargin } = useLayout();
  // Rounded down, or the cells of a row add up to more than 100% in Yoga's float32 and wrap.
  const cellWidth = `${Math.floor(10_000 / useColumnCount()) / 100}%` as const;
  const openTool = useOpenTool();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingRight: insets.right }]}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: screenMargin, paddingBottom: isLandscape ? insets.bottom : 0 },
        ]}
      >
        <Text role="heading" variant="titleLarge" style={styles.title}>
          Tools
        </Text>
        {SECTIONS.map(({ title, toolIds }) => (
          <View key={title} style={styles.section}>
            <SectionHeader title={title} />
            <View style={styles.grid}>
              {toolIds.map((toolId) => (
                <View key={toolId} style={[styles.cell, { width: cellWidth }]}>
                  <ToolTile toolId={toolId} onPress={() => openTool(toolId)} />
                </View>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceBase },
  content: { width: '100%', maxWidth: MAX_GRID_WIDTH, alignSelf: 'center', paddingTop: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  section: { paddingBottom: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
}));
