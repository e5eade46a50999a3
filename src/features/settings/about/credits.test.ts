import packageManifest from '../../../../package.json';
import creditData from './credits.json';

it('credits every direct dependency', () => {
  const creditedNames = creditData.sections.flatMap(({ credits }) =>
    credits.map(({ name }) => name),
  );

  expect(creditedNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});
