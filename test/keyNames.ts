const SYMBOL_KEY_NAMES: Record<string, string> = {
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Multiply',
  '/': 'Divide',
  '=': 'Equals',
  '%': 'Percent',
  '.': 'Decimal point',
};

/** Returns the accessible name of the key for each character of keys. */
export function getKeyNames(keys: string): string[] {
  return [...keys].map((character) => SYMBOL_KEY_NAMES[character] ?? character);
}
