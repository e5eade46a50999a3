import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmDialog } from './ConfirmDialog';

function createDialog(isOpen) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ConfirmDialog
        isOpen={isOpen}
        title="Discard changes?"
        message="This variable hasn’t been saved."
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => jest.useFakeTimers());

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(createDialog(false));

  screen.rerender(createDialog(true));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('unmounts without a delay when it closes', () => {
  render(createDialog(true));

  screen.rerender(createDialog(false));

  expect(screen.toJSON()).toBeNull();
});
