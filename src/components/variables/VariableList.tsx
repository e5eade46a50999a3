import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Variable } from '../../db/variableRepository';
import { spacing } from '../../theme';
import { IconButton } from '../controls';
import { useFontScale } from '../numbers/useFontScale';
import { VariableToken } from '../numbers/VariableToken';
import { ListGroup } from '../structure';
import { InsertValueRow } from './InsertValueRow';

const NAME_FONT_SIZE = 15;

interface VariableListProps {
  variables: readonly Variable[];
  onInsert: (name: string) => void;
  onEdit: (variable: Variable) => void;
}

export function VariableList({ variables, onInsert, onEdit }: VariableListProps): ReactNode {
  const fontSize = NAME_FONT_SIZE * useFontScale('monospace');
  return (
    <ListGroup>
      {variables.map((variable) => (
        <InsertValueRow
          key={variable.name}
          name={variable.name}
          label={<VariableToken text={variable.name} fontSize={fontSize} />}
          storedText={variable.value}
          onPress={() => onInsert(variable.name)}
          accessory={
            <IconButton
              icon={Pencil}
              iconSize={19}
              label={`Edit ${variable.name}`}
              color="textSecondary"
              onPress={() => onEdit(variable)}
              style={styles.editButton}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: spacing.xs } });
