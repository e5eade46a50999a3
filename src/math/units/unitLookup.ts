import type { Unit } from './unit';
import { getUnit, UNITS } from './unitTable';

/** Second readings of a spelling, used when the first is of the wrong category: "8 oz in ml". */
const ALTERNATIVE_UNIT_IDS = new Map([
  ['ounce', 'us-fluid-ounce'],
  ['ounces', 'us-fluid-ounce'],
  ['oz', 'us-fluid-ounce'],
  ['c', 'us-cup'],
  ['m', 'minute'],
]);

/** Symbols that differ from a byte's only in case, and so are lost when case is folded. */
const BIT_UNIT_IDS = new Map([
  ['Mb', 'megabit'],
  ['Gb', 'gigabit'],
]);

/** Folds case, British spelling, hyphens, periods, curly quotes and superscripts. */
export function normalizeUnitName(text: string): string {
  return text
    .toLowerCase()
    .replace(/(met|lit)re/g, '$1er')
    .replace(/μ/g, 'µ')
    .replace(/º/g, '°')
    .replace(/[’′]/g, "'")
    .replace(/[”″]/g, '"')
    .replace(/²|\^2/g, '2')
    .replace(/³|\^3/g, '3')
    .replace(/[\s.·-]+/g, ' ')
    .replace(/ ?([/°]) ?/g, '$1')
    .trim();
}

function listSpellings(unit: Unit): string[] {
  return [unit.name, unit.pluralName, unit.symbol, ...unit.aliases].map(normalizeUnitName);
}

let cachedUnitsBySpelling: Map<string, Unit[]> | undefined;

/** Maps each normalized spelling to its units, in table order. Built on first use. */
export function getUnitsBySpelling(): ReadonlyMap<string, readonly Unit[]> {
  if (cachedUnitsBySpelling) return cachedUnitsBySpelling;
  const unitsBySpelling = new Map<string, Unit[]>();
  for (const unit of UNITS) {
    for (const spelling of new Set(listSpellings(unit))) {
      unitsBySpelling.set(spelling, [...(unitsBySpelling.get(spelling) ?? []), unit]);
    }
  }
  cachedUnitsBySpelling = unitsBySpelling;
  return unitsBySpelling;
}

/** Returns every unit that text can name, most likely first. A case-exact symbol (mW, MW) wins. */
export function findUnits(text: string): Unit[] {
  const bitUnitId = BIT_UNIT_IDS.get(text.trim());
  if (bitUnitId) return [getUnit(bitUnitId)];
  const spelling = normalizeUnitName(text);
  const matches = getUnitsBySpelling().get(spelling) ?? [];
  const symbolMatches = matches.filter((unit) => unit.symbol === text.trim());
  const alternativeId = ALTERNATIVE_UNIT_IDS.get(spelling);
  const alternatives = alternativeId ? [getUnit(alternativeId)] : [];
  return [...new Set([...symbolMatches, ...matches, ...alternatives])];
}

/** Returns the units with a word that starts with query, exact spellings first. */
export function searchUnits(query: string): Unit[] {
  const prefix = normalizeUnitName(query);
  const partialMatches = UNITS.filter((unit) =>
    [...listSpellings(unit), normalizeUnitName(unit.category)].some((spelling) =>
      ` ${spelling}`.includes(` ${prefix}`),
    ),
  );
  return [...new Set([...(getUnitsBySpelling().get(prefix) ?? []), ...partialMatches])];
}
