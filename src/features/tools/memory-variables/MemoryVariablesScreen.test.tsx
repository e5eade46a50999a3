import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../../test/createTestDatabase';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { saveMemoryValue } from '../../../db/memoryRepository';
import { saveVariable } from '../../../db/variableRepository';

const ROUTE = '/tools/memory-variables';

async function renderFilledTool() {
  const database = await createTestDatabase();
  await saveMemoryValue(database.db, '75');
  const variable = { name: 'rent', value: '1450', updatedAt: '2027-01-10T09:00:00.000Z' };
  await saveVariable(database.db, variable, 'rent');
  return renderApp({ route: ROUTE, services: { database } });
}

it.each([
  ['Use memory', '75'],
  ['rent, 1,450', 'rent'],
])('opens the calculator on “%s”', async (buttonName, expected) => {
  const { user } = await renderFilledTool();
  await pressButton(user, buttonName);
  expect(await screen.findByRole('button', { name: `Expression: ${expected}` })).toBeOnTheScreen();
});

it('restores cleared memory from the toast', async () => {
  const { user } = await renderFilledTool();
  await pressButton(user, 'Clear memory');
  expect(screen.getByRole('button', { name: /^In memory: 0/ })).toBeOnTheScreen();

  await pressButton(user, 'Undo');

  expect(screen.getByRole('button', { name: /^In memory: 75/ })).toBeOnTheScreen();
});

it('saves the memory and the variables to history', async () => {
  const { user, services } = await renderFilledTool();
  await pressButton(user, 'Save to history');
  const [entry] = await services.database.db.selectFrom('history_entries').selectAll().execute();
  expect(JSON.parse(entry.payload_json).outputs).toEqual({
    memory: '75',
    ans: null,
    variables: { rent: '1450' },
  });
});

it('disables the memory actions while memory is zero', async () => {
  await renderApp({ route: ROUTE });
  expect(screen.getByRole('button', { name: 'Use memory' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Clear memory' })).toBeDisabled();
});
