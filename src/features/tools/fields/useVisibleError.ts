import { useEffect, useState } from 'react';

const IDLE_VALIDATION_MS = 600;

/**
 * Withholds errorMessage while the user is still typing. It appears on blur or once text has been
 * idle, and then follows every keystroke until the field is valid.
 */
export function useVisibleError(
  errorMessage: string | undefined,
  text: string,
  isFocused: boolean,
): string | undefined {
  const [isRevealed, setIsRevealed] = useState(false);
  if (isRevealed && !errorMessage) setIsRevealed(false);
  if (!isRevealed && errorMessage && !isFocused) setIsRevealed(true);

  useEffect(() => {
    if (!errorMessage) return undefined;
    const timer = setTimeout(() => setIsRevealed(true), IDLE_VALIDATION_MS);
    return () => clearTimeout(timer);
  }, [errorMessage, text]);

  return isRevealed ? errorMessage : undefined;
}
