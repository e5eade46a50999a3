import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type Option, SegmentedControl } from '../../components/controls';
import { useEditor, useEditorActions } from '../../state/editor/EditorProvider';
import type { EditorMode } from '../../state/editor/editorStore';
import { useSettings } from '../../state/settings/useSettings';
import { AskScreen } from './AskScreen';

const MODE_OPTIONS: Option<EditorMode>[] = [
  { value: 'calc', label: 'Calc' },
  { value: 'ask', label: 'Ask' },
];

interface CalculatorModesProps {
  /** modeSwitch is null when the assistant is off. */
  renderCalculator: (modeSwitch: ReactNode) => ReactNode;
}

/** Shows the calculator or Ask. Ask mounts at its first use and then keeps its question. */
export function CalculatorModes({ renderCalculator }: CalculatorModesProps): ReactNode {
  const isAssistantEnabled = useSettings((settings) => settings.aiEnabled);
  const mode = useEditor((state) => state.mode);
  const { setMode } = useEditorActions();
  const [isAskMounted, setIsAskMounted] = useState(false);
  const isAskVisible = isAssistantEnabled && mode === 'ask';
  if (isAskVisible && !isAskMounted) setIsAskMounted(true);

  function changeMode(nextMode: EditorMode): void {
    Keyboard.dismiss();
    setMode(nextMode);
  }

  const modeSwitch = isAssistantEnabled ? (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={changeMode}
      isAlwaysSegmented
    />
  ) : null;

  return (
    <>
      {!isAskVisible && renderCalculator(modeSwitch)}
      {isAssistantEnabled && isAskMounted && (
        <View style={isAskVisible ? styles.visible : styles.hidden}>
          <AskScreen modeSwitch={modeSwitch} isVisible={isAskVisible} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
