import { DEFAULT_FORMAT_OPTIONS, deserializeValue, formatValue, isStoredValue } from '../../engine';
import type { HistoryEntry } from './historyEntry';

const TYPED_FORM_BY_SYMBOL: Record<string, string> = {
  '×': '*',
  '·': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '²': '^2',
  '³': '^3',
  '√': 'sqrt',
  π: 'pi',
  ß: 'ss',
};
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(TYPED_FORM_BY_SYMBOL).join('')}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes the differences of case, accents, symbol forms and spacing around operators. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(SYMBOL_PATTERN, (symbol) => TYPED_FORM_BY_SYMBOL[symbol])
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-+*/^=]) ?/g, '$1')
    .trim();
}

/** `1,199.10` and `1 199.10` become `1199.10`. */
function removeCommaGrouping(text: string): string {
  return text.replace(/(\d)(?:,(?=\d|$)| (?=\d{3}))/g, '$1');
}

/** `1.199,10` and `1 199,10` become `1199.10`. */
function convertDecimalComma(text: string): string {
  return text.replace(/(\d)[. ](?=\d{3})/g, '$1').replace(/(\d),(?=\d|$)/g, '$1.');
}

/** Returns the normalized text, followed by its ungrouped form where that differs. */
export function createSearchText(text: string | null): string {
  const normalizedText = normalizeText(text ?? '');
  const forms = new Set([
    normalizedText,
    removeCommaGrouping(normalizedText),
    normalizedText.replace(/\d{1,3}(?:\.\d{3})+,\d+|\d{1,3}(?:\.\d{3}){2,}/g, convertDecimalComma),
  ]);
  return [...forms].join('\n');
}

/** Returns the fraction that the list shows beside the decimal, or ''. */
function getFractionText(storedText: string | null): string {
  if (storedText === null || !isStoredValue(storedText)) return '';
  const { fraction } = formatValue(deserializeValue(storedText), DEFAULT_FORMAT_OPTIONS);
  if (!fraction) return '';
  return `${fraction.isNegative ? '-' : ''}${fraction.numerator}/${fraction.denominator}`;
}

export function createEntrySearchText(entry: HistoryEntry): string {
  const result = `${entry.resultText} ${entry.resultUnit ?? ''}`;
  return [entry.input, result, getFractionText(entry.resultExact)].map(createSearchText).join('\n');
}

/**
 * Splits `query` into terms, each a list of alternative spellings.
 * An entry matches when it contains one spelling of every term.
 */
export function parseSearchQuery(query: string, decimalSeparator: string): string[][] {
  const convertNumbers = decimalSeparator === ',' ? convertDecimalComma : removeCommaGrouping;
  const terms = normalizeText(query).match(/(?:\d (?=\d{3})|\S)+/g) ?? [];
  return terms.map((term) => [...new Set([term, convertNumbers(term)])]);
}
