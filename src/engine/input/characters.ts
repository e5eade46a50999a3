const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const SUPERSCRIPT_EQUIVALENTS = '0123456789+-';
const FULL_WIDTH_OFFSET = 0xff01 - '!'.charCodeAt(0);
/** The code points of zero in the Arabic-Indic, Persian and Devanagari scripts. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];

const REPLACEMENTS: [RegExp, string][] = [
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, ''],
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, ' '],
  [/[\u2010-\u2015−﹣➖]/g, '-'],
  [/➕/g, '+'],
  [/[×·⋅∙•∗✕✖⨯]/g, '*'],
  [/[÷∕⁄➗]/g, '/'],
  [/\*\*|ˆ/g, '^'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[‘’\u066c]/g, "'"],
  [/\u066b/g, '.'],
  [/\u066a/g, '%'],
  [/º/g, '°'],
  [/𝜋|Π/g, 'π'],
  [/(?:\b(?:US|CA|AU|NZ|HK|[ACR]))?\$|[€£¥₹₩₽₺₪₫₱฿￥]/g, ''],
  [/(^|[^A-Za-z_])(?:USD|EUR|GBP|CHF|CAD|AUD|JPY|INR)(?![A-Za-z_])/g, '$1'],
  [/(sinh?|cosh?|tanh?)⁻¹/gi, 'a$1'],
  [/log₂/gi, 'log2 '],
  [/log₁₀/gi, 'log '],
  [/\|([^|]+)\|/g, ' abs($1)'],
];

function convertSuperscripts(superscripts: string): string {
  if (superscripts === '²' || superscripts === '³') return superscripts;
  const exponent = superscripts.replace(
    /./g,
    (character) => SUPERSCRIPT_EQUIVALENTS[SUPERSCRIPTS.indexOf(character)],
  );
  return `^(${exponent})`;
}

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint < zero + 10);
  return String(codePoint - (zeroCodePoint ?? codePoint));
}

/** `1½` becomes `(1+1/2)`. NFKD decomposes ½ into 1, a fraction slash and 2. */
function convertVulgarFraction(
  _match: string,
  wholePart: string | undefined,
  glyph: string,
): string {
  const fraction = glyph.normalize('NFKD');
  return wholePart === undefined ? `(${fraction})` : `(${wholePart}+${fraction})`;
}

/** Replaces typographic and localized characters with the ones that the grammar uses. */
export function normalizeCharacters(text: string): string {
  const converted = text
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, convertDigit)
    .replace(/(?:\b(\d[\d.,]*)\s?)?([¼-¾⅐-⅞])/g, convertVulgarFraction);
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    converted,
  ).replace(/[⁰¹²³⁴-⁹⁺⁻]+/g, convertSuperscripts);
}
