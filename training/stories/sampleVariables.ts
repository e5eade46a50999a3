import { compile, type EvalFunction } from 'mathjs';

import type { Random } from '../generator/template/random';
import type { Story } from './story';

/** Drawn once a story, so that its numbers are of one magnitude and notation. */
export interface NumberStyle {
  maxCount: number;
  measureNotation: 'integer' | 'decimal' | 'fraction';
  /** Where set, a fraction is written as a decimal of this length: 0.3333. */
  fractionDecimalPlaces: number | null;
  hasCents: boolean;
}

export type VariableValues = Map<string, number>;

const MAX_COUNTS = [9, 15, 20, 50, 50, 99, 99, 99, 500, 999, 9999, 99999];
const DENOMINATORS = [2, 3, 4, 4, 5, 6, 8, 8, 10, 12];
const PERCENTS = [5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 65, 70, 75, 80, 90];

const DISTRIBUTIONS: Record<string, (style: NumberStyle, random: Random) => number> = {
  count: (style, random) => random.nextInteger(2, style.maxCount),
  factor: (style, random) => random.nextInteger(2, Math.min(style.maxCount, 99)),
  small: (_, random) => random.nextInteger(2, random.pick([6, 9, 12, 24])),
  price: (style, random) => sampleMoney(random.pick([3, 9, 20, 60]), style, random),
  money: (style, random) => sampleMoney(Math.min(style.maxCount * 2, 5000), style, random),
  measure: sampleMeasure,
  fraction: (_, random) => sampleFraction(random),
  portion: (style, random) =>
    style.measureNotation === 'fraction' ? sampleFraction(random) : random.nextInteger(1, 35) / 40,
  percent: (_, random) => random.pick(PERCENTS) / 100,
};

const compiledFormulas = new Map<string, EvalFunction>();

export function sampleNumberStyle(random: Random): NumberStyle {
  return {
    maxCount: random.pick(MAX_COUNTS),
    measureNotation: random.pick(['integer', 'integer', 'decimal', 'decimal', 'fraction']),
    fractionDecimalPlaces: random.pick([null, null, null, 4, 10]),
    hasCents: random.nextBoolean(0.5),
  };
}

/** Also draws x and y, the variables of distractor sentences. */
export function sampleVariables(
  story: Story,
  omittedTerms: string[],
  style: NumberStyle,
  random: Random,
): VariableValues {
  const values: VariableValues = new Map();
  const definitions = { x: random.pick(['count', 'small']), y: 'factor', ...story.variables };
  for (const [name, definition] of Object.entries(definitions)) {
    const value = definition.startsWith('=')
      ? evaluateFormula(definition.slice(1), values)
      : sampleDistribution(definition, style, random);
    values.set(name, omittedTerms.includes(name) ? 0 : value);
  }
  return values;
}

/** Rounds to 12 significant digits, which removes binary floating-point error. */
export function evaluateFormula(formula: string, values: VariableValues): number {
  const compiled = compiledFormulas.get(formula) ?? compile(formula);
  compiledFormulas.set(formula, compiled);
  return Number(compiled.evaluate(values).toPrecision(12));
}

function sampleDistribution(definition: string, style: NumberStyle, random: Random): number {
  if (definition in DISTRIBUTIONS) return DISTRIBUTIONS[definition](style, random);
  const [minimum, maximum, step = 1] = definition.split(/\.\.|\//).map(Number);
  if (!(maximum >= minimum)) throw new SyntaxError(`Unknown distribution "${definition}"`);
  const stepCount = random.nextInteger(0, Math.round((maximum - minimum) / step));
  return Number((minimum + stepCount * step).toPrecision(12));
}

function sampleMoney(maximum: number, style: NumberStyle, random: Random): number {
  if (!style.hasCents) return random.nextInteger(2, maximum);
  const cents = random.pick([0, 25, 50, 50, 75, 99, 49, 20, random.nextInteger(1, 99)]);
  return (random.nextInteger(cents === 0 ? 1 : 0, maximum) * 100 + cents) / 100;
}

function sampleMeasure(style: NumberStyle, random: Random): number {
  if (style.measureNotation === 'integer') return random.nextInteger(2, style.maxCount);
  const wholePart = random.pick([0, random.nextInteger(0, Math.min(style.maxCount, 20))]);
  if (style.measureNotation === 'fraction') return wholePart + sampleFraction(random);
  const scale = random.pick([10, 10, 100, 4, 8]);
  return (wholePart * scale + random.nextInteger(1, scale - 1)) / scale;
}

function sampleFraction(random: Random): number {
  const denominator = random.pick(DENOMINATORS);
  return random.nextInteger(1, denominator - 1) / denominator;
}
