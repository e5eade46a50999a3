import type { ReactNode } from 'react';

import { RowOutline } from '../../../components/controls';
import type { ToolField } from './useToolField';

/** Outlines its parent row while field is focused or invalid. */
export function FocusRing({ field }: { field: ToolField }): ReactNode {
  if (!field.isFocused && !field.visibleError) return null;
  return <RowOutline isInvalid={Boolean(field.visibleError)} />;
}
