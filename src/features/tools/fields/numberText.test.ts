import { DEFAULT_FORMAT_OPTIONS } from '../../../engine';
import { toDisplayText, toggleSign, toStoredText } from './numberText';

const COMMA_GROUPING = DEFAULT_FORMAT_OPTIONS;
const PERIOD_GROUPING = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '.', decimalSeparator: ',' };

describe('toDisplayText', () => {
  it.each([
    ['1234567.5', COMMA_GROUPING, '1,234,567.5'],
    ['1234567.5', PERIOD_GROUPING, '1.234.567,5'],
    ['1.234', PERIOD_GROUPING, '1,234'],
    ['1000+2000', COMMA_GROUPING, '1000+2000'],
  ])('shows %s in the user’s format', (storedText, options, expected) => {
    expect(toDisplayText(storedText, options)).toBe(expected);
  });
});

describe('toStoredText', () => {
  it.each([
    ['200,0000', '2000000'],
    ['200,00', '20000'],
    ['200,000+', '200000+'],
    ['200,5', '2005'],
    ['', ''],
  ])('drops its own group separators when 200,000 is edited to "%s"', (editedText, expected) => {
    expect(toStoredText(editedText, '200000', COMMA_GROUPING)).toBe(expected);
  });

  it('keeps a typed comma, which the decimal pad may offer as the decimal mark', () => {
    expect(toStoredText('1,234,', '1234', COMMA_GROUPING)).toBe('1234,');
  });

  it('keeps the separators of pasted text', () => {
    expect(toStoredText('1.234,56', '200000', COMMA_GROUPING)).toBe('1.234,56');
  });

  it('stores a decimal comma as a period', () => {
    expect(toStoredText('1.234,', '1234', PERIOD_GROUPING)).toBe('1234.');
  });
});

describe('toggleSign', () => {
  it.each([
    ['40', '−40'],
    ['−40', '40'],
    ['-40', '40'],
    ['', '−'],
    ['−2+3', '−(−2+3)'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
