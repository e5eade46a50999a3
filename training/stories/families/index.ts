import type { Story } from '../story';
import { CHANGE_STORIES } from './change';
import { COMBINE_STORIES } from './combine';
import { COMPARE_STORIES } from './compare';
import { GROUP_STORIES } from './groups';
import { RATE_STORIES } from './rates';
import { SHOPPING_STORIES } from './shopping';

export const STORIES: Story[] = [
  ...CHANGE_STORIES,
  ...COMBINE_STORIES,
  ...COMPARE_STORIES,
  ...GROUP_STORIES,
  ...RATE_STORIES,
  ...SHOPPING_STORIES,
];
