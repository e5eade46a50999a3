import { screen } from 'expo-router/testing-library';

import { createEntry } from '../../../test/createEntry';
import { listRoutePaths } from '../../../test/listRoutePaths';
import { advanceTime, renderApp } from '../../../test/renderApp';

const entry = createEntry();

function isControl({ type, props }) {
  const isPressable = typeof type === 'string' && props.accessible && props.onClick;
  return isPressable || type === 'TextInput';
}

function hasRole({ type, props }) {
  return type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

function getAccessibleName(control) {
  const textContent = control
    .findAll(({ type }) => type === 'Text')
    .flatMap(({ props }) => props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? textContent;
}

it.each(listRoutePaths())('gives every control on %s a role and a name', async (routePath) => {
  await renderApp({ route: routePath.replace('[id]', entry.id), entries: [entry] });
  await advanceTime(100);

  const controls = screen.UNSAFE_root.findAll(isControl).map((control) => ({
    name: getAccessibleName(control),
    hasRole: hasRole(control),
  }));

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ name, hasRole }) => !name || !hasRole)).toEqual([]);
});
