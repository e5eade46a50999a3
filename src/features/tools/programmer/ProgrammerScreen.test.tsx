import { screen } from '@testing-library/react-native';

import { pressButton, pressKeys, renderApp } from '../../../../test/renderApp';
import { chooseOption } from '../../../../test/toolActions';

const route = '/tools/programmer';

function getBaseRow(name) {
  return screen.getByRole('radio', { name });
}

async function pasteText(text) {
  const { user, services } = await renderApp({ route });
  await services.clipboard.writeText(text);
  await pressButton(user, 'Paste');
}

it('shows the live result in every base', async () => {
  const { user } = await renderApp({ route });

  await pressKeys(user, '12');
  await pressButton(user, 'XOR');
  await pressKeys(user, '32');

  for (const name of ['HEX 2C', 'DEC 44', 'OCT 54', 'BIN 0010 1100']) {
    expect(getBaseRow(name)).toBeOnTheScreen();
  }
});

it('keeps the operands when the base changes', async () => {
  const { user } = await renderApp({ route });
  await pressKeys(user, '15+');

  await chooseOption(user, 'HEX F');
  await pressKeys(user, 'A');

  expect(getBaseRow('DEC 25')).toBeOnTheScreen();
});

it('continues from the result after Equals', async () => {
  const { user } = await renderApp({ route });

  await pressKeys(user, '1+2=*4');

  expect(getBaseRow('DEC 12')).toBeOnTheScreen();
});

it('starts a new calculation with a digit after Equals', async () => {
  const { user } = await renderApp({ route });

  await pressKeys(user, '1+2=7');

  expect(getBaseRow('DEC 7')).toBeOnTheScreen();
});

it('disables the digits outside the base', async () => {
  const { user } = await renderApp({ route });

  await chooseOption(user, 'OCT 0');

  expect(screen.getByRole('button', { name: '8' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '7' })).toBeEnabled();
});

it('flips the sign bit in the bit editor', async () => {
  const { user } = await renderApp({ route });
  await pressButton(user, 'Bits');

  await user.press(screen.getByRole('checkbox', { name: 'Bit 63' }));

  expect(getBaseRow('HEX 8000 0000 0000 0000')).toBeOnTheScreen();
});

it('says that it cannot divide by zero', async () => {
  const { user } = await renderApp({ route });

  await pressKeys(user, '7/0');

  expect(screen.getByText('Can’t divide by zero')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to history' })).toBeDisabled();
});

it('pastes a number with a base prefix', async () => {
  await pasteText('0xFF');

  expect(await screen.findByRole('radio', { name: 'DEC 255' })).toBeOnTheScreen();
});

it('names the invalid digit of pasted text', async () => {
  await pasteText('12G4');

  expect(await screen.findByText('“G” isn’t a decimal digit')).toBeOnTheScreen();
});

it('saves the result to history', async () => {
  const { user } = await renderApp({ route });
  await pressKeys(user, '1+2');

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
