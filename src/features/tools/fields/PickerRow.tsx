import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type Option, OptionSheet, Text } from '../../../components/controls';
import { ListRow } from '../../../components/structure';
import { useLayout } from '../../../theme';

interface PickerRowProps {
  label: string;
  valueText: string;
  /** Secondary text after valueText, such as a unit's symbol. */
  detail?: string;
  onPress: () => void;
}

/** A row of a ListGroup that shows a choice and opens its picker. */
export function PickerRow({ label, valueText, detail, onPress }: PickerRowProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <ListRow
      title={label}
      accessibleName={`${label}, ${valueText}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      value={
        <Text weight={500} align={isLargeText ? 'left' : 'right'} style={styles.value}>
          {valueText}
          {detail ? <Text color="textSecondary"> {detail}</Text> : null}
        </Text>
      }
      trailing={<Icon icon={ChevronsUpDown} size={18} color="textSecondary" />}
    />
  );
}

interface OptionPickerRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A PickerRow with a sheet of options, for more choices than a ChoiceRow holds. */
export function OptionPickerRow<Value>(props: OptionPickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label ?? '';

  return (
    <>
      <PickerRow label={props.label} valueText={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
