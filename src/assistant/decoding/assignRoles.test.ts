import { assignRoles } from './assignRoles';

const VOCABULARY = { intents: [], roles: [null, 'bill', 'rate'], concepts: [] };
const BILL = { id: 'bill', kinds: ['number'] };
const RATE = { id: 'rate', kinds: ['number', 'percent'] };

function findBestRoles(kinds, probabilities, roles) {
  const scores = probabilities.map((row) => Float32Array.from(row, Math.log));
  return assignRoles(
    kinds.map((kind) => ({ kind })),
    scores,
    roles,
    VOCABULARY,
  )[0].roles;
}

const BOTH_PREFER_BILL = [
  [0.1, 0.5, 0.4],
  [0.05, 0.9, 0.05],
];

it('gives a contested role to the entity that fits it best', () => {
  expect(findBestRoles(['number', 'number'], BOTH_PREFER_BILL, [BILL, RATE])).toEqual([
    'rate',
    'bill',
  ]);
});

it('gives a repeatable role to several entities', () => {
  const roles = [{ ...BILL, isRepeatable: true }, RATE];

  expect(findBestRoles(['number', 'number'], BOTH_PREFER_BILL, roles)).toEqual(['bill', 'bill']);
});

it('does not give a role to an entity of a kind that the role rejects', () => {
  expect(findBestRoles(['percent'], [[0.1, 0.7, 0.2]], [BILL, RATE])).toEqual(['rate']);
});
