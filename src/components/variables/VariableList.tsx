import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Variable } from '../../db/variableRepository';
import { deserializeValue } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { sizes, spacing } from '../../theme';
import { IconButton, PressedOverlay, Text } from '../controls';
import { useFontScale } from '../numbers/useFontScale';
import { formatValueWithRelation } from '../numbers/valueText';
import { VariableToken } from '../numbers/VariableToken';
import { ListGroup } from '../structure';

const NAME_FONT_SIZE = 15;

interface VariableHandlers {
  onInsert: (name: string) => void;
  onEdit: (variable: Variable) => void;
}

export function VariableList({
  variables,
  ...handlers
}: VariableHandlers & { variables: readonly Variable[] }): ReactNode {
  return (
    <ListGroup>
      {variables.map((variable) => (
        <VariableRow key={variable.name} variable={variable} {...handlers} />
      ))}
    </ListGroup>
  );
}

function VariableRow(props: VariableHandlers & { variable: Variable }): ReactNode {
  const { variable, onInsert, onEdit } = props;
  const valueText = formatValueWithRelation(deserializeValue(variable.value), useFormatOptions());
  const fontScale = useFontScale('monospace');
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${variable.name}, ${valueText}`}
        accessibilityHint="Inserts it into your calculation"
        onPress={() => onInsert(variable.name)}
        style={styles.insertTarget}
      >
        {({ pressed }) => (
          <>
            {pressed && <PressedOverlay borderRadius={0} />}
            <VariableToken text={variable.name} fontSize={NAME_FONT_SIZE * fontScale} />
            <Text variant="value" align="right" style={styles.value}>
              {valueText}
            </Text>
          </>
        )}
      </Pressable>
      <IconButton
        icon={Pencil}
        iconSize={19}
        label={`Edit ${variable.name}`}
        color="textSecondary"
        onPress={() => onEdit(variable)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  insertTarget: {
    flex: 1,
    minHeight: sizes.row + spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
