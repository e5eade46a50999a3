import fc from 'fast-check';

import {
  compileExpression,
  DEFAULT_FORMAT_OPTIONS,
  deserializeValue,
  evaluateExpression,
  evaluateLive,
  formatExpression,
  formatNumber,
  FUNCTION_DEFINITIONS,
  normalizeInput,
  parseExpression,
  parseNumberInput,
  parseNumberList,
  serializeValue,
  toDecimalText,
  toNumber,
} from '.';

// A frozen clock keeps the evaluator's time limit out of the results.
jest.useFakeTimers();
fc.configureGlobal({ seed: 20270110, numRuns: 500 });

const context = fc.record({ angleUnit: fc.constantFrom('deg', 'rad') });
const decimal = fc.integer({ min: 1, max: 99_999 }).map((cents) => String(cents / 100));
const scientific = fc
  .tuple(decimal, fc.integer({ min: -60, max: 60 }))
  .map((parts) => parts.join('E'));
const unaryName = fc.constantFrom(
  ...FUNCTION_DEFINITIONS.filter((entry) => entry.minArgumentCount === 1).map(({ name }) => name),
);

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(decimal, scientific, fc.constantFrom('π', 'e', '√2', '0', '1', '2', '90')),
    fc.tuple(unaryName, tie('expression')).map(([name, operand]) => `${name}(${operand})`),
    fc
      .tuple(tie('expression'), fc.constantFrom(...'+-*/^', ' mod ', '*-'), tie('expression'))
      .map((parts) => `(${parts.join('')})`),
    fc.tuple(tie('expression'), fc.constantFrom(...'%²!')).map((parts) => `(${parts.join('')})`),
  ),
}));

/** Every operand is positive and no operation amplifies a rounding error much. */
const { wellConditioned } = fc.letrec((tie) => ({
  wellConditioned: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(decimal, fc.constant('x')),
    fc
      .tuple(fc.constantFrom('sqrt', 'cbrt', 'atan', 'tanh', 'asinh'), tie('wellConditioned'))
      .map(([name, operand]) => `${name}(${operand})`),
    fc
      .tuple(tie('wellConditioned'), fc.constantFrom(...'+*/'), tie('wellConditioned'))
      .map((parts) => `(${parts.join('')})`),
  ),
}));

const fragment = fc.constantFrom(
  ...'0123456789.,;+-*/^!%()²√πeEx {}~±=\n\t$½°|',
  ...['Ans', 'mod', '1E999', '{1/3}', '{~1E5}', ',000'],
  ...FUNCTION_DEFINITIONS.map(({ name }) => `${name}(`),
);
const arbitraryText = fc.oneof(
  fc.string({ unit: fragment, maxLength: 12 }),
  fc.string({ unit: 'binary' }),
);

const formatOptions = fc
  .tuple(
    fc.integer({ min: 0, max: 15 }),
    fc.constantFrom('auto', 'scientific', 'fixed'),
    fc.constantFrom([',', '.'], ['.', ','], [' ', ','], [' ', '.'], ['', '.']),
  )
  .map(([precision, notation, [groupSeparator, decimalSeparator]]) => ({
    precision,
    notation,
    groupSeparator,
    decimalSeparator,
  }));

/** Discards the run when `source` has no value. */
function evaluateOrDiscard(source, evaluationContext) {
  const result = evaluateExpression(source, evaluationContext);
  fc.pre(result.ok);
  return result.value;
}

it.each([
  ['evaluateExpression', (text) => evaluateExpression(text, { angleUnit: 'rad' })],
  ['formatExpression', (text) => formatExpression(text, DEFAULT_FORMAT_OPTIONS)],
  ['parseNumberInput', (text) => parseNumberInput(text, { decimalSeparator: ',' })],
  ['parseNumberList', (text) => parseNumberList(text, { decimalSeparator: '.' })],
])('%s throws for no input', (_name, processText) => {
  fc.assert(
    fc.property(fc.oneof(arbitraryText, expression), (text) => {
      expect(() => processText(text)).not.toThrow();
    }),
  );
});

it('reads stored text back to the same stored text', () => {
  fc.assert(
    fc.property(expression, context, (source, evaluationContext) => {
      const storedText = serializeValue(evaluateOrDiscard(source, evaluationContext));

      expect(serializeValue(deserializeValue(storedText))).toBe(storedText);
    }),
  );
});

it('reads stored text back to the same 30 digits', () => {
  fc.assert(
    fc.property(expression, context, (source, evaluationContext) => {
      const value = evaluateOrDiscard(source, evaluationContext);

      expect(toDecimalText(deserializeValue(serializeValue(value)))).toBe(toDecimalText(value));
    }),
  );
});

it('displays the same text live as after Equals', () => {
  fc.assert(
    fc.property(expression, context, formatOptions, (source, evaluationContext, options) => {
      const live = evaluateLive(source, evaluationContext, options);
      fc.pre(live.ok);

      const final = evaluateExpression(source, evaluationContext);

      expect(formatNumber(live.value, options)).toBe(formatNumber(final.value, options));
    }),
  );
});

it('agrees with floating point on well-conditioned expressions', () => {
  fc.assert(
    fc.property(wellConditioned, context, (source, { angleUnit }) => {
      const { evaluate } = compileExpression(parseExpression(`x*${source}`).node, 'x', {
        angleUnit,
      });

      const { value } = evaluateExpression(`x*${source}`, { angleUnit, variables: { x: '1.75' } });

      expect(toNumber(value) / evaluate(1.75)).toBeCloseTo(1, 12);
    }),
  );
});

it('reads a displayed expression back to the same value', () => {
  fc.assert(
    fc.property(expression, context, formatOptions, (source, evaluationContext, options) => {
      const value = evaluateOrDiscard(source, evaluationContext);

      const pasted = normalizeInput(formatExpression(source, options), options);
      // With a decimal comma, `mean(2,5)` has two readings and is refused.
      fc.pre(pasted.ok || pasted.error.code !== 'ambiguous_separator');

      expect(toDecimalText(evaluateExpression(pasted.source, evaluationContext).value)).toBe(
        toDecimalText(value),
      );
    }),
  );
});

it('reads a displayed result back to the number that it shows', () => {
  fc.assert(
    fc.property(scientific, formatOptions, (source, options) => {
      const text = formatNumber(evaluateOrDiscard(`-${source}/7`, { angleUnit: 'rad' }), options);
      const canonicalText = text.replaceAll(options.groupSeparator, '').replace(',', '.');

      const { value } = parseNumberInput(text, options);

      expect(toNumber(value)).toBe(Number(canonicalText.replaceAll('−', '-')));
    }),
  );
});
