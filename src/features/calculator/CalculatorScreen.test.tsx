import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestDatabase } from '../../../test/createTestDatabase';
import { advanceTime, pressButton, pressKeys, renderApp } from '../../../test/renderApp';
import { Key } from '../../components/keypad/Key';
import { saveSettingValue } from '../../db/settingsRepository';

function getExpression(text: string) {
  return screen.getByRole('button', { name: `Expression: ${text}` });
}

function findLiveResult(description: string) {
  return screen.findByRole('button', { name: `Live result: ${description}` });
}

function findResult(description: string) {
  return screen.findByRole('button', { name: `Result: ${description}` });
}

function selectSavedEntries(services) {
  return services.database.db
    .selectFrom('history_entries')
    .select(['input', 'result_text'])
    .execute();
}

async function renderWithSetting(key: string, value: unknown) {
  const database = await createTestDatabase();
  await saveSettingValue(database.db, key, value);
  return renderApp({ services: { database } });
}

async function pasteText({ user, services }, text: string) {
  await services.clipboard.writeText(text);
  await user.longPress(screen.getByTestId('expression'));
  await pressButton(user, 'Paste');
}

describe('typing', () => {
  it('shows the result before Equals', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '200+10%');
    expect(await findLiveResult('220')).toBeOnTheScreen();
  });

  it('shows no result for an incomplete expression', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '2+3*');
    await advanceTime(200);
    expect(screen.queryByTestId('live-result')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('renders the display and no key', async () => {
    const { user } = await renderApp();
    // A Key creates new props for its child on each render.
    const getChildProps = () => screen.UNSAFE_getAllByType(Key).map((key) => key.children[0].props);
    const propsBefore = getChildProps();

    await pressKeys(user, '7*6');

    expect(await findLiveResult('42')).toBeOnTheScreen();
    const renderedKeyCount = getChildProps().filter(
      (props, index) => props !== propsBefore[index],
    ).length;
    expect(propsBefore).not.toHaveLength(0);
    expect(renderedKeyCount).toBe(0);
  });

  it('repeats Backspace while it is held', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '12345');
    await user.longPress(screen.getByRole('button', { name: 'Backspace' }), { duration: 1000 });
    expect(getExpression('empty')).toBeOnTheScreen();
  });

  it('undoes a key press', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '12');
    await pressButton(user, 'Undo');
    expect(getExpression('1')).toBeOnTheScreen();
  });

  it('moves the caret through an accessibility action', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '12');
    fireEvent(getExpression('12'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLeft' },
    });
    await pressKeys(user, '+');
    expect(getExpression('1 + 2')).toBeOnTheScreen();
  });

  it('restores the unfinished expression and Ans after a restart', async () => {
    const { user, services, unmount } = await renderApp();
    await pressKeys(user, '6*7=+1');
    unmount();

    await renderApp({ services: { database: services.database } });

    expect(getExpression('Ans + 1')).toBeOnTheScreen();
    expect(await findLiveResult('43')).toBeOnTheScreen();
  });
});

describe('Equals', () => {
  it('saves one entry however often it is pressed', async () => {
    const { user, services } = await renderApp();
    await pressKeys(user, '0.1+0.2==');
    expect(await selectSavedEntries(services)).toEqual([{ input: '0.1+0.2', result_text: '0.3' }]);
  });

  it('announces the result with its fraction', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '1/3+1/6=');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Result: 1 over 2, equals 0.5',
    );
  });

  it('shows an error and saves nothing', async () => {
    const { user, services } = await renderApp();
    await pressKeys(user, '1/0=');
    expect(screen.getByRole('alert')).toHaveTextContent('Can’t divide by zero');
    expect(await selectSavedEntries(services)).toEqual([]);
  });

  it.each([
    ['1+1=', 'mediumImpact'],
    ['1/0=', 'warning'],
  ])('plays the haptic for %s', async (keys, expected) => {
    const { user, services } = await renderApp();
    await pressKeys(user, keys);
    expect(services.haptics.playFeedback).toHaveBeenLastCalledWith(expected);
  });

  it('records the value of Ans that the entry was computed with', async () => {
    const { user, services } = await renderApp();
    await pressKeys(user, '2*3=+1=');
    const entries = await services.database.db.selectFrom('history_entries').selectAll().execute();
    const entry = entries.find(({ input }) => input === 'Ans+1');
    expect(JSON.parse(entry.payload_json).context).toMatchObject({ ans: '6', angleUnit: 'deg' });
  });

  it('continues from the exact Ans', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '1/3=*3=');
    expect(await findResult('1')).toBeOnTheScreen();
  });
});

