import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, SegmentedControl } from '../../../components/controls';
import {
  InputPanel,
  NavigationBar,
  useBackHandler,
  useCopyText,
} from '../../../components/structure';
import type { NumberBase } from '../../../math/bitwise/int64';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { getToolTitle } from '../../../tool-catalog';
import { ActiveFieldProvider } from '../fields/activeField';
import { useTool } from '../form/useTool';
import { ResetButton } from '../layout/ResetButton';
import { useResultAnnouncement } from '../layout/ResultHeader';
import { ToolFooter } from '../layout/ToolFooter';
import { useToolSave } from '../layout/useToolSave';
import { BaseRow } from './BaseRow';
import { BitEditor } from './BitEditor';
import { BitGrid } from './BitGrid';
import { evaluateProgrammer } from './evaluateProgrammer';
import { ExpressionLine } from './ExpressionLine';
import { ProgrammerKeypad } from './ProgrammerKeypad';
import { BASE_LABELS, BASES } from './programmerText';
import { useProgrammer } from './useProgrammer';
import { useProgrammerLayout } from './useProgrammerLayout';

const BASE_OPTIONS = BASES.map((base) => ({ value: base, label: BASE_LABELS[base] }));

export function ProgrammerScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const { hasAllBases, hasBitGrid, keyHeight, keyGap, panelPadding } = useProgrammerLayout();
  const { evaluation } = useTool('programmer', evaluateProgrammer);
  const { base, tokens, isFinal, actions } = useProgrammer();
  const save = useToolSave('programmer', evaluation);
  const copyText = useCopyText();
  const [isEditingBits, setIsEditingBits] = useState(false);
  const showBits = useCallback(() => setIsEditingBits(true), []);
  const hideBits = useCallback(() => setIsEditingBits(false), []);
  useBackHandler(isEditingBits, hideBits);
  useResultAnnouncement(evaluation);

  const { result } = evaluation;
  const value = result?.value ?? null;

  function pressBase(pressedBase: NumberBase): void {
    if (pressedBase !== base) actions.changeBase(pressedBase);
    else if (result) copyText(result.text);
  }

  const isDisplayFlexible = isLandscape || !isEditingBits;
  return (
    <View style={[styles.screen, isLandscape && styles.columns]}>
      <View
        style={[
          { paddingTop: insets.top, paddingLeft: insets.left },
          isDisplayFlexible && styles.fill,
        ]}
      >
        <NavigationBar
          title={getToolTitle('programmer')}
          titleAlign={isLandscape ? 'left' : 'center'}
          action={<ResetButton toolId="programmer" />}
        />
        <View style={[styles.paste, { top: insets.top }]}>
          <IconButton
            icon={ClipboardPaste}
            iconSize={21}
            label="Paste"
            color="textSecondary"
            onPress={actions.pasteExpression}
          />
        </View>
        <View style={[styles.column, styles.display, isDisplayFlexible && styles.fill]}>
          <ExpressionLine tokens={tokens} base={base} errorMessage={evaluation.prompt} />
          {(hasAllBases ? BASES : [base]).map((rowBase) => (
            <BaseRow
              key={rowBase}
              base={rowBase}
              value={value}
              isSelected={rowBase === base}
              isFinal={isFinal || save.status === 'saved'}
              onPress={() => pressBase(rowBase)}
            />
          ))}
          {!hasAllBases && (
            <SegmentedControl
              label="Base"
              options={BASE_OPTIONS}
              value={base}
              onChange={actions.changeBase}
              isAlwaysSegmented
            />
          )}
          {hasBitGrid && isDisplayFlexible && <BitGrid value={value ?? 0n} onPress={showBits} />}
        </View>
      </View>
      <InputPanel
        edge={isLandscape ? 'left' : 'top'}
        style={[
          (isLandscape || isEditingBits) && styles.fill,
          isLandscape && { paddingTop: insets.top, paddingRight: insets.right },
          styles.panel,
        ]}
      >
        {isEditingBits ? (
          <View style={styles.bitEditor}>
            <BitEditor value={value ?? 0n} onFlip={actions.flipBit} onClose={hideBits} />
          </View>
        ) : (
          <ActiveFieldProvider>
            <View style={[styles.column, { paddingTop: panelPadding }]}>
              <ProgrammerKeypad
                base={base}
                actions={actions}
                keyHeight={keyHeight}
                gap={keyGap}
                onShowBits={showBits}
              />
            </View>
            <ToolFooter save={save} />
          </ActiveFieldProvider>
        )}
      </InputPanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  paste: { position: 'absolute', right: sizes.touchTarget + spacing.xs },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  display: { justifyContent: 'center', paddingBottom: spacing.xs },
  panel: { justifyContent: 'center' },
  bitEditor: { flex: 1, paddingHorizontal: spacing.sm },
}));
