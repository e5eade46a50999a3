import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/controls';
import { useBackHandler } from '../../../components/structure';
import { createThemedStyles, radius, shadows, spacing } from '../../../theme';
import { useClipboardCommands } from './useClipboardCommands';

interface EditMenuProps {
  canCopy: boolean;
  /** The distance from the bottom of the display. */
  bottom: number;
  onClose: () => void;
}

export function EditMenu({ canCopy, bottom, onClose }: EditMenuProps): ReactNode {
  const styles = useStyles();
  const clipboard = useClipboardCommands();
  useBackHandler(true, onClose);
  const items = [
    ...(canCopy ? [{ label: 'Copy', icon: Copy, command: clipboard.copyExpression }] : []),
    { label: 'Paste', icon: ClipboardPaste, command: clipboard.pasteExpression },
  ];
  return (
    <View style={[styles.menu, { bottom }]}>
      {items.map(({ label, icon, command }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="plain"
          contentColor="textInverse"
          isSmall
          onPress={() => {
            onClose();
            command();
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
}));
