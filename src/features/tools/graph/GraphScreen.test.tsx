import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { fillFields, getField } from '../../../../test/toolActions';

const route = '/tools/graph';

async function renderGraph(texts) {
  const { user } = await renderApp({ route });
  for (const [index, text] of texts.entries()) {
    if (index > 0) await pressButton(user, 'Add function');
    fillFields({ [`Function ${index + 1}`]: text });
  }
  await user.press(screen.getByRole('radio', { name: 'Select function 1' }));
  return user;
}

function performAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('summarizes the graph for screen readers', async () => {
  await renderGraph(['x^2-2', 'x']);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Graph of y₁ = x² − 2; y₂ = x, from x = −5.57 to 5.57. 2 roots, 2 intersections.',
  );
});

it('moves the cursor to a root that is chosen from the list', async () => {
  const user = await renderGraph(['x^2-2']);
  await pressButton(user, 'Roots and intersections');

  await pressButton(user, 'Root, x = 1.4142135624');

  expect(screen.getByRole('adjustable', { includeHiddenElements: true })).toHaveAccessibilityValue({
    text: 'Root, x = 1.4142135624',
  });
});

it('traces with the increment action', async () => {
  await renderGraph(['x^2-2']);

  performAction('increment');
  performAction('increment');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'x = 0.5, y = −1.75' });
});

it('searches the wider view after zooming out', async () => {
  const user = await renderGraph(['x-8']);

  await pressButton(user, 'Zoom out');

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(/to 11.14. 1 root\.$/);
});

it('leaves a hidden function out of the graph', async () => {
  const user = await renderGraph(['x^2-2', 'x']);

  await pressButton(user, 'Hide function 2');

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /^Graph of y₁ = x² − 2, .* 2 roots\.$/,
  );
});

it('keeps plotting beside an invalid function, and suggests its spelling', async () => {
  await renderGraph(['x^2-2', '3 sine(x)']);

  expect(screen.getByText('“sine” isn’t a function. Did you mean sin?')).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(/^Graph of y₁ = x² − 2,/);
});

it('restores a removed function on undo', async () => {
  const user = await renderGraph(['x', 'foo(x)']);
  await pressButton(user, 'Remove function 2');

  await pressButton(user, 'Undo');

  expect(getField('Function 2')).toHaveDisplayValue('foo(x)');
});

it('offers no sixth function', async () => {
  await renderGraph(['1', '2', '3', '4', '5']);

  expect(screen.queryByRole('button', { name: 'Add function' })).not.toBeOnTheScreen();
});

it('saves the result to history', async () => {
  const user = await renderGraph(['x^2-2', 'x']);

  await pressButton(user, 'Save to history');

  expect(await screen.findByRole('button', { name: 'Saved to history' })).toBeOnTheScreen();
});
