import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Variable from 'lucide-react-native/icons/variable';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton } from '../../components/controls';
import { formatValueWithRelation } from '../../components/numbers/valueText';
import { deserializeValue } from '../../engine';
import { useEditor, useEditorActions } from '../../state/editor/EditorProvider';
import { useMemory } from '../../state/memory/useMemory';
import { useFormatOptions, useSettings, useUpdateSetting } from '../../state/settings/useSettings';
import { useHaptics } from '../../state/useHaptics';
import { sizes, useLayout } from '../../theme';

/** Extends a 24-point badge to a 44-point target. */

export const UndoButtons = memo(function UndoButtons(): ReactNode {
  const canUndo = useEditor((state) => state.undoStack.length > 0);
  const canRedo = useEditor((state) => state.redoStack.length > 0);
  const { undo, redo } = useEditorActions();
  return (
    <>
      <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redo} />
    </>
  );
});

export const StatusBadges = memo(function StatusBadges(): ReactNode {
  const isDegrees = useSettings((settings) => settings.angleUnit === 'deg');
  const updateSetting = useUpdateSetting();
  const memory = useMemory();
  const memoryText = formatValueWithRelation(deserializeValue(memory.value), useFormatOptions());
  const playHaptic = useHaptics();
  const angleLabel = isDegrees ? 'DEG' : 'RAD';

  function toggleAngleUnit(): void {
    playHaptic('selection');
    updateSetting('angleUnit', isDegrees ? 'rad' : 'deg');
  }

  return (
    <View style={styles.badges}>
      <Pressable
        role="button"
        aria-label={angleLabel}
        accessibilityHint={`Switches to ${isDegrees ? 'radians' : 'degrees'}`}
        onPress={toggleAngleUnit}
        style={({ pressed }) => [styles.angleButton, pressed && styles.pressed]}
      >
        <Badge label={angleLabel} />
      </Pressable>
      {!memory.isEmpty && (
        <View accessible role="img" aria-label={`Memory holds ${memoryText}`}>
          <Badge label="M" isAccented />
        </View>
      )}
    </View>
  );
});

interface SheetButtonsProps {
  hasLabels: boolean;
  hasSteps: boolean;
  onOpenVariables: () => void;
  onOpenSteps: () => void;
}

export const SheetButtons = memo(function SheetButtons({
  hasLabels,
  hasSteps,
  onOpenVariables,
  onOpenSteps,
}: SheetButtonsProps): ReactNode {
  const { isLargeText } = useLayout();
  const buttons = [
    { label: 'Variables', icon: Variable, isDisabled: false, onPress: onOpenVariables },
    { label: 'Steps', icon: ListOrdered, isDisabled: !hasSteps, onPress: onOpenSteps },
  ];
  return buttons.map((button) =>
    hasLabels && !isLargeText ? (
      <Button key={button.label} {...button} variant="plain" contentColor="textPrimary" isSmall />
    ) : (
      <IconButton key={button.label} {...button} iconSize={20} />
    ),
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  angleButton: { minWidth: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
