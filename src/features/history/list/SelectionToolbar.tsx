import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow } from '../../../components/controls';
import { useHistoryCommands } from '../../../components/history/useHistoryCommands';
import type { EntryFilter } from '../../../db/history/entryFilter';
import type { EntryChange } from '../../../db/history/undoJournal';
import { useEntryCount } from '../../../state/history/useHistoryQueries';
import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  MAX_TEXT_SCALE,
  MaxFontScaleContext,
  sizes,
  spacing,
  useLayout,
} from '../../../theme';
import { LabelEditor } from '../label/LabelEditor';

interface SelectionToolbarProps {
  filter: EntryFilter;
  selectedCount: number;
  /** The label that the editor starts with. */
  sharedLabel: string | null;
  onFinish: () => void;
}

export function SelectionToolbar(props: SelectionToolbarProps): ReactNode {
  const { filter, selectedCount, sharedLabel, onFinish } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact, screenMargin } = useLayout();
  const { changeEntries } = useHistoryCommands();
  const [isLabelEditorOpen, setIsLabelEditorOpen] = useState(false);
  const [isChanging, setIsChanging] = useState(false);
  const pinnedCount = useEntryCount({ ...filter, pinned: true });
  const isAllPinned = selectedCount > 0 && pinnedCount === selectedCount;
  const isDisabled = selectedCount === 0 || isChanging;
  // On a small screen, three stacked buttons would leave no height for the list.
  const maxFontScale = isCompact ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE;

  async function changeSelection(change: EntryChange): Promise<boolean> {
    setIsChanging(true);
    const isChanged = await changeEntries(change, filter);
    setIsChanging(false);
    if (isChanged) onFinish();
    return isChanged;
  }

  return (
    <View
      style={[
        styles.toolbar,
        { paddingRight: insets.right, paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <MaxFontScaleContext value={maxFontScale}>
        <ButtonRow style={[styles.buttons, { paddingHorizontal: screenMargin }]}>
          <Button
            variant="secondary"
            icon={isAllPinned ? PinOff : Pin}
            label={isAllPinned ? 'Unpin' : 'Pin'}
            isDisabled={isDisabled}
            onPress={() => changeSelection({ type: isAllPinned ? 'unpin' : 'pin' })}
          />
          <Button
            variant="secondary"
            icon={Tag}
            label="Label"
            isDisabled={isDisabled}
            onPress={() => setIsLabelEditorOpen(true)}
          />
          <Button
            variant="destructive"
            icon={Trash}
            label="Delete"
            isDisabled={isDisabled}
            onPress={() => changeSelection({ type: 'delete' })}
          />
        </ButtonRow>
      </MaxFontScaleContext>
      <LabelEditor
        isOpen={isLabelEditorOpen}
        savedLabel={sharedLabel}
        entryCount={selectedCount}
        onSave={(label) => changeSelection({ type: 'label', label })}
        onClose={() => setIsLabelEditorOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceBase,
  },
  buttons: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
}));
