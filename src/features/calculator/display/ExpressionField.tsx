import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { type GestureResponderEvent, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { getExpressionSegments } from './expressionSegments';
import { Numeral } from '../../../components/numbers/Numeral';
import { formatExpression } from '../../../engine';
import { type Draft, getCaretIndexAt, getCaretOffset } from '../../../state/editor/draft';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { closeGroups, toSource } from '../../../state/editor/editorToken';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing } from '../../../theme';
import { Caret } from './Caret';
import {
  findNearestBoundary,
  layOutExpression,
  LINE_HEIGHT,
  WRAPPED_LINE_HEIGHT,
} from './expressionLayout';
import { SegmentView } from './SegmentView';
import { useClipboardCommands } from './useClipboardCommands';

const MAX_VISIBLE_LINE_COUNT = 2;

/** Room for the caret beyond the right margin, inside the scroll view's clip. */
const CARET_GUTTER = spacing.sm;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveLeft', label: 'Move cursor left' },
  { name: 'moveRight', label: 'Move cursor right' },
  { name: 'copy', label: 'Copy' },
  { name: 'paste', label: 'Paste' },
];

interface ExpressionFieldProps {
  draft: Draft;
  width: number;
  maxHeight: number;
  minFontSize: number;
  maxFontSize: number;
  onLongPress: () => void;
}

/** The expression being typed, with its own caret. It never opens the system keyboard. */
export const ExpressionField = memo(function ExpressionField(
  props: ExpressionFieldProps,
): ReactNode {
  const { draft, width, maxHeight, minFontSize, maxFontSize, onLongPress } = props;
  const { tokens, caretIndex } = draft;
  const options = useFormatOptions();
  const { moveCaret } = useEditorActions();
  const clipboard = useClipboardCommands();
  const scrollViewRef = useRef<ScrollView>(null);
  const segmentWidthsRef = useRef<number[]>([]);
  const touchRef = useRef({ locationX: 0, locationY: 0 });

  const source = toSource(tokens);
  const segments = useMemo(
    () => getExpressionSegments(toSource(closeGroups(tokens)), options),
    [tokens, options],
  );
  const { fontSize, lines } = layOutExpression(segments, width, minFontSize, maxFontSize);
  const lineHeight = Math.ceil(fontSize * (lines.length > 1 ? WRAPPED_LINE_HEIGHT : LINE_HEIGHT));
  const fittingLineCount = Math.max(1, Math.floor(maxHeight / lineHeight));
  const viewportHeight = Math.min(fittingLineCount, MAX_VISIBLE_LINE_COUNT) * lineHeight;

  const caretOffset = getCaretOffset(draft);
  const caretBoundary = segments.filter((segment) => segment.sourceEnd <= caretOffset).length;
  const caretLineIndex = lines.findIndex((line) => caretBoundary <= line.endIndex);

  const scrollToCaret = useCallback(() => {
    const y = Math.max(0, (caretLineIndex + 1) * lineHeight - viewportHeight);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [caretLineIndex, viewportHeight, lineHeight]);
  useEffect(scrollToCaret, [scrollToCaret, tokens]);

  const handleMeasure = useCallback((index: number, segmentWidth: number) => {
    segmentWidthsRef.current[index] = segmentWidth;
  }, []);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchRef.current = { locationX: nativeEvent.locationX, locationY: nativeEvent.locationY };
  }

  function handlePress(): void {
    const { locationX, locationY } = touchRef.current;
    const line = lines[Math.floor(locationY / lineHeight)];
    if (!line) return moveCaret(tokens.length);
    const boundary = findNearestBoundary(line, segmentWidthsRef.current, width - locationX);
    moveCaret(getCaretIndexAt(tokens, segments[boundary - 1]?.sourceEnd ?? 0));
  }

  const accessibilityHandlers: Record<string, () => void> = {
    moveLeft: () => moveCaret(caretIndex - 1),
    moveRight: () => moveCaret(caretIndex + 1),
    copy: clipboard.copyExpression,
    paste: clipboard.pasteExpression,
  };

  const caret = (
    <Caret
      key={`caret ${caretIndex} ${tokens.length}`}
      height={fontSize * (tokens.length === 0 ? 0.92 : 1.04)}
      isAtEnd={caretBoundary === segments.length}
    />
  );

  function renderLine(lineIndex: number): ReactNode[] {
    const { startIndex, endIndex } = lines[lineIndex];
    const views: ReactNode[] = segments
      .slice(startIndex, endIndex)
      .map((segment, offset) => (
        <SegmentView
          key={startIndex + offset}
          {...segment}
          index={startIndex + offset}
          fontSize={fontSize}
          isPending={segment.sourceEnd > source.length}
          onMeasure={handleMeasure}
        />
      ));
    if (lineIndex === caretLineIndex) views.splice(caretBoundary - startIndex, 0, caret);
    return views;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={lines.length * lineHeight > viewportHeight}
      onContentSizeChange={scrollToCaret}
      style={[styles.scrollView, { maxHeight: viewportHeight }]}
    >
      <Pressable
        testID="expression"
        role="button"
        aria-label={`Expression: ${formatExpression(source, options) || 'empty'}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => accessibilityHandlers[event.nativeEvent.actionName]?.()}
        onPressIn={handlePressIn}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={styles.content}
      >
        {lines.map((_, lineIndex) => (
          <View key={lineIndex} aria-hidden style={[styles.line, { height: lineHeight }]}>
            {renderLine(lineIndex)}
          </View>
        ))}
        {lines.length === 0 && (
          <View aria-hidden style={[styles.line, { height: lineHeight }]}>
            <Numeral variant="expression" size={fontSize} color="textSecondary">
              0
            </Numeral>
            {caret}
          </View>
        )}
      </Pressable>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginRight: -CARET_GUTTER },
  content: { paddingRight: CARET_GUTTER },
  // Touch locations are relative to the touched view, so that must be the field itself.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
