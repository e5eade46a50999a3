import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorToken, radius, sizes, spacing, useLayout, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The accessible name, and the placeholder except with large text, where it would not fit. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  background?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  background = 'surfaceRaised',
  style,
}: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.field, { backgroundColor: colors[background] }, style]}>
      <Icon icon={Search} size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={isLargeText ? 'Search' : label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
