import { KeyboardController } from 'react-native-keyboard-controller';

const INPUT_SELECTOR = 'input, textarea';

/** KeyboardController.setFocusTo does nothing in a browser; this moves the focus between inputs. */
export function installFocusNavigation(): void {
  // A toolbar button has taken the focus by the time that it calls setFocusTo.
  let lastFocusedInput: HTMLElement | null = null;
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement && target.matches(INPUT_SELECTOR)) lastFocusedInput = target;
  });

  KeyboardController.setFocusTo = (direction) => {
    if (!lastFocusedInput) return;
    const inputs = [...document.querySelectorAll<HTMLElement>(INPUT_SELECTOR)].filter((input) =>
      input.checkVisibility(),
    );
    const offset = { prev: -1, current: 0, next: 1 }[direction];
    (inputs[inputs.indexOf(lastFocusedInput) + offset] ?? lastFocusedInput).focus();
  };
}
