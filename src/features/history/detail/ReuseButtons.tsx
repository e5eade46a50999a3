import { router } from 'expo-router';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../../components/controls';
import { dismissToast, showToast } from '../../../components/structure';
import type { HistoryEntry } from '../../../db/history/historyEntry';
import type { EvaluationContext } from '../../../engine';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useSettings, useUpdateSetting } from '../../../state/settings/useSettings';
import { useVariableValues } from '../../../state/variables/useVariables';
import { spacing } from '../../../theme';
import { getEntryValue } from '../entryDisplay';
import { ANGLE_UNIT_NAMES, inlineSavedValues, isAngleUnitUsed } from './savedContext';

interface ReuseButtonsProps {
  entry: HistoryEntry;
  savedContext: EvaluationContext | undefined;
}

export function ReuseButtons({ entry, savedContext }: ReuseButtonsProps): ReactNode {
  const { insertValue, replaceExpression } = useEditorActions();
  const variables = useVariableValues();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const updateSetting = useUpdateSetting();
  const { expression } = entry;
  const value = getEntryValue(entry);
  if (value === null && expression === '') return null;

  function openCalculator(): void {
    dismissToast();
    router.dismissTo('/');
  }

  /** Restores what the expression depended on, so that it gives the saved result again. */
  function reuseExpression(): void {
    const context = savedContext ?? { angleUnit };
    replaceExpression(inlineSavedValues(expression, context, variables));
    openCalculator();
    if (context.angleUnit !== angleUnit && isAngleUnitUsed(expression)) {
      void updateSetting('angleUnit', context.angleUnit);
      const unitName = ANGLE_UNIT_NAMES[context.angleUnit].toLowerCase();
      showToast({ message: `Switched to ${unitName}, as in this entry` });
    }
  }

  function reuseResult(storedText: string): void {
    insertValue(storedText);
    openCalculator();
  }

  return (
    <ButtonRow style={styles.buttons}>
      {expression !== '' && (
        <Button variant="secondary" label="Use expression" onPress={reuseExpression} />
      )}
      {value !== null && (
        <Button icon={CornerDownLeft} label="Use result" onPress={() => reuseResult(value)} />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: spacing.sm } });
