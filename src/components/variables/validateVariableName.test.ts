import { validateVariableName } from './validateVariableName';

it.each(['g', 'tax_rate', 'x2', 'a'.repeat(16)])('accepts %s', (name) => {
  expect(validateVariableName(name, ['rent'])).toBeNull();
});

it.each([
  ['sin', 'built-in function'],
  ['ncr', 'built-in function'],
  ['ans', 'built-in name'],
  ['rent', 'already have'],
  ['2x', 'Start the name with a letter'],
  ['a'.repeat(17), '16 characters'],
  ['tax rate', 'no spaces'],
])('says why %s is refused', (name, expected) => {
  expect(validateVariableName(name, ['rent'])).toContain(expected);
});
