import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface KeyRowProps {
  gap: number;
  /** Without a height, rows share their parent's equally. */
  height?: number;
  children: ReactNode;
}

/** Gives each Key a cell as wide as its span, so that the columns of all rows align. */
export function KeyRow({ gap, height, children }: KeyRowProps): ReactNode {
  const keys = Children.toArray(children).filter((child) =>
    isValidElement<{ span?: number }>(child),
  );
  return (
    <View style={[styles.row, { gap }, height === undefined ? styles.flexible : { height }]}>
      {keys.map((key) => {
        const span = key.props.span ?? 1;
        return (
          <View key={key.key} style={{ flexGrow: span, flexBasis: (span - 1) * gap }}>
            {key}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
