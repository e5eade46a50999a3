export { MONTHS_PER_YEAR } from '../dates/calendarDate';
export {
  calculateAffordablePrincipal,
  calculateLoanSchedule,
  calculatePayoffSchedule,
  MAX_LOAN_YEARS,
  type LoanSchedule,
  type LoanYear,
} from './loan';
export { fromCents, roundToCents } from './money';
export {
  applyPercentChange,
  calculatePercentage,
  calculatePercentChange,
  calculatePercentOf,
  calculateWhole,
  reversePercentChange,
} from './percentages';
export {
  addTax,
  applyDiscount,
  calculateMargin,
  calculatePriceForMargin,
  calculatePriceForMarkup,
  removeTax,
  reverseDiscount,
} from './pricing';
export {
  calculateDepositForGoal,
  calculateGrowthRate,
  calculateSavings,
  calculateSimpleInterest,
  MAX_SAVINGS_YEARS,
  PERIODS_PER_YEAR,
  sampleSavings,
  type SavingsPlan,
} from './savings';
export { calculateTipSplit, MAX_PEOPLE_COUNT } from './tip';
