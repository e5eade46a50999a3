import type { Page } from '@playwright/test';

import { tapButton } from '../support/actions';
import { chooseOption, fillFields } from '../support/toolActions';
import type { ScreenState } from './screenState';

const MORTGAGE = { 'Loan amount': '200000', 'Annual rate': '6', Term: '30' };
const LARGEST_AMOUNT = '999999999999999.99';

interface FormSteps {
  options?: string[];
  buttons?: string[];
  fields?: Record<string, string>;
  /** Leaves the last field focused, with the keyboard toolbar open. */
  isEditing?: boolean;
  finish?: (page: Page) => Promise<void>;
}

function createState(
  toolId: string,
  stateName: string,
  { options = [], buttons = [], fields, isEditing, finish }: FormSteps = {},
): ScreenState {
  return {
    name: `tools-${toolId}-${stateName}`,
    route: `/tools/${toolId}`,
    prepare: async (page) => {
      for (const name of options) await chooseOption(page, name);
      for (const name of buttons) await tapButton(page, name);
      if (fields) await fillFields(page, fields);
      if (fields && !isEditing) await tapButton(page, 'Done');
      await finish?.(page);
    },
  };
}

async function chooseItemUnit(page: Page, itemNumber: number, unitName: string): Promise<void> {
  await page.getByRole('button', { name: `Item ${itemNumber} unit` }).tap();
  await chooseOption(page, unitName);
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
}

/** The schedule renders after the result. */
async function waitForSchedule(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Yearly schedule' }).waitFor();
}

const BAGS = {
  'Item 1 name': 'Small bag',
  'Item 1 price': '4.29',
  'Item 1 quantity': '500',
  'Item 2 name': 'Family bag',
  'Item 2 price': '8.99',
  'Item 2 quantity': '1.2',
  'Item 3 name': 'Refill pack',
  'Item 3 price': '5.99',
  'Item 3 quantity': '750',
};

function createBagState(stateName: string, secondUnitName: string): ScreenState {
  return createState('best-buy', stateName, {
    buttons: ['Add item'],
    fields: BAGS,
    finish: async (page) => {
      await chooseItemUnit(page, 1, 'Gram');
      await chooseItemUnit(page, 2, secondUnitName);
    },
  });
}

export const states: ScreenState[] = [
  { name: 'tools-grid', route: '/tools' },

  createState('unit-converter', 'result', { fields: { Value: '42.195' } }),
  createState('unit-converter', 'paired', { fields: { Value: '7 lb 9 oz' } }),
  createState('unit-converter', 'picker', {
    fields: { Value: '42.195' },
    finish: (page) => tapButton(page, 'To, Mile'),
  }),
  createState('unit-converter', 'no-match', {
    buttons: ['To, Mile'],
    finish: (page) => page.getByRole('searchbox').fill('smoot'),
  }),

  createState('tip-split', 'empty'),
  createState('tip-split', 'editing', {
    options: ['18%'],
    fields: { People: '4', Bill: '86.00' },
    isEditing: true,
  }),
  createState('tip-split', 'operators', {
    options: ['Other'],
    fields: { 'Custom tip': '12.5', People: '7', Bill: '64.20+22.27' },
    isEditing: true,
    finish: (page) => tapButton(page, 'Sign and operators'),
  }),

  createState('percentages', 'saved', {
    fields: { Percent: '15', Of: '240' },
    finish: (page) => tapButton(page, 'Save to history'),
  }),
  createState('percentages', 'change', {
    options: ['% change'],
    fields: { 'Old value': '210', 'New value': '188' },
  }),

  createState('discount-tax-margin', 'discount', {
    fields: { 'Original price': '120.00', Discount: '25', 'Sales tax': '8' },
  }),
  createState('discount-tax-margin', 'tax', {
    options: ['Tax', 'Before tax'],
    fields: { 'Price with tax': '99.99', 'Tax rate': '20' },
  }),
  createState('discount-tax-margin', 'margin', {
    options: ['Margin'],
    fields: { Cost: '45.00', 'Selling price': '75.00' },
  }),

  createState('loan', 'result', { fields: MORTGAGE, finish: waitForSchedule }),
  createState('loan', 'schedule', {
    fields: MORTGAGE,
    finish: async (page) => {
      await page.getByRole('button', { name: /^Year 3,/ }).tap();
      await page
        .getByRole('heading', { name: 'Year 3' })
        .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
    },
  }),
  createState('loan', 'extra', {
    buttons: ['Down or extra payment'],
    fields: { ...MORTGAGE, 'Down payment': '10%', 'Extra each month': '200' },
    finish: waitForSchedule,
  }),
  createState('loan', 'invalid', {
    fields: { ...MORTGAGE, Term: '75' },
    isEditing: true,
    finish: (page) => page.getByRole('alert').waitFor(),
  }),
  createState('loan', 'long-values', {
    fields: { ...MORTGAGE, 'Loan amount': LARGEST_AMOUNT },
    finish: waitForSchedule,
  }),

  createState('savings', 'empty'),
  createState('savings', 'future-value', {
    fields: { 'Starting amount': '5000', 'Monthly deposit': '200', 'Annual rate': '5', Time: '20' },
  }),
  createState('savings', 'goal', {
    options: ['Goal'],
    fields: { Goal: '1000000', 'Annual rate': '7', Time: '30' },
  }),
  createState('savings', 'growth-rate', {
    options: ['Growth rate'],
    fields: { 'Start value': '10000', 'End value': '18000', Time: '8' },
  }),

  createState('dates', 'between', {
    buttons: ['Next month', 'Next month'],
    finish: (page) => page.getByRole('button', { name: / 21, / }).last().tap(),
  }),
  createState('dates', 'month-chooser', {
    finish: (page) => page.getByRole('button', { expanded: false }).tap(),
  }),
  createState('dates', 'add', { options: ['Add or subtract'], fields: { Amount: '90' } }),

  createState('best-buy', 'empty'),
  createBagState('result', 'Kilogram'),
  createBagState('mixed-dimensions', 'Liter'),
];
