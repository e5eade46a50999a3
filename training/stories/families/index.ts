import type { Story } from '../story';
import { CHANGE_STORIES } from './change';
import { COMBINE_STORIES } from './combine';
import { COMPARE_STORIES } from './compare';
import { DIFFERENCE_STORIES } from './differences';
import { EVERYDAY_STORIES } from './everyday';
import { GRID_STORIES } from './grids';
import { GROUP_STORIES } from './groups';
import { LEDGER_STORIES } from './ledgers';
import { PORTION_STORIES } from './portions';
import { PROPORTION_STORIES } from './proportions';
import { RATE_STORIES } from './rates';
import { RELATION_STORIES } from './relations';
import { SCHOOL_STORIES } from './school';
import { SHOPPING_STORIES } from './shopping';
import { SUM_STORIES } from './sums';
import { TWO_STEP_STORIES } from './twoSteps';
import { VARIATION_STORIES } from './variations';

export const STORIES: Story[] = [
  ...CHANGE_STORIES,
  ...COMBINE_STORIES,
  ...COMPARE_STORIES,
  ...DIFFERENCE_STORIES,
  ...EVERYDAY_STORIES,
  ...GRID_STORIES,
  ...GROUP_STORIES,
  ...LEDGER_STORIES,
  ...PORTION_STORIES,
  ...PROPORTION_STORIES,
  ...RATE_STORIES,
  ...RELATION_STORIES,
  ...SCHOOL_STORIES,
  ...SHOPPING_STORIES,
  ...SUM_STORIES,
  ...TWO_STEP_STORIES,
  ...VARIATION_STORIES,
];
