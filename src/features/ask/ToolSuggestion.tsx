import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/controls';
import { ListGroup, ListRow, SectionHeader } from '../../components/structure';
import { TOOL_ICONS } from '../../components/tools/toolIcons';
import { useOpenTool } from '../../state/tool-inputs/useOpenTool';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { getToolTitle, type ToolId } from '../../tool-catalog';

const TOOL_SUMMARIES: Record<ToolId, string> = {
  'unit-converter': 'Length, weight, volume and more',
  percentages: 'Parts, wholes and changes',
  'tip-split': 'Tip, total and each person’s share',
  'discount-tax-margin': 'Sale prices, tax and markups',
  loan: 'Monthly payment and schedule',
  savings: 'Compound interest and goals',
  statistics: 'Mean, median and spread',
  'equation-solver': 'One equation or several',
  graph: 'Curves, roots and intersections',
  programmer: 'Hex, binary and bitwise',
  dates: 'Days between, before and after',
  fractions: 'Add, simplify and convert',
  primes: 'Factors and divisors',
  'best-buy': 'Compare prices per unit',
  'memory-variables': 'Keep values to reuse',
};

export function ToolSuggestion({ title, toolId }: { title: string; toolId: ToolId }): ReactNode {
  const styles = useStyles();
  const openTool = useOpenTool();
  return (
    <View>
      <SectionHeader title={title} />
      <ListGroup>
        <ListRow
          leading={
            <View style={styles.iconTile}>
              <Icon icon={TOOL_ICONS[toolId]} color="accent" />
            </View>
          }
          title={getToolTitle(toolId)}
          titleWeight={600}
          subtitle={TOOL_SUMMARIES[toolId]}
          hasChevron
          onPress={() => openTool(toolId)}
        />
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm + 2,
    borderRadius: radius.md,
    backgroundColor: colors.accentSubtle,
  },
}));
