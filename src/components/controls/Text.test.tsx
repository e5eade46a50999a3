import { render, screen } from '@testing-library/react-native';

import { MaxFontScaleContext } from '../../theme';
import { Text } from './Text';

it.each([
  { variant: 'body', regionLimit: 1.5, expectedLimit: 1.5 },
  { variant: 'keyLabel', regionLimit: 1.5, expectedLimit: 1.2 },
] as const)(
  'limits $variant text to $expectedLimit in a region limited to $regionLimit',
  ({ variant, regionLimit, expectedLimit }) => {
    render(
      <MaxFontScaleContext value={regionLimit}>
        <Text variant={variant}>Total</Text>
      </MaxFontScaleContext>,
    );

    expect(screen.getByText('Total')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
  },
);
