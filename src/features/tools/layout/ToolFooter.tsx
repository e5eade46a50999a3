import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveButton } from '../../../components/history/SaveButton';
import { MAX_DISPLAY_SCALE, MaxFontScaleContext, sizes, spacing, useLayout } from '../../../theme';
import { useActiveField } from '../fields/activeField';
import { KeyboardToolbar } from './KeyboardToolbar';
import type { ToolSave } from './useToolSave';

/** The Save button, which gives way to the keyboard toolbar while a field is focused. */
export function ToolFooter({ save }: { save: ToolSave }): ReactNode {
  const insets = useSafeAreaInsets();
  const { screenMargin } = useLayout();
  const activeField = useActiveField();
  const buttonStyle = {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * screenMargin,
    alignSelf: 'center',
    paddingHorizontal: screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  } as const;

  return (
    <KeyboardStickyView enabled={activeField !== null} offset={{ opened: insets.bottom }}>
      {activeField ? (
        <View style={{ paddingBottom: insets.bottom }}>
          <MaxFontScaleContext value={MAX_DISPLAY_SCALE}>
            <KeyboardToolbar field={activeField} save={save} />
          </MaxFontScaleContext>
        </View>
      ) : (
        <View style={buttonStyle}>
          <SaveButton save={save} />
        </View>
      )}
    </KeyboardStickyView>
  );
}
