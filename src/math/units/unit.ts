export const UNIT_CATEGORIES = [
  'length',
  'mass',
  'temperature',
  'area',
  'volume',
  'speed',
  'time',
  'data',
  'energy',
  'power',
  'pressure',
  'angle',
  'fuel-economy',
] as const;

export type UnitCategory = (typeof UNIT_CATEGORIES)[number];

export interface Unit {
  /** Stored in history payloads, so an id never changes. */
  id: string;
  category: UnitCategory;
  name: string;
  pluralName: string;
  symbol: string;
  /** Exact engine expression. base = (value + offset) × toBaseFactor. */
  toBaseFactor: string;
  /** Exact decimal; only temperature scales have one. */
  offset?: string;
  /** When true, base = toBaseFactor ÷ value. */
  isReciprocal?: boolean;
  /** Spellings other than the name, plural name and symbol. */
  aliases: readonly string[];
}

/** Aliases are comma-separated, and "(s)" stands for both the singular and the plural. */
type UnitRow = [
  id: string,
  name: string,
  symbol: string,
  toBaseFactor: string,
  aliases?: string,
  overrides?: Partial<Pick<Unit, 'pluralName' | 'offset' | 'isReciprocal'>>,
];

function expandAliases(aliasList: string): string[] {
  if (aliasList === '') return [];
  return aliasList
    .split(', ')
    .flatMap((alias) =>
      alias.includes('(s)') ? [alias.replace('(s)', ''), alias.replace('(s)', 's')] : [alias],
    );
}

/** Pluralizes the head noun: "mile per hour" becomes "miles per hour". */
function pluralizeName(name: string): string {
  const qualifierIndex = name.search(/ (per|of) /);
  const head = qualifierIndex < 0 ? name : name.slice(0, qualifierIndex);
  const pluralHead = `${head}s`
    .replace(/oots$/, 'eet')
    .replace(/nchs$/, 'nches')
    .replace(/urys$/, 'uries');
  return pluralHead + name.slice(head.length);
}

/** Rows are in display order. */
export function defineUnits(category: UnitCategory, rows: readonly UnitRow[]): Unit[] {
  return rows.map(([id, name, symbol, toBaseFactor, aliasList = '', overrides]) => ({
    id,
    category,
    name,
    pluralName: pluralizeName(name),
    symbol,
    toBaseFactor,
    aliases: expandAliases(aliasList),
    ...overrides,
  }));
}
