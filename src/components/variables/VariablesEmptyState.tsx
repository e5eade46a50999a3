import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Numeral } from '../numbers/Numeral';
import { VariableToken } from '../numbers/VariableToken';
import { EmptyState } from '../structure';

export function VariablesEmptyState(): ReactNode {
  return (
    <EmptyState
      title="Add a variable to reuse values"
      message="Name a number once, then use the name in any calculation."
      illustration={
        <View style={styles.example}>
          <VariableToken text="rent" fontSize={25} />
          <Numeral variant="displaySmall" size={28} color="textSecondary">
            × 12
          </Numeral>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
