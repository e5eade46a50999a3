import { compile, type EvalFunction } from 'mathjs';
import { pickInteger, pickItem } from './sampling';
import type { Random, Story } from './story';

/** Drawn once a story, so that its numbers are of one magnitude and notation. */
export interface NumberStyle {
  maxCount: number;
  measureNotation: 'integer' | 'decimal' | 'fraction';
  hasCents: boolean;
}

export type VariableValues = Map<string, number>;

const MAX_COUNTS = [9, 15, 20, 50, 50, 99, 99, 99, 500, 999, 9999, 99999];
const DENOMINATORS = [2, 3, 4, 4, 5, 6, 8, 8, 10, 12];
const PERCENTS = [5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 65, 70, 75, 80, 90];

const DISTRIBUTIONS: Record<string, (style: NumberStyle, random: Random) => number> = {
  count: (style, random) => pickInteger(2, style.maxCount, random),
  factor: (style, random) => pickInteger(2, Math.min(style.maxCount, 99), random),
  small: (_, random) => pickInteger(2, pickItem([6, 9, 12, 24], random), random),
  price: (style, random) => sampleMoney(pickItem([3, 9, 20, 60], random), style, random),
  money: (style, random) => sampleMoney(Math.min(style.maxCount * 2, 5000), style, random),
  measure: sampleMeasure,
  fraction: (_, random) => sampleFraction(random),
  portion: (style, random) =>
    style.measureNotation === 'fraction' ? sampleFraction(random) : pickInteger(1, 35, random) / 40,
  percent: (_, random) => pickItem(PERCENTS, random) / 100,
};

const compiledFormulas = new Map<string, EvalFunction>();

export function sampleNumberStyle(random: Random): NumberStyle {
  return {
    maxCount: pickItem(MAX_COUNTS, random),
    measureNotation: pickItem(['integer', 'integer', 'decimal', 'decimal', 'fraction'], random),
    hasCents: random() < 0.5,
  };
}

/** Also draws x and y, the variables of distractor sentences. */
export function sampleVariables(story: Story, style: NumberStyle, random: Random): VariableValues {
  const values: VariableValues = new Map();
  const definitions = { x: pickItem(['count', 'small'], random), y: 'factor', ...story.variables };
  for (const [name, definition] of Object.entries(definitions)) {
    const value = definition.startsWith('=')
      ? evaluateFormula(definition.slice(1), values)
      : sampleDistribution(definition, style, random);
    values.set(name, value);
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
  const stepCount = pickInteger(0, Math.round((maximum - minimum) / step), random);
  return Number((minimum + stepCount * step).toPrecision(12));
}

function sampleMoney(maximum: number, style: NumberStyle, random: Random): number {
  if (!style.hasCents) return pickInteger(2, maximum, random);
  const cents = pickItem([0, 25, 50, 50, 75, 99, 49, 20, pickInteger(1, 99, random)], random);
  return (pickInteger(cents === 0 ? 1 : 0, maximum, random) * 100 + cents) / 100;
}

function sampleMeasure(style: NumberStyle, random: Random): number {
  if (style.measureNotation === 'integer') return pickInteger(2, style.maxCount, random);
  const wholePart = pickItem([0, pickInteger(0, Math.min(style.maxCount, 20), random)], random);
  if (style.measureNotation === 'fraction') return wholePart + sampleFraction(random);
  const scale = pickItem([10, 10, 100, 4, 8], random);
  return (wholePart * scale + pickInteger(1, scale - 1, random)) / scale;
}

function sampleFraction(random: Random): number {
  const denominator = pickItem(DENOMINATORS, random);
  return pickInteger(1, denominator - 1, random) / denominator;
}