describe('memory', () => {
  it('keeps a running total', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '3*4');
    await pressButton(user, 'M+');
    await pressKeys(user, '5');
    await pressButton(user, 'M−');
    await pressButton(user, 'MR');
    expect(getExpression('7')).toBeOnTheScreen();
  });

  it('disables MC and MR while memory is zero', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: 'MC' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'MR' })).toBeDisabled();
  });
});

describe('scientific keys', () => {
  it('resets 2nd after one use', async () => {
    const { user } = await renderApp();
    for (const name of ['Scientific', '2nd', 'Inverse sine']) await pressButton(user, name);
    expect(screen.getByRole('button', { name: 'sin' })).toBeOnTheScreen();
  });

  it('evaluates a result again when the angle unit changes', async () => {
    const { user } = await renderApp();
    for (const name of ['Scientific', 'cos', 'Pi', 'Equals', 'DEG']) await pressButton(user, name);
    expect(await findLiveResult('−1')).toBeOnTheScreen();
  });

  it('returns to the digits after a key on a small screen', async () => {
    const { user } = await renderApp({ window: { width: 320, height: 568 } });
    await pressButton(user, 'Scientific');
    expect(screen.queryByRole('button', { name: '7' })).toBeNull();

    await pressButton(user, 'gcd');

    expect(screen.getByRole('button', { name: '7' })).toBeOnTheScreen();
  });

  it('shows all five rows in landscape', async () => {
    await renderApp({ window: { width: 844, height: 390 } });
    expect(screen.getByRole('button', { name: 'stdev' })).toBeOnTheScreen();
  });

  it('inserts a function from the list', async () => {
    const { user } = await renderApp();
    for (const name of ['Scientific', 'All functions']) await pressButton(user, name);
    fireEvent.changeText(screen.getByLabelText(/^Search/), 'average');
    await pressButton(user, 'mean(…)');
    await advanceTime(300);
    expect(getExpression('mean(')).toBeOnTheScreen();
  });
});

describe('clipboard', () => {
  it('pastes a formatted amount', async () => {
    await pasteText(await renderApp(), '$1,250.50');
    expect(getExpression('1,250.50')).toBeOnTheScreen();
  });

  it('names what is ambiguous and keeps the expression', async () => {
    const app = await renderApp();
    await pressKeys(app.user, '2+');
    await pasteText(app, 'mean(1,250)');
    expect(screen.getByRole('alert')).toHaveTextContent('Is “1,250” one number or two?');
    expect(getExpression('2 +')).toBeOnTheScreen();
  });

  it('copies a result without grouping and with an ASCII minus', async () => {
    const { user, services } = await renderApp();
    await pressKeys(user, '1-2500=');
    await user.press(screen.getByTestId('final-result'));
    await pressButton(user, 'Copy');
    expect(await services.clipboard.readText()).toBe('-2499');
  });
});

describe('sheets', () => {
  it('shows more digits of a live result', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '2/3');
    await user.press(await findLiveResult('2 over 3, approximately 0.6666666667'));
    expect(await screen.findByText(/^0\.6{49}7$/)).toBeOnTheScreen();
  });

  it('lists each operation in Steps', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '2+3*4+50%=');
    await pressButton(user, 'Steps');

    for (const text of ['3 × 4', '2 + 12', 'Add 50% of 14']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('explains the steps through the assistant', async () => {
    const { user } = await renderApp();
    await pressKeys(user, '20-4*3=');
    await pressButton(user, 'Steps');
    await pressButton(user, 'Explain');
    expect(await screen.findByText(/Multiply first, then subtract/)).toBeOnTheScreen();
  });

  it('offers no Explain when the assistant is off', async () => {
    const { user } = await renderWithSetting('aiEnabled', false);
    await pressKeys(user, '2+3=');
    await pressButton(user, 'Steps');
    await screen.findByText('Add');
    expect(screen.queryByRole('button', { name: 'Explain' })).toBeNull();
  });
});

it('inserts a recent result on a tablet', async () => {
  const { user } = await renderApp({ window: { width: 820, height: 1180 } });
  await pressKeys(user, '6*7=2*');
  await pressButton(user, '6 × 7 = 42');
  expect(await findLiveResult('84')).toBeOnTheScreen();
});

describe('settings', () => {
  it('hides the live result when live answers are off', async () => {
    const { user } = await renderWithSetting('liveAnswers', false);
    await pressKeys(user, '2+3');
    await advanceTime(200);
    expect(screen.queryByTestId('live-result')).toBeNull();
  });

  it('hides the fraction when fractions are off', async () => {
    const { user } = await renderWithSetting('fractions', false);
    await pressKeys(user, '1/2=');
    expect(await findResult('0.5')).toBeOnTheScreen();
  });

  it('types a decimal comma with period grouping', async () => {
    const { user } = await renderWithSetting('thousandsSep', 'period');
    await pressKeys(user, '1234.5');
    expect(getExpression('1.234,5')).toBeOnTheScreen();
  });
});
