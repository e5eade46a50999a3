import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type ColorToken, sizes, useTheme } from '../../theme';

const ICON_STROKE_WIDTH = 1.9;

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = ICON_STROKE_WIDTH,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
