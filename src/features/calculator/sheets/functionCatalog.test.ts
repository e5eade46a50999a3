import { evaluateExpression, FUNCTION_DEFINITIONS } from '../../../engine';
import { FUNCTION_CATEGORIES, searchFunctions } from './functionCatalog';

const entries = FUNCTION_CATEGORIES.flatMap((category) => category.entries);

function searchSignatures(query: string, categoryTitle: string | null = null) {
  return searchFunctions(query, categoryTitle).flatMap((category) =>
    category.entries.map((entry) => entry.signature),
  );
}

it('lists every function of the engine', () => {
  const listedNames = entries.map(({ input }) => input.name ?? input.operator);
  expect(listedNames).toEqual(expect.arrayContaining(FUNCTION_DEFINITIONS.map(({ name }) => name)));
});

it.each(['deg', 'rad'])('has an example that evaluates in %s for every entry', (angleUnit) => {
  const failingEntries = entries.filter(({ example, radianExample = example }) => {
    const source = angleUnit === 'rad' ? radianExample : example;
    return !evaluateExpression(source, { angleUnit }).ok;
  });
  expect(failingEntries).toEqual([]);
});

it('finds a function by what it does, in any case', () => {
  expect(searchSignatures(' Average ')).toEqual(['mean(…)']);
});

it('searches only the selected category', () => {
  expect(searchSignatures('', 'Constants')).toEqual(['π', 'e']);
});
