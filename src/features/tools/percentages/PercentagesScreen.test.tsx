import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getResult } from '../../../../test/toolActions';

const route = '/tools/percentages';

it.each([
  ['% of a number', { Percent: '15', Of: '240' }, '15% of 240 is: 36'],
  ['What %', { Part: '37', Total: '45' }, '37 out of 45 is: about 82.22%'],
  ['% change', { 'Old value': '80', 'New value': '100' }, 'From 80 to 100: 25% increase'],
])('calculates "%s"', async (mode, fields, expected) => {
  const { user } = await renderApp({ route });
  await chooseOption(user, mode);

  fillFields(fields);

  expect(getResult(expected)).toBeOnTheScreen();
});

it('refuses a total of 0', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'What %');

  fillFields({ Part: '5', Total: '0' });

  expect(screen.getByText('Enter a number other than 0.')).toBeOnTheScreen();
});
