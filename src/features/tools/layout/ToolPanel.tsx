import type { ReactNode } from 'react';
import {
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { InputPanel } from '../../../components/structure';
import { sizes, spacing, useLayout } from '../../../theme';
import { TOOLBAR_HEIGHT } from './KeyboardToolbar';
import { ToolFooter } from './ToolFooter';
import type { ToolSave } from './useToolSave';

/** Leaves room for a field's error between the field and the toolbar. */
const FOCUSED_FIELD_CLEARANCE = TOOLBAR_HEIGHT + sizes.touchTarget;

interface ToolPanelProps {
  save: ToolSave;
  edge: 'top' | 'left';
  style?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  /** The form. */
  children: ReactNode;
}

/** The scrolling form and its footer. It needs an ActiveFieldProvider ancestor. */
export function ToolPanel({ save, edge, style, onScroll, children }: ToolPanelProps): ReactNode {
  const { screenMargin } = useLayout();
  const formMargins = {
    padding: screenMargin,
    paddingBottom: spacing.sm,
    maxWidth: sizes.maxContentWidth + 2 * screenMargin,
  };
  return (
    <InputPanel edge={edge} style={style}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <View style={[styles.form, formMargins]}>{children}</View>
      </KeyboardAwareScrollView>
      <ToolFooter save={save} />
    </InputPanel>
  );
}

const styles = StyleSheet.create({ form: { width: '100%', alignSelf: 'center', gap: spacing.md } });
