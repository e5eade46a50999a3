import { parsePastedText } from './parsePastedText';

it.each([
  ['$1,250.50', '1250.50'],
  ['1.234,56', '1234.56'],
  ['rent × 12', 'rent*12'],
])('reads %s', (text, expected) => {
  const { source } = parsePastedText(text, '.', ['rent']);
  expect(source.replaceAll(' ', '').replace('×', '*')).toBe(expected);
});

it('names a word that is not a variable', () => {
  expect(parsePastedText('12 apples', '.', [])).toEqual({
    ok: false,
    error: { code: 'unknown_name', fragment: 'apples' },
  });
});

it('names a character that is not arithmetic', () => {
  expect(parsePastedText('12 & 3', '.', [])).toMatchObject({ error: { fragment: '&' } });
});
