import type { Page } from '@playwright/test';

export interface ScreenState {
  /** Kebab case, starting with the area: `ask-answer`. */
  name: string;
  route: string;
  /** Brings the screen into the state, at phone size. */
  prepare?: (page: Page) => Promise<void>;
}
