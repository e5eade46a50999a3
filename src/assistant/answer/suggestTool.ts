import type { ToolId } from '../../tool-catalog';

/** The first match wins, so specific topics come before general ones. */
const TOOL_KEYWORDS: readonly [ToolId, RegExp][] = [
  ['tip-split', /\b(?:tip\w*|gratuity|split\w*|bill)\b/],
  ['loan', /\b(?:loans?|mortgages?|borrow\w*|apr|financ\w+|house|repay\w*|monthly payments?)\b/],
  ['best-buy', /\b(?:cheap\w*|(?:better|best) (?:deal|value|buy)|unit price)\b/],
  ['discount-tax-margin', /\b(?:discount\w*|sale|off|tax\w*|vat|margins?|markups?|profit)\b/],
  ['savings', /\b(?:sav(?:e|ings?)|invest\w*|interest|compound\w*|grow\w*|deposits?|retire\w*)\b/],
  ['statistics', /\b(?:average|mean|median|mode|deviation|variance|quartiles?|histogram)\b/],
  ['primes', /\b(?:primes?|factor\w*|divisors?|gcd|lcm)\b/],
  ['programmer', /\b(?:binary|hex\w*|octal|bitwise|xor|base \d+|0x[\da-f]+)\b/],
  ['graph', /\b(?:graph|plot|curve|intersect\w*)\b/],
  ['equation-solver', /\b(?:solve|equations?|quadratic|roots)\b|[a-z].*=/],
  ['fractions', /\b(?:fractions?|simplify|numerator|denominator)\b/],
  ['percentages', /%|\bper ?cent\w*/],
  [
    'unit-converter',
    /\b(?:convert\w*|miles?|km|kg|feet|inch\w*|cups?|celsius|fahrenheit|ounces?)\b/,
  ],
  ['dates', /\b(?:dates?|days?|weeks?|weekdays?|birthday|until)\b/],
];

/** Suggests a tool for a question that the model could not answer. */
export function suggestTool(question: string): ToolId | null {
  const text = question.toLowerCase();
  return TOOL_KEYWORDS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
