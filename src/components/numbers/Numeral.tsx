import type { ReactNode } from 'react';

import { Text, type TextProps } from '../controls';

/** Text of an exact size in points. The caller has already applied the system font scale. */
export function Numeral(props: TextProps & { size: number }): ReactNode {
  return <Text variant="displayLarge" allowFontScaling={false} {...props} />;
}
