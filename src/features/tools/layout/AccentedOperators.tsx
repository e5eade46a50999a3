import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../../theme';

/** Content for a Text: colors each operator that stands between spaces, and inherits the rest. */
export function AccentedOperators({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  // Splitting on a capturing group puts the operators at the odd indexes.
  return text.split(/( (?:[+−×÷=]|AND|X?OR|mod|<<|>>>?)(?: |$))/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ color: colors.accent }}>
        {part}
      </Text>
    ),
  );
}
