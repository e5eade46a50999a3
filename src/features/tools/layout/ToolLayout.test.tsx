import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/tip-split';
const AMOUNT_MESSAGE = 'Enter an amount of 0 or more.';

async function listEntries(services) {
  return services.database.db.selectFrom('history_entries').selectAll().execute();
}

describe('before any input', () => {
  it('shows a prompt', async () => {
    await renderApp({ route });

    expect(screen.getByText('Enter the bill to see each share.')).toBeOnTheScreen();
  });

  it('disables Save', async () => {
    await renderApp({ route });

    expect(screen.getByRole('button', { name: 'Save to history' })).toBeDisabled();
  });
});

describe('validation', () => {
  it('withholds the error while the user types', async () => {
    const { user } = await renderApp({ route });

    await user.type(getField('Bill'), '-5', { skipBlur: true });

    expect(screen.queryByText(AMOUNT_MESSAGE)).not.toBeOnTheScreen();
  });

  it('shows the error after 600 ms idle', async () => {
    const { user } = await renderApp({ route });
    await user.type(getField('Bill'), '-5', { skipBlur: true });

    await advanceTime(600);

    expect(screen.getByText(AMOUNT_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the error on blur', async () => {
    const { user } = await renderApp({ route });

    await user.type(getField('Bill'), '-5');

    expect(screen.getByText(AMOUNT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('keyboard toolbar', () => {
  it('inserts an operator at the caret', async () => {
    const { user } = await renderApp({ route });
    await user.type(getField('Bill'), '4020', { skipBlur: true });
    fireEvent(getField('Bill'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });

    await pressButton(user, 'Sign and operators');
    await pressButton(user, 'Plus');

    expect(getField('Bill')).toHaveDisplayValue('40+20');
  });

  it('closes on Done', async () => {
    const { user } = await renderApp({ route });
    await user.type(getField('Bill'), '40', { skipBlur: true });

    await pressButton(user, 'Done');

    expect(screen.queryByRole('button', { name: 'Next field' })).not.toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('stores one entry however often it is pressed', async () => {
    const { user, services } = await renderApp({ route });
    fillFields({ Bill: '86' });

    await pressButton(user, 'Save to history');
    await pressButton(user, 'Saved to history');

    expect(await listEntries(services)).toHaveLength(1);
  });

  it('is offered again after an edit', async () => {
    const { user } = await renderApp({ route });
    fillFields({ Bill: '86' });
    await pressButton(user, 'Save to history');
    await screen.findByRole('button', { name: 'Saved to history' });

    fillFields({ Bill: '87' });

    expect(screen.getByRole('button', { name: 'Save to history' })).toBeEnabled();
  });

  it('lets History reopen the tool filled in', async () => {
    const { user } = await renderApp({ route: '/tools' });
    await pressButton(user, 'Tip & Split');
    fillFields({ Bill: '86' });
    await pressButton(user, 'Save to history');
    fillFields({ Bill: '1' });
    await pressButton(user, 'Back');

    await user.press(screen.getByRole('tab', { name: 'History' }));
    await pressButton(user, /86\.00 \+ 15%, 2 people/);
    await pressButton(user, 'Open in Tip & Split');

    expect(getField('Bill')).toHaveDisplayValue('86');
  });
});

describe('Reset', () => {
  it('restores the initial form', async () => {
    const { user } = await renderApp({ route });
    fillFields({ Bill: '86' });

    await pressButton(user, 'Reset');

    expect(getField('Bill')).toHaveDisplayValue('');
  });

  it('can be undone', async () => {
    const { user } = await renderApp({ route });
    fillFields({ Bill: '86' });
    await pressButton(user, 'Reset');

    await pressButton(user, 'Undo');

    expect(getField('Bill')).toHaveDisplayValue('86');
  });
});

it('copies the result without grouping when it is pressed', async () => {
  const { user, services } = await renderApp({ route });
  fillFields({ Bill: '8600' });

  await user.press(getResult('Each of 2 pays: 4,945.00'));

  expect(await services.clipboard.readText()).toBe('4945.00');
});

it('keeps the inputs after leaving the tool', async () => {
  const { user } = await renderApp({ route: '/tools' });
  await pressButton(user, 'Tip & Split');
  fillFields({ Bill: '86' });

  await pressButton(user, 'Back');
  await pressButton(user, 'Tip & Split');

  expect(getField('Bill')).toHaveDisplayValue('86');
});

it('reads and shows a decimal comma where the locale uses one', async () => {
  const locale = {
    languageTag: 'de-DE',
    decimalSeparator: ',',
    groupSeparator: '.',
    uses24HourClock: true,
  };
  const { user } = await renderApp({ route, services: { locale } });

  await user.type(getField('Bill'), '2000,4');

  expect(getResult('Each of 2 pays: 1.150,23')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  const selectClosedState = jest.mocked(useKeyboardState).getMockImplementation();
  beforeEach(() =>
    jest
      .mocked(useKeyboardState)
      .mockImplementation((select) => select({ isVisible: true, height: 320 })),
  );
  afterEach(() => jest.mocked(useKeyboardState).mockImplementation(selectClosedState));

  it('collapses the result on a small screen', async () => {
    await renderApp({ route, window: { width: 320, height: 568 } });

    fillFields({ Bill: '86' });

    expect(screen.queryByText('Total')).not.toBeOnTheScreen();
  });

  it('keeps the result expanded while three rows fit', async () => {
    await renderApp({ route });

    fillFields({ Bill: '86' });

    expect(screen.getByText('Total')).toBeOnTheScreen();
  });
});

it('replaces a segmented control with a picker at large text', async () => {
  await renderApp({ route, window: { fontScale: 1.5 } });

  expect(screen.getByRole('button', { name: 'Tip, 15%' })).toBeOnTheScreen();
});
