import { isConstant, sortParts, type Part, type Term } from './term';

function isPercentEntity(term: Term): boolean {
  return term.type === 'entity' && term.isPercent;
}

function getKey(term: Term): string {
  return JSON.stringify(term, (key, value) => (key === 'entityIndex' ? undefined : value));
}

function joinParts(type: 'sum' | 'product', parts: Part[]): Term {
  return parts.length === 1 && !parts[0].isInverse ? parts[0].term : { type, parts };
}

/** The engine reads `base + percent` as an increase of base. */
export function applyPercent(base: Term, percent: Part): Term {
  return {
    type: 'operation',
    symbol: percent.isInverse ? '-' : '+',
    operands: [base, percent.term],
  };
}

/** Returns the `± p%` of a factor `1 ± p%`. */
function getPercentChange({ term, isInverse }: Part): Part | null {
  if (isInverse) return null;
  if (term.type === 'operation' && '+-'.includes(term.symbol) && isConstant(term.operands[0], 1)) {
    return { term: term.operands[1], isInverse: term.symbol === '-' };
  }
  return null;
}

/** `25% × 100 ÷ 100` is `25%`, and a constant factor of 1 has no effect. */
function cancelConstants(parts: readonly Part[]): Part[] {
  const factor = parts.find((part) => !part.isInverse && isConstant(part.term, 100));
  const divisor = parts.find((part) => isConstant(part.term, part.isInverse ? 100 : 0.01));
  const remaining = parts.filter(
    (part) =>
      !isConstant(part.term, 1) && !(factor && divisor && (part === factor || part === divisor)),
  );
  return remaining.length > 0 ? remaining : [...parts];
}

/** `a × (1 + p%) ÷ b` becomes `(a + p%) ÷ b`. */
function simplifyProduct(allParts: readonly Part[]): Term {
  const parts = sortParts(cancelConstants(allParts));
  const changes = parts.flatMap((part) => getPercentChange(part) ?? []);
  const factors = parts.filter((part) => !part.isInverse && getPercentChange(part) === null);
  if (changes.length === 0 || factors.length === 0) return joinParts('product', parts);
  const term = changes.reduce(applyPercent, joinParts('product', factors));
  const divisors = parts.filter((part) => part.isInverse);
  return joinParts('product', [{ term, isInverse: false }, ...divisors]);
}

/** Returns p when part is `± base × p%`. */
function getPercentOf(base: Term, { term }: Part): Term | null {
  if (term.type !== 'product' || term.parts.some((part) => part.isInverse)) return null;
  const percent = term.parts.find((part) => isPercentEntity(part.term));
  const rest = term.parts.filter((part) => part !== percent);
  return percent && getKey(joinParts('product', rest)) === getKey(base) ? percent.term : null;
}

function simplifySum(parts: readonly Part[]): Term {
  for (const base of parts.filter((part) => !part.isInverse)) {
    for (const change of parts) {
      const isChangeOfOne =
        isConstant(base.term, 1) && isPercentEntity(change.term) && parts.length === 2;
      const percent = isChangeOfOne ? change.term : getPercentOf(base.term, change);
      if (percent === null) continue;
      const term = applyPercent(base.term, { term: percent, isInverse: change.isInverse });
      const rest = parts.filter((part) => part !== base && part !== change);
      return joinParts('sum', [{ term, isInverse: false }, ...rest]);
    }
  }
  // In `1 - 20% - 30%` the engine would compound the percents, so they are added first.
  const percents = parts.filter((part) => isPercentEntity(part.term));
  const haveEqualSigns = percents.every((part) => part.isInverse === percents[0].isInverse);
  if (percents.length < 2 || percents.length === parts.length || !haveEqualSigns) {
    return joinParts('sum', [...parts]);
  }
  const total: Term = {
    type: 'sum',
    parts: percents.map(({ term }) => ({ term, isInverse: false })),
  };
  const rest = parts.filter((part) => !percents.includes(part));
  return { type: 'sum', parts: [...rest, { term: total, isInverse: percents[0].isInverse }] };
}

/** Rewrites equivalent forms to one, so that the decoder learns a single way to say each thing. */
export function simplifyTerm(term: Term): Term {
  if (term.type === 'operation') return { ...term, operands: term.operands.map(simplifyTerm) };
  if (!('parts' in term)) return term;
  const parts = term.parts.flatMap((part) => {
    // A nested product is flattened before it is simplified, so that its constants can cancel.
    const child =
      part.term.type === 'product' && term.type === 'product' ? part.term : simplifyTerm(part.term);
    if (child.type !== term.type) return [{ term: child, isInverse: part.isInverse }];
    return child.parts.map((inner) => ({
      term: simplifyTerm(inner.term),
      isInverse: inner.isInverse !== part.isInverse,
    }));
  });
  return term.type === 'sum' ? simplifySum(parts) : simplifyProduct(parts);
}
