import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatQuantity } from '../../../assistant/answer/formatQuantity';
import { Badge, Icon, Text } from '../../../components/controls';
import { ListRow } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';
import { createTagEntrance, QuantityTag } from './QuantityTag';
import type { TaggedQuantity } from './taggedQuantities';

const TAG_DIAMETER = 24;
const STATUS_LABELS = { assumed: 'Assumed', unused: 'Not used' };

interface QuantityRowProps {
  tag: TaggedQuantity;
  tagIndex: number;
  /** The question that asks for the value, when it is missing. */
  prompt?: string;
  onPress: () => void;
}

export function QuantityRow({ tag, tagIndex, prompt, onPress }: QuantityRowProps): ReactNode {
  const formatOptions = useFormatOptions();
  const { isLargeText } = useLayout();
  const { label, status } = tag.quantity;

  if (status === 'missing') {
    return (
      <ListRow
        leading={
          <View style={styles.tagSlot}>
            <Icon icon={Plus} size={20} strokeWidth={2.4} color="accent" />
          </View>
        }
        title={prompt ?? label}
        titleColor="accent"
        titleWeight={600}
        hasChevron
        onPress={onPress}
      />
    );
  }

  const isUnused = status === 'unused';
  const color = isUnused ? 'textSecondary' : 'textPrimary';
  const valueText = formatQuantity(tag.quantity, formatOptions);
  const statusLabel = status && STATUS_LABELS[status];
  return (
    <Animated.View entering={createTagEntrance(tagIndex)}>
      <ListRow
        leading={
          <View style={styles.tagSlot}>
            {tag.letter && (
              <QuantityTag letter={tag.letter} diameter={TAG_DIAMETER} isMuted={isUnused} />
            )}
          </View>
        }
        title={label}
        titleColor={color}
        accessibleName={[label, valueText, statusLabel].filter(Boolean).join(', ')}
        value={
          <View style={[styles.value, !isLargeText && styles.inlineValue]}>
            {statusLabel && <Badge label={statusLabel} />}
            <Text
              variant="value"
              color={color}
              align={isLargeText ? 'left' : 'right'}
              style={styles.valueText}
            >
              {valueText}
            </Text>
          </View>
        }
        onPress={isUnused ? undefined : onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tagSlot: { minWidth: TAG_DIAMETER, alignItems: 'center' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  inlineValue: { maxWidth: '70%', justifyContent: 'flex-end' },
  valueText: { maxWidth: '100%' },
});
