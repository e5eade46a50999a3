import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Key } from '../../../components/keypad/Key';
import { KeyRow } from '../../../components/keypad/KeyRow';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useFormatOptions } from '../../../state/settings/useSettings';
import {
  PRIMARY_KEY_ROWS,
  type ScientificKeyDefinition,
  SECONDARY_KEY_ROWS,
} from './scientificKeyTable';

const COLUMN_COUNT = 6;
const MIN_LABEL_SIZE = 11;
/** Of the key's width. At this size nearly every label fits, so the labels look uniform. */
const MAX_LABEL_SIZE_FRACTION = 0.3;
const MIN_UNIFORM_LABEL_SIZE = 13;

interface ScientificKeysProps {
  rowCount: number;
  gap: number;
  isCompact: boolean;
  /** Called after any key but 2nd. */
  onKeyUsed?: () => void;
  onOpenFunctionList: () => void;
}

export const ScientificKeys = memo(function ScientificKeys({
  rowCount,
  gap,
  isCompact,
  onKeyUsed,
  onOpenFunctionList,
}: ScientificKeysProps): ReactNode {
  const { insertInput } = useEditorActions();
  const { decimalSeparator } = useFormatOptions();
  const [width, handleLayout] = useContainerWidth();
  const [isSecondLayer, setIsSecondLayer] = useState(false);
  const [firstRow, ...otherRows] = isSecondLayer ? SECONDARY_KEY_ROWS : PRIMARY_KEY_ROWS;
  const keyWidth = (width - (COLUMN_COUNT - 1) * gap) / COLUMN_COUNT;
  const uniformLabelSize = Math.max(MIN_UNIFORM_LABEL_SIZE, keyWidth * MAX_LABEL_SIZE_FRACTION);
  const maxLabelSize = Math.min(isCompact ? 16 : 18, Math.round(uniformLabelSize));

  function insert(input: ScientificKeyDefinition['input']): void {
    insertInput(input);
    setIsSecondLayer(false);
    onKeyUsed?.();
  }

  function openFunctionList(): void {
    onOpenFunctionList();
    setIsSecondLayer(false);
    onKeyUsed?.();
  }

  function getLabelProps(label: string): { label: string; labelSize: number; isCompact: boolean } {
    const labelWidth = measureText(label, 'keyLabel');
    const labelSize = fitFontSize(labelWidth, keyWidth - 2, MIN_LABEL_SIZE, maxLabelSize);
    return { label, labelSize, isCompact };
  }

  function renderKey(key: ScientificKeyDefinition, columnIndex: number): ReactNode {
    const isSemicolon = key.input.type === 'comma' && decimalSeparator === ',';
    return (
      <Key
        key={columnIndex}
        {...getLabelProps(isSemicolon ? ';' : key.label)}
        accessibleName={key.accessibleName}
        variant="function"
        onPress={() => insert(key.input)}
      />
    );
  }

  return (
    <View onLayout={handleLayout} style={{ flex: 1, gap }}>
      <KeyRow gap={gap}>
        <Key
          {...getLabelProps('2nd')}
          variant={isSecondLayer ? 'primary' : 'function'}
          isSelected={isSecondLayer}
          onPress={() => setIsSecondLayer(!isSecondLayer)}
        />
        {firstRow.map(renderKey)}
        <Key
          {...getLabelProps('All')}
          accessibleName="All functions"
          variant="operator"
          onPress={openFunctionList}
        />
      </KeyRow>
      {otherRows.slice(0, rowCount - 1).map((row, rowIndex) => (
        <KeyRow key={rowIndex} gap={gap}>
          {row.map(renderKey)}
        </KeyRow>
      ))}
    </View>
  );
});
