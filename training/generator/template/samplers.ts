import { formatOrdinal, spellInteger } from './numberWords';
import type { Random } from './random';

export interface SampledValue {
  /** The surface form in the question. */
  text: string;
  value: number;
  /** Engine source, where it differs from the decimal value. */
  source?: string;
}

export type Sampler = (random: Random, min: number, max: number) => SampledValue;

const DENOMINATOR_NAMES: Record<number, string> = {
  3: 'third',
  4: 'quarter',
  5: 'fifth',
  6: 'sixth',
  8: 'eighth',
  10: 'tenth',
};
const MONEY_FORMATS = ['#', '#', '#', '#', '#', '$#', '$#', '$#', '$#', '$#', '$#', '# dollars'];
const RARE_MONEY_FORMATS = ['# dollars', '# bucks', '#$', '£#', '€#', '# euros', '# dollar'];
const PERCENT_FORMATS = ['#%', '#%', '#%', '#%', '#%', '#%', '# percent', '# percent'];
const RARE_PERCENT_FORMATS = ['# %', '# per cent', '# pct'];

/** Log-uniform over a wide positive range, so that small values stay common. */
function sampleMagnitude(random: Random, min: number, max: number): number {
  if (min > 0 && max / min > 8) return min * (max / min) ** random.nextFloat();
  return min + (max - min) * random.nextFloat();
}

function sampleInteger(random: Random, min: number, max: number): number {
  const value = Math.floor(sampleMagnitude(random, Math.ceil(min), Math.floor(max) + 1));
  if (value < 100 || random.nextBoolean(value < 10_000 ? 0.45 : 0.15)) return value;
  const roundedValue = Number(value.toPrecision(random.pick([1, 2, 2, 3])));
  return roundedValue >= min && roundedValue <= max ? roundedValue : value;
}

function sampleDecimal(random: Random, min: number, max: number): number {
  const value = sampleMagnitude(random, min, max);
  return Number(value < 1 ? value.toPrecision(2) : value.toFixed(random.pick([1, 1, 2])));
}

function formatDigits(random: Random, value: number): string {
  if (value >= 1e6 && value % 1e5 === 0 && random.nextBoolean(0.6)) {
    return `${value / 1e6} million`;
  }
  if (value >= 2000 && value < 1e6 && value % 500 === 0 && random.nextBoolean(0.3)) {
    return `${value / 1000}k`;
  }
  return value >= 1000 && random.nextBoolean(0.5) ? value.toLocaleString('en-US') : String(value);
}

function formatNumber(random: Random, value: number): string {
  const isSpellable = Number.isInteger(value) && value >= 0 && (value < 200 || value % 100 === 0);
  if (isSpellable && random.nextBoolean(value <= 12 ? 0.18 : 0.05)) {
    return spellInteger(value, random.pick([' ', '-']));
  }
  return formatDigits(random, value);
}

function sampleNumber(random: Random, min: number, max: number): SampledValue {
  const isInteger = max - min >= 1 && random.nextBoolean(max > 2000 ? 0.95 : 0.72);
  const value = (isInteger ? sampleInteger : sampleDecimal)(random, min, max);
  return { value, text: formatNumber(random, value) };
}

function sampleMoney(random: Random, min: number, max: number): SampledValue {
  const magnitude = sampleMagnitude(random, min, max);
  const hasCents = max - min < 1 || magnitude < 1 || (magnitude < 500 && random.nextBoolean(0.4));
  const value = hasCents ? Number(magnitude.toFixed(2)) : sampleInteger(random, min, max);
  const format = random.pick(random.nextBoolean(0.12) ? RARE_MONEY_FORMATS : MONEY_FORMATS);
  const formatWhole = format.startsWith('# ') ? formatNumber : formatDigits;
  const digits = hasCents ? value.toFixed(2) : formatWhole(random, value);
  return { value, text: format.replace('#', digits) };
}

function samplePercent(random: Random, min: number, max: number): SampledValue {
  const isInteger = max - min >= 1 && random.nextBoolean(max > 20 ? 0.88 : 0.55);
  const value = (isInteger ? sampleInteger : sampleDecimal)(random, min, max);
  const format = random.pick(random.nextBoolean(0.06) ? RARE_PERCENT_FORMATS : PERCENT_FORMATS);
  const digits = format.includes('%') ? String(value) : formatNumber(random, value);
  return { value, source: `${value}%`, text: format.replace('#', digits) };
}

function sampleFraction(random: Random): SampledValue {
  const denominator = random.pick([2, 3, 3, 4, 4, 5, 6, 7, 8, 8, 9, 10, 12, 16]);
  const numerator = random.nextInteger(1, denominator - 1);
  const source = `${numerator}/${denominator}`;
  const name = DENOMINATOR_NAMES[denominator];
  const text =
    name && random.nextBoolean(0.25)
      ? `${spellInteger(numerator, ' ')} ${name}${numerator > 1 ? 's' : ''}`
      : source;
  return { value: numerator / denominator, source, text };
}

function sampleMixedNumber(random: Random, min: number, max: number): SampledValue {
  const whole = random.nextInteger(min, max);
  const fraction = sampleFraction(random);
  const separator = /^\d/.test(fraction.text) && random.nextBoolean(0.8) ? ' ' : ' and ';
  return { value: whole + fraction.value, text: whole + separator + fraction.text };
}

function sampleList(random: Random, min: number, max: number): SampledValue {
  const sampleItem = random.pick([sampleNumber, sampleNumber, sampleNumber, sampleMoney]);
  const items = Array.from({ length: random.pick([2, 3, 3, 3, 4, 4, 4, 5, 5, 6, 7, 8, 10]) }, () =>
    sampleItem(random, min, max),
  );
  const separator = random.pick([', ', ', ', ', ', ' ']);
  const lastSeparator = random.pick([separator, separator, ' and ', `${separator}and `]);
  const texts = items.map(({ text, value }) => (separator === ' ' ? String(value) : text));
  return {
    value: items.length,
    source: items.map(({ value }) => value).join(','),
    text: texts.slice(0, -1).join(separator) + lastSeparator + texts[texts.length - 1],
  };
}

function createSampler(
  sampleValue: (random: Random, min: number, max: number) => number,
  formatValue: (random: Random, value: number) => string,
): Sampler {
  return (random, min, max) => {
    const value = sampleValue(random, min, max);
    return { value, text: formatValue(random, value) };
  };
}

const sampleUniformInteger = (random: Random, min: number, max: number): number =>
  random.nextInteger(Math.ceil(min), Math.floor(max));

export const SAMPLERS: Record<string, Sampler> = {
  integer: createSampler(sampleInteger, formatNumber),
  decimal: createSampler(sampleDecimal, formatDigits),
  digits: createSampler(sampleUniformInteger, (_, value) => String(value)),
  ordinal: createSampler(sampleUniformInteger, (_, value) => formatOrdinal(value)),
  binary: createSampler(sampleInteger, (_, value) => value.toString(2)),
  octal: createSampler(sampleInteger, (_, value) => value.toString(8)),
  hex: createSampler(sampleInteger, (random, value) =>
    random.nextBoolean(0.5) ? value.toString(16) : value.toString(16).toUpperCase(),
  ),
  number: sampleNumber,
  money: sampleMoney,
  percent: samplePercent,
  fraction: sampleFraction,
  mixed: sampleMixedNumber,
  list: sampleList,
};
