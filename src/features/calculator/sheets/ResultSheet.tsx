import Copy from 'lucide-react-native/icons/copy';
import Variable from 'lucide-react-native/icons/variable';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/controls';
import { removeGrouping, toAsciiMinus } from '../../../components/numbers/clipboardText';
import { BottomSheet, ListGroup, ListRow, useCopyText } from '../../../components/structure';
import { useVariableEditor } from '../../../components/variables/useVariableEditor';
import {
  formatMoreDigits,
  type FormatOptions,
  type FormattedValue,
  formatValue,
  serializeValue,
  toFractionText,
  type Value,
} from '../../../engine';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing } from '../../../theme';

/** Longer numbers are set smaller, so that 1,000 digits stay within a few screens. */
const MAX_LARGE_TEXT_LENGTH = 120;

interface ResultSheetProps {
  value: Value;
  isOpen: boolean;
  onClose: () => void;
}

function getExactText({ fraction, exactForm }: FormattedValue): string | null {
  if (!fraction) return exactForm?.text ?? null;
  return toFractionText(fraction);
}

/** Adds a zero-width space after each group separator, so that lines break between groups. */
function allowGroupBreaks(text: string, { groupSeparator }: FormatOptions): string {
  return groupSeparator === '' ? text : text.replaceAll(groupSeparator, `${groupSeparator}\u200b`);
}

/** Shows a result with more digits, and copies it in any of its forms. */
export function ResultSheet({ value, isOpen, onClose }: ResultSheetProps): ReactNode {
  return (
    <BottomSheet title="Result" isOpen={isOpen} onClose={onClose}>
      <ResultDetails value={value} onClose={onClose} />
    </BottomSheet>
  );
}

function ResultDetails({ value, onClose }: Omit<ResultSheetProps, 'isOpen'>): ReactNode {
  const options = useFormatOptions();
  const copyText = useCopyText();
  const { openEditor, editor } = useVariableEditor();
  const detailed = formatMoreDigits(value, options);
  const plain = formatValue(value, removeGrouping(options));
  const plainDetailedText = formatMoreDigits(value, removeGrouping(options)).text;
  const exactText = getExactText(plain);

  function copyAndClose(text: string): void {
    copyText(toAsciiMinus(text));
    onClose();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Copy}
          title="Copy"
          subtitle={plain.text}
          onPress={() => copyAndClose(plain.text)}
        />
        {plainDetailedText !== plain.text && (
          <ListRow
            icon={Copy}
            title="Copy all digits"
            onPress={() => copyAndClose(plainDetailedText)}
          />
        )}
        {exactText !== null && (
          <ListRow
            icon={Copy}
            title="Copy exact"
            subtitle={exactText}
            onPress={() => copyAndClose(exactText)}
          />
        )}
        <ListRow
          icon={Variable}
          title="Save as variable"
          onPress={() => openEditor({ value: serializeValue(value) })}
        />
      </ListGroup>
      <ListGroup style={styles.digits}>
        <>
          <Text variant="caption" color="textSecondary">
            {detailed.isRounded ? 'More digits, rounded at the last one' : 'Every digit, exactly'}
          </Text>
          <Text
            variant="valueLarge"
            size={detailed.text.length > MAX_LARGE_TEXT_LENGTH ? 17 : undefined}
            weight={400}
          >
            {allowGroupBreaks(detailed.text, options)}
          </Text>
        </>
      </ListGroup>
      {editor}
    </>
  );
}

const styles = StyleSheet.create({ digits: { gap: spacing.xs, padding: spacing.lg } });
