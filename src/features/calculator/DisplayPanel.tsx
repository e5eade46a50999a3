import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/controls';
import { StepsSheet } from '../../components/steps/StepsSheet';
import { useEditor } from '../../state/editor/EditorProvider';
import { createThemedStyles, MAX_DISPLAY_SCALE, radius, sizes, spacing } from '../../theme';
import { SheetButtons, StatusBadges, UndoButtons } from './CalculatorControls';
import type { CalculatorLayout } from './calculatorLayout';
import { Display } from './display/Display';
import { ResultSheet } from './sheets/ResultSheet';
import { VariablesSheet } from './sheets/VariablesSheet';
import { useCalculatorSheets } from './useCalculatorSheets';
import { useLiveEvaluation } from './useLiveEvaluation';

interface DisplayPanelProps {
  controls: CalculatorLayout['controls'];
  modeSwitch: ReactNode;
}

/** Everything above the keypad: the display, the controls around it, and their sheets. */
export function DisplayPanel({ controls, modeSwitch }: DisplayPanelProps): ReactNode {
  const styles = useStyles();
  const liveEvaluation = useLiveEvaluation();
  const finalSteps = useEditor((state) => state.calculation?.steps);
  const sheets = useCalculatorSheets();
  const { openSheetName, calculation, closeSheet } = sheets;
  const steps = finalSteps ?? (liveEvaluation?.ok ? liveEvaluation.steps : []);

  const title = modeSwitch ?? (
    <Text
      role="heading"
      variant="headline"
      maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
      style={styles.title}
    >
      Calculator
    </Text>
  );
  const display = <Display liveEvaluation={liveEvaluation} onOpenResult={sheets.openResult} />;
  const sheetButtons = (
    <SheetButtons
      hasLabels={controls === 'toolbar'}
      hasSteps={steps.length > 0}
      onOpenVariables={sheets.openVariables}
      onOpenSteps={sheets.openSteps}
    />
  );

  return (
    <View style={styles.fill}>
      {controls === 'side' && (
        <View style={styles.card}>
          <View style={styles.sideControls}>
            <View style={[styles.row, styles.sideHeader]}>
              {title}
              <StatusBadges />
            </View>
            <View style={styles.row}>
              <UndoButtons />
              {sheetButtons}
            </View>
          </View>
          {display}
        </View>
      )}
      {controls === 'header' && (
        <>
          <View style={[styles.row, styles.compactHeader]}>
            <View style={styles.leading}>{title}</View>
            {sheetButtons}
            <UndoButtons />
          </View>
          <View style={styles.compactBadges}>
            <StatusBadges />
          </View>
          <View style={styles.compactDisplay}>{display}</View>
        </>
      )}
      {controls === 'toolbar' && (
        <>
          <View style={[styles.row, styles.header]}>
            <View style={styles.leading}>{title}</View>
            <UndoButtons />
          </View>
          <View style={styles.display}>{display}</View>
          <View style={[styles.row, styles.toolbar]}>
            <View style={styles.leading}>
              <StatusBadges />
            </View>
            {sheetButtons}
          </View>
        </>
      )}
      <VariablesSheet isOpen={openSheetName === 'variables'} onClose={closeSheet} />
      {calculation && (
        <>
          <StepsSheet {...calculation} isOpen={openSheetName === 'steps'} onClose={closeSheet} />
          <ResultSheet
            value={calculation.value}
            isOpen={openSheetName === 'result'}
            onClose={closeSheet}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, alignItems: 'flex-start' },
  title: { paddingLeft: spacing.xs },

  header: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  display: { flex: 1, paddingHorizontal: spacing.xxl },
  toolbar: { paddingLeft: spacing.xl, paddingRight: spacing.md, marginBottom: 2 },

  compactHeader: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  // The badges' touch target overlaps its neighbors, since the display has no height to spare.
  compactBadges: {
    alignSelf: 'flex-start',
    paddingLeft: spacing.lg,
    marginTop: -6,
    marginBottom: -10,
    zIndex: 1,
  },
  compactDisplay: { flex: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },

  card: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.surfaceDisplay,
  },
  sideControls: { justifyContent: 'space-between' },
  sideHeader: { gap: spacing.md, marginTop: spacing.xs },
}));
