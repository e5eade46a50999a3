import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { getErrorMessage } from '../../../components/numbers/errorMessages';
import { InlineError } from '../../../components/numbers/InlineError';
import { type EvaluationResult, formatValue } from '../../../engine';
import { useEditor } from '../../../state/editor/EditorProvider';
import { useFormatOptions, useSettings } from '../../../state/settings/useSettings';
import { useDebouncedValue } from '../../../state/useDebouncedValue';
import type { DisplayMetrics } from './displayMetrics';
import { EvaluationProgress } from './EvaluationProgress';
import { ExpressionField } from './ExpressionField';
import { LiveResult } from './LiveResult';
import { useErrorShake } from './useErrorShake';

/** Most evaluations end sooner, and would only flash the progress indicator. */
const PROGRESS_DELAY_MS = 120;

interface DraftViewProps {
  width: number;
  height: number;
  metrics: DisplayMetrics;
  liveEvaluation: EvaluationResult | null;
  onOpenMenu: () => void;
  onOpenResult: () => void;
}

/** The expression being typed, above its live result, an error or the progress of Equals. */
export function DraftView(props: DraftViewProps): ReactNode {
  const { width, height, metrics, liveEvaluation, onOpenMenu, onOpenResult } = props;
  const draft = useEditor((state) => state.draft);
  const error = useEditor((state) => state.error);
  const isEvaluating = useEditor((state) => state.isEvaluating);
  const isEvaluationSlow = useDebouncedValue(isEvaluating, PROGRESS_DELAY_MS) && isEvaluating;
  const hasLiveAnswers = useSettings((settings) => settings.liveAnswers);
  const options = useFormatOptions();
  const shakeStyle = useErrorShake(error);
  const isBlank = draft.tokens.length === 0 && !error;

  function renderStatus(): ReactNode {
    if (isEvaluationSlow) return <EvaluationProgress />;
    if (error) return <InlineError message={getErrorMessage(error)} />;
    if (!liveEvaluation || !hasLiveAnswers) return null;
    if (!liveEvaluation.ok) return <InlineError message={getErrorMessage(liveEvaluation.error)} />;
    const formatted = formatValue(liveEvaluation.value, options);
    return (
      <LiveResult
        key={formatted.text}
        formatted={formatted}
        width={width}
        fontSize={metrics.liveResultSize}
        onPress={onOpenResult}
      />
    );
  }

  return (
    <>
      <Animated.View style={shakeStyle}>
        <ExpressionField
          draft={draft}
          width={width}
          maxHeight={height - metrics.liveRowHeight}
          minFontSize={metrics.minExpressionSize}
          maxFontSize={isBlank ? metrics.placeholderSize : metrics.maxExpressionSize}
          onLongPress={onOpenMenu}
        />
      </Animated.View>
      {!isBlank && (
        <View style={[styles.status, { minHeight: metrics.liveRowHeight }]}>{renderStatus()}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', justifyContent: 'center' },
});
