import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { chooseOption, fillFields, getField, getResult } from '../../../../test/toolActions';

const route = '/tools/equation-solver';

function fillCoefficients(rows) {
  rows.forEach(([x, y, constant], index) =>
    fillFields({
      [`Equation ${index + 1}, coefficient of x`]: x,
      [`Equation ${index + 1}, coefficient of y`]: y,
      [`Equation ${index + 1}, constant`]: constant,
    }),
  );
}

it('shows the roots of a quadratic and its discriminant', async () => {
  await renderApp({ route });

  fillFields({ Equation: 'x^2-5x+6=0' });

  expect(getResult('Two real roots: x₁ = 2, x₂ = 3')).toBeOnTheScreen();
  expect(screen.getByText('25 − 24 = 1')).toBeOnTheScreen();
});

it('solves again when the angle unit changes', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Equation: 'cos(x)=x' });

  await chooseOption(user, 'Radians');
  await advanceTime(100);

  expect(getResult('One solution: x ≈ 0.7390851332')).toBeOnTheScreen();
});

it('inserts a symbol into the equation', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Equation: '2x' });

  await pressButton(user, 'Equals');

  expect(getField('Equation')).toHaveDisplayValue('2x=');
});

it('asks for the missing equals sign', async () => {
  await renderApp({ route });

  fillFields({ Equation: '2x+1' });

  expect(screen.getByText('Add an equals sign, as in 2x + 1 = 7.')).toBeOnTheScreen();
});

it('solves a system from its coefficients', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Simultaneous');

  fillCoefficients([
    ['2', '1', '7'],
    ['1', '-1', '2'],
  ]);

  expect(getResult('One solution: x = 3, y = 1')).toBeOnTheScreen();
});

it('offers no save for a singular system', async () => {
  const { user } = await renderApp({ route });
  await chooseOption(user, 'Simultaneous');

  fillCoefficients([
    ['1', '2', '4'],
    ['2', '4', '8'],
  ]);

  expect(screen.getByText('No unique solution')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to history' })).toBeDisabled();
});

it('saves the result to history', async () => {
  const { user } = await renderApp({ route });
  fillFields({ Equation: 'x^2+x+1=0' });

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
