import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressKeys, renderApp } from '../../../../test/renderApp';

const SHEET_CLOSE_MS = 300;

async function openNewVariable(name: string, value: string) {
  const app = await renderApp();
  await pressButton(app.user, 'Variables');
  await pressButton(app.user, 'Add variable');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Value'), value);
  return app;
}

async function addVariable(name: string, value: string) {
  const app = await openNewVariable(name, value);
  await pressButton(app.user, 'Save');
  await advanceTime(SHEET_CLOSE_MS);
  return app;
}

it('invites the first variable', async () => {
  const { user } = await renderApp();
  await pressButton(user, 'Variables');
  expect(screen.getByText('Add a variable to reuse values')).toBeOnTheScreen();
});

it('stores a value typed as an expression exactly', async () => {
  const { user } = await addVariable('third', '1/3');
  await pressButton(user, /^third,/);
  await advanceTime(SHEET_CLOSE_MS);
  await pressKeys(user, '*3');
  expect(await screen.findByRole('button', { name: 'Live result: 1' })).toBeOnTheScreen();
});

it('refuses a reserved name', async () => {
  await openNewVariable('sin', '0.5');
  await advanceTime(700);
  expect(screen.getByRole('alert')).toHaveTextContent(/“sin” is a built-in function/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('refuses a value that cannot be evaluated', async () => {
  await openNewVariable('rate', '1/0');
  await advanceTime(700);
  expect(screen.getByRole('alert')).toHaveTextContent('Can’t divide by zero');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('renames a variable and keeps every digit of its value', async () => {
  const { user, services } = await addVariable('a', 'ln(2)');
  const selectVariables = () =>
    services.database.db.selectFrom('variables').select(['name', 'value']).execute();
  const [{ value }] = await selectVariables();

  await pressButton(user, 'Edit a');
  fireEvent.changeText(screen.getByLabelText('Name'), 'b');
  await pressButton(user, 'Save');

  expect(await selectVariables()).toEqual([{ name: 'b', value }]);
});

it('restores a deleted variable from the toast', async () => {
  const { user } = await addVariable('rent', '1450');
  await pressButton(user, 'Edit rent');
  await pressButton(user, 'Delete');
  await advanceTime(SHEET_CLOSE_MS);
  expect(screen.queryByRole('button', { name: 'rent, 1,450' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Undo', disabled: false }));

  expect(await screen.findByRole('button', { name: 'rent, 1,450' })).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  const { user } = await openNewVariable('rent', '1450');
  await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
