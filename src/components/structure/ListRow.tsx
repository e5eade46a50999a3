import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  type ColorToken,
  createThemedStyles,
  type FontWeight,
  sizes,
  spacing,
  useLayout,
} from '../../theme';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  titleWeight?: FontWeight;
  /** An accent icon before the title. */
  icon?: LucideIcon;
  /** Any other content before the title. */
  leading?: ReactNode;
  /** Text or a control after the title; it moves under the title with large text. */
  value?: ReactNode;
  /** A small indicator that always stays at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** The accessible name of a pressable row. Defaults to the title, then a text value. */
  accessibleName?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const styles = useStyles();
  const { title, subtitle, value, onPress, role = 'button', isChecked, isDisabled } = props;
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  const defaultName = typeof value === 'string' ? `${title}, ${value}` : title;
  return (
    <Pressable
      role={role}
      aria-label={props.accessibleName ?? defaultName}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

function RowContent(props: ListRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { title, subtitle, icon, leading, value, trailing, hasChevron, isDisabled } = props;
  const hasStackedValue = isLargeText && Boolean(value);
  return (
    <>
      {icon && <Icon icon={icon} size={21} color={isDisabled ? 'textDisabled' : 'accent'} />}
      {leading}
      <View
        style={[
          styles.content,
          !isLargeText && styles.inlineContent,
          hasStackedValue && styles.stackedContent,
        ]}
      >
        <View style={[styles.titles, !isLargeText && styles.inlineTitles]}>
          <Text
            color={isDisabled ? 'textDisabled' : props.titleColor}
            weight={props.titleWeight ?? (icon ? 500 : 400)}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <Text color="textSecondary" align={isLargeText ? 'left' : 'right'} style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfaceControl },
  content: { flex: 1, columnGap: spacing.md },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  stackedContent: { paddingBottom: 6 },
  titles: { paddingVertical: 6 },
  inlineTitles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
}));
