import type { Random } from '../generator/template/random';
import type { RoleAnnotation } from '../generator/trainingExample';
import type { NumberStyle, VariableValues } from './sampleVariables';
import type { Story } from './story';

/** One stated value: as the question writes it, and as engine source. */
export interface Literal {
  text: string;
  source: string;
}

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );
const FRACTION_WORDS: Record<string, string[]> = {
  '1/2': ['half', 'one half', 'one-half'],
  '1/3': ['a third', 'one third', 'one-third'],
  '2/3': ['two thirds', 'two-thirds'],
  '1/4': ['a quarter', 'one fourth', 'one quarter'],
  '3/4': ['three quarters', 'three fourths', 'three-quarters'],
  '1/5': ['a fifth', 'one fifth'],
  '2/5': ['two fifths'],
  '3/5': ['three fifths'],
};
const MONEY_FORMATS = ['$#', '$#', '$#', '$#', '$#', '$ #', '# dollars', '# dollars', '#', '#'];
const RARE_MONEY_FORMATS = ['£#', '€#', '# bucks', '# euros', '#$', '# rupees'];
const MAX_DENOMINATOR = 24;
const MAX_YEAR = 2040;
const LABELLED_ROLES = ['quantity', 'price', 'payment'];

/** Returns null when a stated value has no short exact notation, such as 10/3 as a price. */
export function formatLiterals(
  story: Story,
  statedVariables: string[],
  values: VariableValues,
  style: NumberStyle,
  random: Random,
): Map<string, Literal> | null {
  const wordProbability = random.pick([0, 0, 0, 0.2, 0.8]);
  const hasFractions =
    style.measureNotation === 'fraction' &&
    Object.values(story.variables).some((definition) =>
      ['measure', 'portion'].includes(definition),
    );
  const literals = new Map<string, Literal>();
  for (const name of statedVariables) {
    const value = values.get(name) ?? NaN;
    const isInWords = random.nextBoolean(wordProbability);
    const isShare =
      story.variables[name] === 'fraction' || (hasFractions && story.variables[name] === 'portion');
    let literal: Literal | null;
    if (story.variables[name] === 'percent') literal = formatPercent(value, random);
    else if (Number.isInteger(value)) literal = formatInteger(value, isInWords, random);
    else if (hasFractions && style.fractionDecimalPlaces !== null)
      literal = createLiteral(Number(value.toFixed(style.fractionDecimalPlaces)));
    else if (isShare || hasFractions) literal = formatFraction(value, isInWords && isShare, random);
    else literal = formatDecimal(value);
    if (literal === null) return null;
    literals.set(name, literal);
  }
  return literals;
}

/** Replaces the variable placeholders of text, and annotates those that the formula uses. */
export function insertLiterals(
  text: string,
  literals: Map<string, Literal>,
  usedVariables: string[],
  random: Random,
): { question: string; roles: RoleAnnotation[] } {
  const moneyFormat = random.pick(random.nextBoolean(0.1) ? RARE_MONEY_FORMATS : MONEY_FORMATS);
  const roles: RoleAnnotation[] = [];
  let question = '';
  for (const part of text.split(/(\$?\{\w+\})/)) {
    const [, currencySign, name] = /^(\$?)\{(\w+)\}$/.exec(part) ?? [];
    const literal = literals.get(name);
    if (!literal) {
      question += part;
      continue;
    }
    const [prefix, suffix] = currencySign ? moneyFormat.split('#') : ['', ''];
    const numberText = currencySign ? formatMoneyDigits(literal, prefix) : literal.text;
    const start = question.length + prefix.length;
    if (usedVariables.includes(name)) {
      const role = LABELLED_ROLES.includes(name) ? name : 'operand';
      roles.push({ start, end: start + numberText.length, role });
    }
    question += prefix + numberText + suffix;
  }
  return { question, roles };
}

function formatMoneyDigits({ text, source }: Literal, prefix: string): string {
  if (/^\d+\.\d$/.test(text)) return `${text}0`;
  return prefix && /[a-z]/.test(text) ? source : text;
}

function formatPercent(value: number, random: Random): Literal {
  const percent = Math.round(value * 100);
  return { text: percent + random.pick(['%', '%', '%', ' percent']), source: `${percent}%` };
}

function formatInteger(value: number, isInWords: boolean, random: Random): Literal {
  const source = value < 0 ? `(${value})` : String(value);
  if (isInWords && value in NUMBER_WORDS) return { text: NUMBER_WORDS[value], source };
  const isGrouped = value > MAX_YEAR && random.nextBoolean(0.35);
  return { text: isGrouped ? value.toLocaleString('en-US') : String(value), source };
}

function formatDecimal(value: number): Literal | null {
  return /^\d+\.\d{1,3}$/.test(String(value)) ? createLiteral(value) : null;
}

function createLiteral(value: number): Literal {
  return { text: String(value), source: String(value) };
}

function formatFraction(value: number, isInWords: boolean, random: Random): Literal | null {
  for (let denominator = 2; denominator <= MAX_DENOMINATOR; denominator++) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(value * denominator - numerator) > 1e-6) continue;
    const wholePart = Math.floor(value);
    const digits = `${wholePart > 0 ? `${wholePart} ` : ''}${numerator % denominator}/${denominator}`;
    const text = isInWords ? random.pick(FRACTION_WORDS[digits] ?? [digits]) : digits;
    return { text, source: `(${numerator}/${denominator})` };
  }
  return null;
}
