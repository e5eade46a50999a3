import { type ReactNode, useCallback } from 'react';

import { RootChart } from '../../../components/charts/RootChart';
import { SegmentedControl } from '../../../components/controls';
import { FittedText } from '../../../components/numbers/FittedText';
import type { Computation } from '../../../math/computation';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useLayout } from '../../../theme';
import type { ToolInputs } from '../../../tool-catalog';
import type { ToolContext } from '../form/toolEvaluation';
import { useComputation } from '../form/useComputation';
import { useToolContext } from '../form/useTool';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateEquation } from './evaluateEquation';
import { evaluateSystem } from './evaluateSystem';
import { SingleEquationForm } from './SingleEquationForm';
import { SolutionList } from './SolutionList';
import { createPrompt, type SolverEvaluation } from './solverEvaluation';
import { SystemForm } from './SystemForm';

const MODE_OPTIONS = [
  { value: 'single', label: 'One equation' },
  { value: 'simultaneous', label: 'Simultaneous' },
] as const;
const PENDING_EVALUATION = createPrompt('Searching for solutions…');
const CHART_HEIGHT = 116;
const SMALL_CHART_HEIGHT = 72;
const NOTE_HEIGHT = 18;
const STATEMENT_FONT_SIZE = 34;

function* evaluateSolver(
  inputs: ToolInputs<'equation-solver'>,
  context: ToolContext,
): Computation<SolverEvaluation> {
  return inputs.mode === 'single'
    ? yield* evaluateEquation(inputs, context)
    : evaluateSystem(inputs, context);
}

export function EquationSolverScreen(): ReactNode {
  const { inputs, updateInputs } = useToolInputs('equation-solver');
  const context = useToolContext();
  const { isCompact, isLandscape } = useLayout();
  const evaluate = useCallback(() => evaluateSolver(inputs, context), [inputs, context]);
  const evaluation = useComputation(evaluate) ?? PENDING_EVALUATION;
  const { result } = evaluation;
  const isSingle = inputs.mode === 'single';
  const chartHeight = isCompact && !isLandscape ? SMALL_CHART_HEIGHT : CHART_HEIGHT;

  function renderResult(isSaved: boolean): ReactNode {
    if (!result) return null;
    if (result.lines.length > 0) return <SolutionList lines={result.lines} isFinal={isSaved} />;
    return (
      <FittedText
        text={result.text}
        variant="displayMedium"
        size={STATEMENT_FONT_SIZE}
        isFinal={isSaved}
      />
    );
  }

  return (
    <ToolLayout
      toolId="equation-solver"
      evaluation={evaluation}
      renderResult={renderResult}
      chart={result?.chart && <RootChart {...result.chart} style={{ height: chartHeight }} />}
      detailHeight={isSingle ? chartHeight : NOTE_HEIGHT}
    >
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => updateInputs({ mode })}
      />
      {isSingle ? (
        <SingleEquationForm evaluation={evaluation} />
      ) : (
        <SystemForm evaluation={evaluation} />
      )}
    </ToolLayout>
  );
}
