import { removeGrouping, toAsciiMinus } from '../../../components/numbers/clipboardText';
import { showToast, useCopyText } from '../../../components/structure';
import { formatExpression } from '../../../engine';
import { useServices } from '../../../services/ServicesProvider';
import { useEditorStore } from '../../../state/editor/EditorProvider';
import { toSource } from '../../../state/editor/editorToken';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useVariables } from '../../../state/variables/useVariables';
import { parsePastedText } from './parsePastedText';

interface ClipboardCommands {
  copyExpression: () => void;
  pasteExpression: () => void;
}

export function useClipboardCommands(): ClipboardCommands {
  const { clipboard } = useServices();
  const { state, actions } = useEditorStore();
  const options = useFormatOptions();
  const variables = useVariables();
  const copyText = useCopyText();

  function insertPastedText(text: string): void {
    if (text.trim() === '') return showToast({ message: 'Nothing to paste' });
    const variableNames = variables.map((variable) => variable.name);
    const parsed = parsePastedText(text, options.decimalSeparator, variableNames);
    if (parsed.ok) actions.insertText(parsed.source);
    else actions.reportError(parsed.error);
  }

  return {
    copyExpression() {
      const source = toSource(state.getState().draft.tokens);
      copyText(toAsciiMinus(formatExpression(source, removeGrouping(options))));
    },
    pasteExpression() {
      clipboard
        .readText()
        .then(insertPastedText, () => showToast({ message: 'Couldn’t read the clipboard' }));
    },
  };
}
