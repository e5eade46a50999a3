import { Rational } from '../../engine';
import { DENOMINATOR_WORDS } from './numberWords';
import { applyScales, readCardinal, type NumberReading } from './readCardinal';
import { joinAlternatives, matchAt } from './searchText';

export interface FractionReading extends NumberReading {
  /** Engine source that keeps the written numerator and denominator: `42/56`. */
  source: string;
}

const DENOMINATORS = joinAlternatives(DENOMINATOR_WORDS.keys());
const SLASH_PATTERN = /(\d+)\/([1-9]\d*)(?![\d/_]|\.\d)(?:(?:st|nd|rd|th)s?\b)?/y;
const HALF_PATTERN = /(?:half|halved?|halves|halving)\b/y;
const ARTICLE_PATTERN = /an?(?= )/y;
const DENOMINATOR_PATTERN = new RegExp(`([ -])(${DENOMINATORS})(s?)\\b`, 'y');
const MIXED_SEPARATOR_PATTERN = / and | & |[ -]?/y;
const ARTICLE_BEFORE_SCALE_PATTERN = /(?: of)? an?(?= (?:dozen|million|billion)\b)/y;
const COIN_PATTERN = /\b(?:dimes?|nickels?|penny|pennies|coins?|cents?|piggy|arcade)\b/;
// What follows "a third" when it is a fraction and not an ordinal, as in "a third day".
const FRACTION_FOLLOWER_PATTERN =
  /$|[^a-z ]| (?:[^a-z]|(?:of|off|as|an?|the|more|less|plus|minus|times|divided|and|is|are|were|to|in|into|on|by|from|cup|mile|inch|pound|teaspoon|tablespoon|gallon|acre|million)\b)/y;

// prettier-ignore
const VULGAR_FRACTIONS = new Map([
  ['½', [1, 2]], ['⅓', [1, 3]], ['⅔', [2, 3]], ['¼', [1, 4]], ['¾', [3, 4]], ['⅕', [1, 5]],
  ['⅖', [2, 5]], ['⅗', [3, 5]], ['⅘', [4, 5]], ['⅙', [1, 6]], ['⅚', [5, 6]], ['⅛', [1, 8]],
  ['⅜', [3, 8]], ['⅝', [5, 8]], ['⅞', [7, 8]],
]);

export const VULGAR_FRACTION_CHARACTERS = [...VULGAR_FRACTIONS.keys()].join('');

function createFraction(
  numerator: bigint | number,
  denominator: bigint | number,
  end: number,
): FractionReading {
  return { value: Rational.of(numerator, denominator), source: `${numerator}/${denominator}`, end };
}

/** Reads `two thirds`, `1 fifth` or `a quarter`, but not `5 third graders` or `14 quarters`. */
function readSpokenFraction(text: string, index: number): FractionReading | null {
  const article = matchAt(ARTICLE_PATTERN, text, index);
  const numerator = article
    ? { value: Rational.ONE, end: index + article[0].length }
    : readCardinal(text, index);
  const match = numerator?.value.isInteger() && matchAt(DENOMINATOR_PATTERN, text, numerator.end);
  if (!numerator || !match) return null;

  const [matchedText, separator, word, pluralSuffix] = match;
  const count = numerator.value.toNumber();
  const end = numerator.end + matchedText.length;
  const isFollowedLikeFraction = matchAt(FRACTION_FOLLOWER_PATTERN, text, end) !== null;
  const isOrdinal = article
    ? word !== 'half' && !isFollowedLikeFraction && !text.endsWith('and ', index)
    : count > 1 && pluralSuffix === '' && separator === ' ' && !text.startsWith(' of', end);
  const isCoinCount =
    word === 'quarter' &&
    !text.startsWith(' of', end) &&
    (count % 2 === 0 || count > 3 || COIN_PATTERN.test(text));
  if (isOrdinal || isCoinCount) return null;
  return createFraction(numerator.value.numerator, DENOMINATOR_WORDS.get(word) ?? 1, end);
}

function readSimpleFraction(text: string, index: number): FractionReading | null {
  const vulgarFraction = VULGAR_FRACTIONS.get(text[index]);
  if (vulgarFraction) return createFraction(vulgarFraction[0], vulgarFraction[1], index + 1);
  const slash = text[index - 1] === '/' ? null : matchAt(SLASH_PATTERN, text, index);
  if (slash) return createFraction(BigInt(slash[1]), BigInt(slash[2]), index + slash[0].length);
  const half = matchAt(HALF_PATTERN, text, index);
  if (half) return createFraction(1, 2, index + half[0].length);
  return readSpokenFraction(text, index);
}

/** Reads `1 1/2`, `1½` or `two and a half`. */
function readMixedNumber(text: string, index: number): FractionReading | null {
  const whole = readCardinal(text, index);
  const separator = whole?.value.isInteger() && matchAt(MIXED_SEPARATOR_PATTERN, text, whole.end);
  if (!whole || !separator) return null;
  const fractionStart = whole.end + separator[0].length;
  // Only "and" joins words: "3 half gallons" and "3-1/2" are not mixed numbers.
  const isSpoken = /[a-z]/.test(text[fractionStart] ?? '');
  if (separator[0] === '-' || (isSpoken && separator[0] !== ' and ')) return null;
  const fraction = readSimpleFraction(text, fractionStart);
  if (!fraction || fraction.value.compare(Rational.ONE) >= 0) return null;
  // "has 8 and half of them" continues a sentence.
  if (text.startsWith(' of the', fraction.end) && isSpoken) return null;
  const value = whole.value.add(fraction.value);
  return createFraction(value.numerator, value.denominator, fraction.end);
}

/** Reads a fraction or a mixed number, with any scale word: `half a dozen`. */
export function readFraction(text: string, index: number): FractionReading | null {
  const fraction = readSimpleFraction(text, index) ?? readMixedNumber(text, index);
  if (!fraction) return null;
  const article = matchAt(ARTICLE_BEFORE_SCALE_PATTERN, text, fraction.end);
  const scaled = applyScales(text, { ...fraction, end: fraction.end + (article?.[0].length ?? 0) });
  return scaled.end === fraction.end ? fraction : { ...scaled, source: scaled.value.toString() };
}
