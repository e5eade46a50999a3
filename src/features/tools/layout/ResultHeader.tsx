import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, Text } from '../../../components/controls';
import { toAsciiMinus } from '../../../components/numbers/clipboardText';
import { useCopyText } from '../../../components/structure';
import { StatisticRow } from '../../../components/tools/StatisticRow';
import { useFormatOptions } from '../../../state/settings/useSettings';
import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  radius,
  sizes,
  spacing,
  useLayout,
} from '../../../theme';
import type { ToolId } from '../../../tool-catalog';
import type { ToolEvaluation, ToolResult } from '../form/toolEvaluation';
import { ResultValue } from './ResultValue';
import { COLLAPSED_HEADER_HEIGHT } from './useHeaderCollapse';

const RESULT_FONT_SIZE = 56;
const COMPACT_RESULT_FONT_SIZE = 44;
const COLLAPSED_RESULT_FONT_SIZE = 32;
const RESULT_HEIGHT = 62;
const COMPACT_RESULT_HEIGHT = 49;
/** One row of statistics. */
const DEFAULT_DETAIL_HEIGHT = 40;
/** Lets the screen reader finish echoing the typed key first. */
const ANNOUNCEMENT_DELAY_MS = 800;

export interface ResultHeaderProps {
  evaluation: ToolEvaluation<ToolId>;
  isSaved: boolean;
  /** Replaces the result's text in the expanded header, for fractions, roots and the like. */
  renderResult?: (isSaved: boolean) => ReactNode;
  /** A control right of the result. */
  accessory?: ReactNode;
  /** Drawn between the result and the statistics. */
  chart?: ReactNode;
  /** Drawn under the prompt, in place of a tall chart. */
  emptyChart?: ReactNode;
  /** The usual height of the note, chart and statistics, which the prompt keeps too. */
  detailHeight?: number;
}

function describeResult(caption: string, { text, unit, isRounded }: ToolResult<ToolId>): string {
  return [`${caption}:`, isRounded && 'about', text, unit].filter(Boolean).join(' ');
}

/** A result that is one number loses its grouping, so that other apps can read it. */
function toClipboardText(text: string, groupSeparator: string): string {
  const isNumber = /^−?\d+(?:[., \u00a0\u202f]\d+)*%?$/.test(text);
  const ungroupedText = text.replace(/\s/g, '').replaceAll(groupSeparator, '');
  return toAsciiMinus(isNumber ? ungroupedText : text);
}

/** Announces the result once typing pauses. */
export function useResultAnnouncement({ caption, result }: ToolEvaluation<ToolId>): void {
  const description = result && describeResult(caption, result);
  useEffect(() => {
    if (!description) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(description),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [description]);
}

interface CopyTargetProps {
  evaluation: ToolEvaluation<ToolId>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function CopyTarget({
  evaluation: { caption, result },
  style,
  children,
}: CopyTargetProps): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  const { groupSeparator } = useFormatOptions();
  if (!result) return <View style={style}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${describeResult(caption, result)}. Copy`}
      onPress={() => copyText(toClipboardText(result.text, groupSeparator))}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

export function ResultHeader({
  evaluation,
  isSaved,
  renderResult,
  accessory,
  chart,
  emptyChart,
  detailHeight = DEFAULT_DETAIL_HEIGHT,
}: ResultHeaderProps): ReactNode {
  const styles = useStyles();
  const { isCompact: isCompactWindow, isLandscape } = useLayout();
  const isCompact = isCompactWindow && !isLandscape;
  const { caption, result, prompt } = evaluation;
  const note = result ? result.note : prompt;
  const size = isCompact ? COMPACT_RESULT_FONT_SIZE : RESULT_FONT_SIZE;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={styles.resultRow}>
        <CopyTarget evaluation={evaluation} style={styles.fill}>
          <View style={styles.captionRow}>
            <Text variant="label" color="textSecondary" style={styles.caption}>
              {caption}
            </Text>
            {result && <Icon icon={Copy} size={13} color="textSecondary" />}
          </View>
          <View
            style={[styles.value, { minHeight: isCompact ? COMPACT_RESULT_HEIGHT : RESULT_HEIGHT }]}
          >
            {!result && <View style={styles.dash} />}
            {result &&
              (renderResult?.(isSaved) ?? (
                <ResultValue
                  text={result.text}
                  unit={result.unit}
                  isRounded={result.isRounded}
                  isFinal={isSaved}
                  size={size}
                />
              ))}
          </View>
        </CopyTarget>
        {accessory}
      </View>
      <View style={[styles.details, { minHeight: detailHeight }]}>
        {note ? (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        ) : null}
        {result ? chart : emptyChart}
        {result?.statistics && <StatisticRow statistics={result.statistics} />}
      </View>
    </View>
  );
}

export function CollapsedResultHeader({
  evaluation,
  isSaved,
}: Pick<ResultHeaderProps, 'evaluation' | 'isSaved'>): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { caption, result } = evaluation;
  return (
    <CopyTarget
      evaluation={evaluation}
      style={[styles.header, isCompact && styles.compactHeader, styles.collapsedHeader]}
    >
      <Text
        variant="label"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
        style={styles.collapsedCaption}
      >
        {caption}
      </Text>
      {result ? (
        <View style={styles.fill}>
          <ResultValue
            text={result.collapsedText ?? result.text}
            unit={result.unit}
            isRounded={result.isRounded}
            isFinal={isSaved}
            size={COLLAPSED_RESULT_FONT_SIZE}
            align="right"
          />
        </View>
      ) : (
        <View style={styles.dash} />
      )}
    </CopyTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + 2,
  },
  compactHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: 0,
    paddingBottom: spacing.md,
  },
  collapsedHeader: {
    minHeight: COLLAPSED_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 0,
    paddingBottom: spacing.sm + 2,
  },
  collapsedCaption: { maxWidth: '45%' },
  resultRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  pressed: { opacity: 0.6 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
  value: { justifyContent: 'center' },
  dash: { width: 56, height: 4, borderRadius: radius.full, backgroundColor: colors.textDisabled },
  details: { gap: spacing.md },
}));
