import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { TOOL_CATALOG } from '../../../tool-catalog';

it.each(Object.values(TOOL_CATALOG).map((tool) => tool.title))(
  'opens %s from its tile',
  async (title) => {
    const { user } = await renderApp({ route: '/tools' });

    await pressButton(user, title);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  },
);
