import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLayout, useTheme } from '../../theme';

interface InputPanelProps extends ViewProps {
  /** The rounded edge, which faces the result. */
  edge?: 'top' | 'left';
}

/** The rounded surface that holds a screen's controls. */
export function InputPanel({ edge = 'top', style, ...props }: InputPanelProps): ReactNode {
  const { colors } = useTheme();
  const { panelRadius } = useLayout();
  const panelStyle = {
    backgroundColor: colors.surfaceBase,
    borderTopLeftRadius: panelRadius,
    borderTopRightRadius: edge === 'top' ? panelRadius : 0,
    borderBottomLeftRadius: edge === 'left' ? panelRadius : 0,
    overflow: 'hidden',
  } as const;
  return <View style={[panelStyle, style]} {...props} />;
}
