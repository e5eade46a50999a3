const { beforeAll, beforeEach, expect: expectValue, test } = require('@jest/globals');
const { by, device, element, expect, waitFor } = require('detox');

const { getKeyNames } = require('../../test/keyNames');
const { backdateEntries, ensureNetworkDisabled, readExportedCsv } = require('./deviceAccess');

const TIMEOUT_MS = 20_000;

/** A control and the text inside it share a label; the control comes first. */
function getControl(label) {
  return element(by.label(label)).atIndex(0);
}

async function tapControls(...labels) {
  for (const label of labels) await getControl(label).tap();
}

function tapKeys(keys) {
  return tapControls(...getKeyNames(keys));
}

function fillField(label, text) {
  return element(by.label(label).and(by.type('input-field'))).replaceText(text);
}

function waitUntilPresent(matcher) {
  return waitFor(element(matcher).atIndex(0)).toExist().withTimeout(TIMEOUT_MS);
}

function waitForResult(testId, text) {
  return waitUntilPresent(by.text(text).withAncestor(by.id(testId)));
}

function createRowPattern(input) {
  return new RegExp(`^${input.replace('+', '\\+')},.*`);
}

async function saveCalculations(keys) {
  await tapKeys(keys);
  await tapControls('History');
}

function pinEntry(input) {
  return tapControls(createRowPattern(input), 'Pinned', 'Back');
}

beforeAll(ensureNetworkDisabled);

beforeEach(async () => {
  await device.launchApp({ delete: true, languageAndLocale: { language: 'en', locale: 'en-US' } });
  await waitUntilPresent(by.label('Equals'));
});

test('acceptance 1: 200+10% shows 220 without Equals', async () => {
  await tapKeys('200+10%');

  await waitForResult('live-result', '220');
});

test('acceptance 2: 0.1+0.2 is 0.3 and appears in History under today', async () => {
  await tapKeys('0.1+0.2=');
  await waitForResult('final-result', '0.3');

  await tapControls('History');

  await waitUntilPresent(by.text('Today'));
  await expect(getControl(createRowPattern('0.1 + 0.2'))).toBeVisible();
});

test('acceptance 3: 1/3+1/6 shows 0.5 and the fraction 1/2', async () => {
  await tapKeys('1/3+1/6');

  await waitForResult('live-result', '0.5');
  await expect(getControl('1 over 2')).toBeVisible();
});

test('acceptance 4: 170! reads 7.2574156153E306', async () => {
  await tapKeys('170');
  await tapControls('Scientific', 'Factorial', 'Equals');

  await waitForResult('final-result', '7.2574156153E306');
});

test('acceptance 5: MR recalls 5, and MC removes the M indicator', async () => {
  await tapControls('5', 'M+', 'All clear', 'MR');
  await waitForResult('expression', '5');
  await expect(element(by.text('M'))).toBeVisible();

  await tapControls('MC');

  await expect(element(by.text('M'))).not.toExist();
});

test('acceptance 6: a word problem is interpreted, confirmed and answered', async () => {
  await tapControls('Ask');
  await fillField(
    'Ask in plain English',
    'I bought 4 notebooks at 3.75 each and paid with 20. How much change?',
  );

  await tapControls('Submit question');

  for (const label of ['Quantity, 4', 'Price, 3.75', 'Payment, 20']) {
    await waitUntilPresent(by.label(label));
  }
  await tapControls('Confirm');
  await waitUntilPresent(by.label('Change, 5'));
});

test('acceptance 7: with the AI off, Ask disappears and the tools work offline', async () => {
  await tapControls('Settings');
  await getControl('Show fractions').swipe('up');
  await tapControls('AI assistant', 'Calculator');
  await expect(element(by.label('Ask'))).not.toExist();

  await tapControls('Tools', 'Tip & Split');
  await fillField('Bill', '100');
  await tapControls('20%');

  await waitUntilPresent(by.text('120.00'));
});

test('acceptance 8: 200000 at 6% over 30 years costs 1,199.10 a month, with 30 yearly rows', async () => {
  await tapControls('Tools', 'Loan & Mortgage');

  await fillField('Loan amount', '200000');
  await fillField('Annual rate', '6');
  await fillField('Term', '30');

  await waitUntilPresent(by.text('1,199.10'));
  await waitUntilPresent(by.label(/^Year 30,.*/));
  await expect(element(by.label(/^Year 31,.*/))).not.toExist();
});

test('acceptance 9: undo restores an entry that was deleted by a swipe', async () => {
  await saveCalculations('1+1=2+2=3+3=');
  await pinEntry('1 + 1');
  await getControl(createRowPattern('2 + 2')).swipe('left', 'fast', 0.9);
  await expect(element(by.label(createRowPattern('2 + 2')))).not.toExist();

  await tapControls('Undo history change');

  await waitUntilPresent(by.label(createRowPattern('2 + 2')));
});

test('acceptance 10: a 7-day retention leaves only the pinned old entry', async () => {
  await saveCalculations('1+1=2+2=');
  await pinEntry('1 + 1');
  await tapControls('Settings');
  await getControl('Show fractions').swipe('up');
  await tapControls('Keep history, Forever', '7 days');
  await device.terminateApp();
  backdateEntries(10);

  await device.launchApp({ newInstance: true });
  await tapControls('History');

  await waitUntilPresent(by.label(createRowPattern('1 + 1')));
  await expect(element(by.label(createRowPattern('2 + 2')))).not.toExist();
});

test('acceptance 11: the CSV of 2 entries has a header and 2 rows', async () => {
  await saveCalculations('1+1=2+2=');

  await tapControls('Export', 'Share CSV');

  const [header, ...rows] = readExportedCsv().trim().split(/\r?\n/);
  expectValue(header).toBe('date,kind,input,result,label,pinned');
  expectValue(rows).toHaveLength(2);
});

test('acceptance 12: the solver gives 2 and 3 as the roots of x^2-5x+6=0', async () => {
  await tapControls('Tools', 'Equation Solver');

  await fillField('Equation', 'x^2-5x+6=0');

  await waitUntilPresent(by.label('Two real roots: x₁ = 2, x₂ = 3. Copy'));
});
