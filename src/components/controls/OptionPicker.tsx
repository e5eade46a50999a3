import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { BottomSheet } from '../structure/BottomSheet';
import { ListGroup } from '../structure/ListGroup';
import { ListRow } from '../structure/ListRow';
import { Icon } from './Icon';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group with one row an option. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactNode {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.label}
          role="radio"
          title={option.label}
          titleWeight={option.value === value ? 600 : 400}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
          trailing={<SelectionIndicator isSelected={option.value === value} />}
        />
      ))}
    </ListGroup>
  );
}

/** An OptionList in a sheet that closes when an option is selected. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  ...props
}: OptionsProps<Value> & { isOpen: boolean; onClose: () => void }): ReactNode {
  function selectOption(value: Value): void {
    props.onChange(value);
    onClose();
  }

  return (
    <BottomSheet title={props.label} isOpen={isOpen} onClose={onClose}>
      <OptionList {...props} onChange={selectOption} />
    </BottomSheet>
  );
}

/** A button that shows the selected option and opens the others in a sheet. */
export function OptionPicker<Value>({
  style,
  ...props
}: OptionsProps<Value> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label ?? '';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${props.label}, ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      >
        <Text weight={500} style={styles.label}>
          {selectedLabel}
        </Text>
        <Icon icon={ChevronsUpDown} size={18} color="textSecondary" />
      </Pressable>
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceControl,
  },
  pressed: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
