import {
  FUNCTION_DEFINITIONS,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  type EngineError,
  type InputError,
} from '../../engine';

const MAX_QUOTED_LENGTH = 16;
const LOGARITHM_MESSAGE = 'Logarithms need a number above 0';

/** By the name of the function or operation that raised the `domain` error. */
const DOMAIN_MESSAGES: Readonly<Record<string, string>> = {
  ln: LOGARITHM_MESSAGE,
  log: LOGARITHM_MESSAGE,
  log2: LOGARITHM_MESSAGE,
  sqrt: 'No real square root below 0',
  root: 'This root has no real value',
  power: 'This power has no real value',
  factorial: 'Factorial needs a whole number from 0',
  asin: 'asin needs a value from −1 to 1',
  acos: 'acos needs a value from −1 to 1',
  acosh: 'acosh needs a value of 1 or more',
  atanh: 'atanh needs a value between −1 and 1',
  tan: 'tan is undefined at this angle',
  sec: 'sec is undefined at this angle',
  csc: 'csc is undefined at this angle',
  cot: 'cot is undefined at this angle',
  nCr: 'nCr needs whole numbers from 0',
  nPr: 'nPr needs whole numbers from 0',
  gcd: 'gcd needs whole numbers',
  lcm: 'lcm needs whole numbers',
  round: 'round needs a whole number of places',
};

function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function getArgumentCountMessage(name: string): string {
  const definition = FUNCTION_DEFINITIONS.find((candidate) => candidate.name === name);
  if (!definition) return 'A function has the wrong number of values';
  const { minArgumentCount: min, maxArgumentCount: max } = definition;
  if (min === max) return `${name} takes ${min} ${min === 1 ? 'value' : 'values'}`;
  return `${name} takes ${min} or ${max === min + 1 ? max : 'more'} values`;
}

/** Returns what the user reads for an error of the engine or of its input parser. */
export function getErrorMessage(error: EngineError | InputError): string {
  const subject = 'fragment' in error ? error.fragment : error.name;
  const quotedSubject = subject ? quoteText(subject) : 'this';
  // An input error's fragment is the whole call, such as ln(0).
  const [functionName] = (subject ?? '').split('(');
  switch (error.code) {
    case 'empty':
      return 'Enter a number';
    case 'incomplete':
      return 'Finish the calculation first';
    case 'syntax':
      return subject ? `Can’t read ${quotedSubject}` : 'Can’t read this calculation';
    case 'unknown_name':
      return `No variable or function named ${quotedSubject}`;
    case 'argument_count':
      return getArgumentCountMessage(functionName);
    case 'division_by_zero':
      return 'Can’t divide by zero';
    case 'domain':
      return DOMAIN_MESSAGES[functionName] ?? 'Undefined for this value';
    case 'too_large':
      return 'Too large';
    case 'too_small':
      return 'Too close to zero';
    case 'too_long':
      return `Too long: the limit is ${MAX_EXPRESSION_LENGTH.toLocaleString('en-US')} characters`;
    case 'too_deep':
      return `Too many nested levels: the limit is ${MAX_NESTING_DEPTH}`;
    case 'precision_limit':
      return 'Can’t get reliable digits for this';
    case 'ambiguous_separator':
      return `Is ${quotedSubject} one number or two?`;
    case 'invalid_grouping':
      return `Check the separators in ${quotedSubject}`;
    case 'ambiguous_space':
      return `Is ${quotedSubject} one number? Remove the space or add a sign`;
  }
}
