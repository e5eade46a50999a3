import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A raised card with a divider between its direct children. */
export function ListGroup({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: radius.xl, backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
