import type { Page } from '@playwright/test';

import { openTab, tapButton, tapKeys } from '../support/actions';
import { CHANGE_QUESTION, openAsk, submitQuestion } from '../support/ask';
import { pasteExpression } from '../support/calculatorActions';
import { fillFields } from '../support/toolActions';
import { getHistoryRow, longPressElement, pinEntry, swipeLeft } from '../support/historyActions';
import type { ScreenState } from './screenState';

const FAKE_ASSISTANT_ROUTE = '/?assistant=fake';
const LONG_EXPRESSION = 'sin(30)+Ans+123456789*987654321+555555/777777+2^40+sqrt(1000003)';
const LONG_LABEL = 'Quarterly estimate for the accountant 📎';

function waitForToastToClose(page: Page): Promise<void> {
  return page.getByText('1 entry updated').waitFor({ state: 'detached' });
}

async function saveToolResult(
  page: Page,
  title: string,
  fields: Record<string, string>,
): Promise<void> {
  await openTab(page, 'Tools');
  await tapButton(page, title);
  await fillFields(page, fields);
  await tapButton(page, 'Done');
  await tapButton(page, 'Save to history');
  await tapButton(page, 'Back');
}

function saveLoan(page: Page): Promise<void> {
  return saveToolResult(page, 'Loan & Mortgage', {
    'Loan amount': '200000',
    'Annual rate': '6',
    Term: '30',
  });
}

async function saveAnswer(page: Page, question: string): Promise<void> {
  await openAsk(page);
  await submitQuestion(page, question);
  await tapButton(page, 'Confirm');
  await tapButton(page, 'Save to history');
  await page.getByRole('radio', { name: 'Calc' }).tap();
}

async function saveExpressions(page: Page, expressions: string[]): Promise<void> {
  for (const expression of expressions) {
    await tapButton(page, 'All clear');
    await pasteExpression(page, expression);
    await tapKeys(page, '=');
  }
}

async function openHistoryWith(page: Page, keys = '200+10%=1/3+1/6=1450*12='): Promise<void> {
  await tapKeys(page, keys);
  await openTab(page, 'History');
}

async function openLabelledEntry(page: Page): Promise<void> {
  await openHistoryWith(page, '1450*12=');
  await pinEntry(page, '1,450', 'Yearly rent');
  await waitForToastToClose(page);
  await getHistoryRow(page, '1,450').tap();
}

async function prepareDayGroups(page: Page): Promise<void> {
  await page.clock.setSystemTime(new Date(2027, 0, 9, 18, 14));
  await tapKeys(page, '200+10%=');
  await saveToolResult(page, 'Unit Converter', { Value: '42.195' });
  await saveLoan(page);
  await page.clock.setSystemTime(new Date(2027, 0, 10, 9, 38));
  await saveToolResult(page, 'Tip & Split', { Bill: '86' });
  await openTab(page, 'Calculator');
  await tapKeys(page, '1/3+1/6=');
  await saveAnswer(page, CHANGE_QUESTION);
  await openHistoryWith(page, '1450*12=');
  await pinEntry(page, '1,450', 'Yearly rent');
  await pinEntry(page, '200,000', 'Maple Street');
  await waitForToastToClose(page);
}

async function prepareLongValues(page: Page): Promise<void> {
  await saveExpressions(page, ['170!', 'sqrt(8)', '-987654321098765/7', '100000/7']);
  await saveExpressions(page, [LONG_EXPRESSION]);
  await saveToolResult(page, 'Equation Solver', { Equation: 'x^3-2x^2-7x+1=0' });
  await openTab(page, 'History');
  await pinEntry(page, 'sin(30)', LONG_LABEL);
  await waitForToastToClose(page);
}

const statesByName: Record<string, (page: Page) => Promise<void>> = {
  list: prepareDayGroups,
  'long-values': prepareLongValues,
  empty: (page) => openTab(page, 'History'),
  'nothing-to-export': async (page) => {
    await openTab(page, 'History');
    await page.getByText('No calculations yet').waitFor();
    await tapButton(page, 'Export');
  },
  swipe: async (page) => {
    await openHistoryWith(page);
    await swipeLeft(getHistoryRow(page, '1 ÷ 3'), 100);
  },
  'undo-toast': async (page) => {
    await openHistoryWith(page);
    await swipeLeft(getHistoryRow(page, '1 ÷ 3'), 280);
    await page.getByText('1 entry deleted').waitFor();
  },
  'multi-select': async (page) => {
    await openHistoryWith(page);
    await longPressElement(getHistoryRow(page, '1 ÷ 3'));
    await getHistoryRow(page, '200').tap();
  },
  'no-matches': async (page) => {
    await openHistoryWith(page, '1+1=');
    await page.getByRole('radio', { name: 'Tool' }).tap();
    await page.getByLabel('Search history').fill('groceries');
  },
  'empty-filter': async (page) => {
    await openHistoryWith(page, '1+1=');
    await page.getByRole('radio', { name: 'Pinned' }).tap();
  },
  export: async (page) => {
    await openHistoryWith(page);
    await getHistoryRow(page, '1,450').waitFor();
    await tapButton(page, 'Export');
  },
  'detail-calculation': openLabelledEntry,
  'detail-long-values': async (page) => {
    await saveExpressions(page, ['100000/7', LONG_EXPRESSION]);
    await openTab(page, 'History');
    await pinEntry(page, 'sin(30)', LONG_LABEL);
    await waitForToastToClose(page);
    await getHistoryRow(page, 'sin(30)').tap();
  },
  'detail-question': async (page) => {
    await saveAnswer(page, CHANGE_QUESTION);
    await openTab(page, 'History');
    await getHistoryRow(page, 'I bought').tap();
  },
  'detail-tool': async (page) => {
    await saveLoan(page);
    await openTab(page, 'History');
    await getHistoryRow(page, '200,000').tap();
  },
  'label-suggestion': async (page) => {
    await openLabelledEntry(page);
    await tapButton(page, 'Suggest label');
  },
  'label-discard': async (page) => {
    await openHistoryWith(page, '1+1=2+2=');
    await longPressElement(getHistoryRow(page, '1 + 1'));
    await tapButton(page, 'Select all');
    await tapButton(page, 'Label');
    await page.getByLabel('Label text').fill('Homework');
    await tapButton(page, 'Close');
  },
  'label-too-long': async (page) => {
    await openHistoryWith(page, '1+1=');
    await getHistoryRow(page, '1 + 1').tap();
    await tapButton(page, 'Label, None');
    await page.getByLabel('Label text').fill(`${LONG_LABEL} and more`);
  },
};

export const states: ScreenState[] = [
  ...Object.entries(statesByName).map(([name, prepare]) => ({
    name: `history-${name}`,
    route: FAKE_ASSISTANT_ROUTE,
    prepare,
  })),
  { name: 'history-unavailable', route: '/history?database=corrupt' },
  { name: 'history-detail-not-found', route: '/history/unknown' },
];
