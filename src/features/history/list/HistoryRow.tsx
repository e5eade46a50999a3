import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, SelectionIndicator, Text } from '../../../components/controls';
import { describeValue, getExactValue } from '../../../components/numbers/exactValue';
import { getFontSize, getLineHeight } from '../../../components/numbers/textMetrics';
import type { HistoryEntrySummary } from '../../../db/history/historyEntry';
import { useServices } from '../../../services/ServicesProvider';
import { useFormatOptions, useSettings } from '../../../state/settings/useSettings';
import { createThemedStyles, motion, spacing, useLayout } from '../../../theme';
import { formatTime } from '../dateText';
import { formatEntryInput, formatEntryResult, getEntryIcon, getEntryTitle } from '../entryDisplay';
import { isResultFitting, RowResult } from './RowResult';

export const ROW_HEIGHT = 68;
const ICON_WIDTH = 24;
const METADATA_LINE_HEIGHT = getLineHeight('caption', getFontSize('caption'));
const TEXT_INSET = spacing.xl + ICON_WIDTH + spacing.md;
/** The input keeps at least this fraction of the row's text width. */
const MIN_INPUT_FRACTION = 0.4;

const ACCESSIBILITY_ACTIONS = [
  { name: 'select', label: 'Select' },
  { name: 'delete', label: 'Delete' },
];

interface HistoryRowProps {
  entry: HistoryEntrySummary;
  width: number;
  hasDivider: boolean;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onSelect: () => void;
  onDelete: () => void;
}

function getSourceName(entry: HistoryEntrySummary): string | null {
  if (entry.kind === 'calc') return null;
  return entry.kind === 'ai' ? 'AI' : getEntryTitle(entry);
}

export function HistoryRow(props: HistoryRowProps): ReactNode {
  const { entry, width, hasDivider, isSelected, onPress, onSelect, onDelete } = props;
  const styles = useStyles();
  const { locale } = useServices();
  const { fontScale, isLargeText } = useLayout();
  const formatOptions = useFormatOptions();
  const isFractionsOn = useSettings((settings) => settings.fractions);
  const input = useMemo(() => formatEntryInput(entry, formatOptions), [entry, formatOptions]);
  const formatted = useMemo(() => formatEntryResult(entry, formatOptions), [entry, formatOptions]);

  const exact = isFractionsOn ? getExactValue(formatted) : null;
  const content = { formatted, exact, unit: entry.resultUnit, fontScale };
  const textWidth = width - TEXT_INSET - spacing.xl;
  const inlineWidth = textWidth * (1 - MIN_INPUT_FRACTION);
  const isStacked = isLargeText || !isResultFitting(content, inlineWidth);

  const time = formatTime(entry.createdAt, locale.uses24HourClock);
  const tag = entry.label ?? getSourceName(entry);
  const result = [describeValue(formatted, exact), entry.resultUnit].filter(Boolean).join(' ');
  const accessibleName = [input, result, tag, entry.pinned && 'pinned', time].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'select') onSelect();
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibleName.join(', ')}
      aria-checked={isSelected}
      accessibilityActions={isSelected === undefined ? ACCESSIBILITY_ACTIONS : undefined}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      onLongPress={onSelect}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <View style={styles.icon}>
        {isSelected === undefined ? (
          <Icon icon={getEntryIcon(entry)} size={20} strokeWidth={1.7} color="textSecondary" />
        ) : (
          <Animated.View entering={FadeIn.duration(motion.selectionMs)}>
            <SelectionIndicator isSelected={isSelected} />
          </Animated.View>
        )}
      </View>
      <View style={[styles.content, isStacked ? styles.stacked : styles.inline]}>
        <View style={[styles.description, !isStacked && styles.inlineDescription]}>
          <Text numberOfLines={isLargeText ? 2 : 1}>{input}</Text>
          <View
            style={[styles.metadata, !isLargeText && { height: METADATA_LINE_HEIGHT * fontScale }]}
          >
            {(entry.pinned || tag !== null) && (
              <View style={styles.tags}>
                {entry.pinned && <Icon icon={Pin} size={13} color="accent" isFilled />}
                {tag !== null && (
                  <Text
                    variant="caption"
                    weight={entry.label ? 600 : 400}
                    color={entry.label ? 'accent' : 'textSecondary'}
                    numberOfLines={1}
                    style={styles.tag}
                  >
                    {tag}
                  </Text>
                )}
              </View>
            )}
            <Text variant="caption" color="textSecondary">
              {tag === null ? time : `· ${time}`}
            </Text>
          </View>
        </View>
        <RowResult content={content} availableWidth={isStacked ? textWidth : inlineWidth} />
      </View>
      {hasDivider && !isSelected && <View style={styles.divider} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceDisplay,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.surfaceBase },
  selected: { backgroundColor: colors.accentSubtle },
  icon: { width: ICON_WIDTH, alignItems: 'center' },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { gap: spacing.xs },
  description: { gap: 2 },
  inlineDescription: { flex: 1 },
  // A time that does not fit beside the label wraps out of view.
  metadata: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, overflow: 'hidden' },
  tags: {
    maxWidth: '100%',
    minHeight: METADATA_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  tag: { flexShrink: 1 },
  divider: {
    position: 'absolute',
    left: TEXT_INSET,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
