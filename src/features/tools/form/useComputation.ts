import { useEffect, useMemo, useState } from 'react';

import { type Computation, runTimeSlice } from '../../../math/computation';

/**
 * Runs the computation that the memoized start returns, and gives null until it has finished. A
 * quick one finishes during the render. A slow one continues in time slices between events, and is
 * abandoned when start changes.
 */
export function useComputation<Result>(start: () => Computation<Result>): Result | null {
  const run = useMemo(() => {
    const computation = start();
    return { computation, firstStep: runTimeSlice(computation) };
  }, [start]);
  const [finished, setFinished] = useState<{ run: typeof run; result: Result } | null>(null);

  useEffect(() => {
    if (run.firstStep.done) return undefined;
    let timer = setTimeout(function continueRun(): void {
      const step = runTimeSlice(run.computation);
      if (step.done) setFinished({ run, result: step.value });
      else timer = setTimeout(continueRun, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [run]);

  if (run.firstStep.done) return run.firstStep.value;
  return finished?.run === run ? finished.result : null;
}
