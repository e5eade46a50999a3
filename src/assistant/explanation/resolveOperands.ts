import { toNumber, type Step, type Value } from '../../engine';

/** A number from the question, and what the question calls it. */
export interface NamedValue {
  value: number;
  /** "red apples" or "Fred’s pumpkins", with no article. */
  noun: string;
  /** True when the number reads well before the noun: "5 red apples", but not "900 rent". */
  isCount: boolean;
  role?: string;
}

/** An operand is the result of an earlier step, a named value, or a plain number. */
export interface Operand {
  value: Value;
  source?: ResolvedStep;
  namedValue?: NamedValue;
}

export interface ResolvedStep {
  step: Step;
  operands: Operand[];
}

/** Steps come in evaluation order, so the results that a step uses are on top of a stack. */
export function resolveOperands(steps: Step[], namedValues: NamedValue[]): ResolvedStep[] {
  const pendingSteps: ResolvedStep[] = [];
  const usedValues = new Set<NamedValue>();

  function findSource(value: Value): ResolvedStep | undefined {
    const lastStep = pendingSteps[pendingSteps.length - 1];
    const isMatch = pendingSteps.length > 0 && toNumber(lastStep.step.result) === toNumber(value);
    return isMatch ? pendingSteps.pop() : undefined;
  }

  function findNamedValue(value: Value): NamedValue | undefined {
    const matches = namedValues.filter((namedValue) => namedValue.value === toNumber(value));
    const namedValue = matches.find((match) => !usedValues.has(match)) ?? matches[0];
    usedValues.add(namedValue);
    return namedValue;
  }

  return steps.map((step) => {
    const sources = [...step.operands].reverse().map(findSource).reverse();
    const operands = step.operands.map((value, index): Operand => {
      const source = sources[index];
      return source ? { value, source } : { value, namedValue: findNamedValue(value) };
    });
    const resolvedStep = { step, operands };
    pendingSteps.push(resolvedStep);
    return resolvedStep;
  });
}
