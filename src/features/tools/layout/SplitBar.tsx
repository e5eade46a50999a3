import type { ReactNode } from 'react';

import { ProportionBar } from '../../../components/charts/ProportionBar';
import type { SplitResult } from '../form/toolEvaluation';

/** The height of a SplitBar with one row of statistics under it. */
export const SPLIT_DETAIL_HEIGHT = 60;

export function SplitBar({ result: { split, statistics } }: { result: SplitResult }): ReactNode {
  const [primary, secondary] = statistics;
  return (
    <ProportionBar
      primaryValue={split[0]}
      secondaryValue={split[1]}
      summary={`${primary.label} ${primary.value} against ${secondary.label} ${secondary.value}`}
    />
  );
}
