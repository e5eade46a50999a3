import { DEFAULT_FORMAT_OPTIONS } from '../src/engine';
import type { ToolContext } from '../src/features/tools/form/toolEvaluation';

export function createToolContext(variables: Record<string, string> = {}): ToolContext {
  return {
    evaluationContext: { angleUnit: 'deg', variables },
    formatOptions: DEFAULT_FORMAT_OPTIONS,
    today: '2027-01-10',
  };
}
