import type { ScreenState } from './screenState';

export const states: ScreenState[] = [{ name: 'shell-not-found', route: '/unknown' }];
