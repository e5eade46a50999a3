import {
  answerAnnotated,
  interpretAnnotated,
  QUESTION_CONTEXT,
} from '../../../test/annotatedQuestion';
import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import { computeAnswer } from '../answer/computeAnswer';
import { formatAnswerResult } from '../answer/formatAnswer';

const FORMAT_OPTIONS = { ...DEFAULT_FORMAT_OPTIONS, precision: 4 };
const LOAN = '{principal=200,000} at {interest_rate=6%} over {term=30 years}';
const DEPOSIT = '{principal=10,000} at {interest_rate=5%} for {term=10 years}';

// prettier-ignore
const ANSWERS = [
  ['percent_of', '{rate=15%} of {base=240}', '36'],
  ['percent_ratio', '{part=36} out of {whole=240}', '15%'],
  ['percent_ratio', '{part=6 hours} of a {whole=day}', '25%'],
  ['percent_ratio', '{part=$15} of {whole=$60}', '25%'],
  ['percent_whole', '{part=36} is {rate=15%} of what', '240'],
  ['percent_change', 'from {old_value=80} to {new_value=60}', '−25%'],
  ['percent_drop', 'from {old_value=80} to {new_value=60}', '25%'],
  ['percent_increase', '{base=$200} up {rate=10%}', '220.00'],
  ['percent_decrease', '{base=200} down {rate=10%}', '180'],
  ['percent_before_increase', '{new_value=220} after {rate=10%}', '200'],
  ['percent_before_decrease', '{new_value=180} after {rate=10%}', '200'],
  ['percent_from_number', '{value=3/8} in percent', '37.5%'],
  ['tip_amount', '{tip_rate=18%} on {bill=86}', '15.48'],
  ['tip_total', '{bill=100} with {tax_rate=8%} tax and {tip_rate=20%} tip', '128.00'],
  ['tip_split', '{bill=86} for {people=4} with {tip_rate=18%}', '25.37'],
  ['tip_split', '{bill=27} and a {tip=$5} tip for {people=4}', '8.00'],
  ['tip_per_person', '{tip_rate=10%} of {bill=900} for {people=3}', '30.00'],
  ['tip_rate', 'paid {total=59} on {bill=50}', '18%'],
  ['tip_bill', '{total=69} with {tip_rate=15%}', '60.00'],
  ['discount_price', '{discount_rate=40%} off {price=65}', '39.00'],
  ['discount_saving', '{discount_rate=40%} off {price=65}', '26.00'],
  ['discount_original', '{sale_price=45} after {discount_rate=25%}', '60.00'],
  ['discount_rate', '{price=150} now {sale_price=105}', '30%'],
  ['tax_amount', '{tax_rate=10%} on {price=50 cents}', '0.05'],
  ['tax_total', '{price=385} and {tax_rate=10%}', '423.50'],
  ['tax_net_price', '{total=1,440} with {tax_rate=20%}', '1,200.00'],
  ['tax_included', '{total=96} with {tax_rate=20%}', '16.00'],
  ['tax_rate', '{tax=4.20} on {price=60}', '7%'],
  ['margin_percent', 'buy {cost=12} sell {price=20}', '40%'],
  ['markup_percent', 'buy {cost=8} sell {price=14}', '75%'],
  ['price_from_margin', '{cost=26} at {margin=35%}', '40.00'],
  ['price_from_markup', '{cost=45} at {markup=60%}', '72.00'],
  ['cost_from_margin', '{price=40} at {margin=35%}', '26.00'],
  ['cost_from_markup', '{price=72} at {markup=60%}', '45.00'],
  ['loan_payment', LOAN, '1,199.10'],
  ['loan_payment', '{principal=250k}, {down_payment=20%} down, {interest_rate=6} apr, {term=360 months}', '1,199.10'],
  ['loan_payment', '{principal=1,200} at {interest_rate=0%} for a {term=year}', '100.00'],
  ['loan_interest', LOAN, '231,677.04'],
  ['loan_total', LOAN, '431,677.04'],
  ['loan_principal', '{payment=100} at {interest_rate=12%} for {term=12 months}', '1,125.51'],
  ['loan_term', '{principal=6000} at {interest_rate=18%} paying {payment=250}', '30 months'],
  ['loan_time_saved', '{principal=1,200} at {interest_rate=0%} for {term=12 months} with {extra_payment=100}', '6 months'],
  ['loan_balance', `${LOAN} after {elapsed=1 year}`, '197,543.99'],
  ['loan_rate', '{principal=200,000} at {payment=1,199.10} for {term=30 years}', '6%'],
  ['savings_balance', DEPOSIT, '16,470.09'],
  ['savings_balance', `${DEPOSIT} compounded {compounding=annually}`, '16,288.95'],
  ['savings_balance', `${DEPOSIT} compounded {compounding=continuously}`, '16,487.21'],
  ['savings_balance', '{deposit=100} a {deposit_frequency=month} at {interest_rate=12%} for {term=1 year}', '1,268.25'],
  ['savings_balance', '{deposit=100} {deposit_frequency=monthly} at {interest_rate=12%} compounded {compounding=yearly} for {term=1 year}', '1,264.65'],
  ['savings_interest', DEPOSIT, '6,470.09'],
  ['savings_deposit', '{goal=12,000} in {term=2 years}', '500.00'],
  ['savings_time', '{principal=1000} to {goal=1210} at {interest_rate=10%} a {compounding=year}', '2 years'],
  ['simple_interest', '{principal=2500} at {interest_rate=4%} for {term=18 months}', '150.00'],
  ['simple_interest_total', DEPOSIT, '15,000.00'],
  ['doubling_time', '{multiple=double} at {interest_rate=9%}', '8.0432 years'],
  ['present_value', '{goal=1210} in {term=2 years} at {interest_rate=10%}', '1,000.00'],
  ['effective_rate', '{interest_rate=12%} {compounding=monthly}', '12.68%'],
  ['growth_rate', '{old_value=1000} to {new_value=1210} in {term=2 years}', '10%'],
  ['mean', '{value=4, 8 and 15}', '9'],
  ['median', '{value=13, 2, 9, 21}', '11'],
  ['mode', '{value=3, 7, 7, 3, 9}', '3, 7'],
  ['sample_deviation', '{value=2, 4, 6}', '2'],
  ['interquartile_range', '{value=1, 2, 3, 4, 5}', '2'],
  ['geometric_mean', '{value=2 and 8}', '4'],
  ['weighted_mean', '{value=75} at {weight=60%}, {value=95} at {weight=40%}', '83'],
  ['needed_score', '{value=70 and 80} to average {target=80}', '90'],
  ['prime_check', 'is {value=561} prime', 'No'],
  ['composite_check', 'is {value=1} composite', 'No'],
  ['prime_factors', 'factor {value=360}', '2 × 2 × 2 × 3 × 3 × 5'],
  ['divisors', 'factors of {value=28}', '1, 2, 4, 7, 14, 28'],
  ['lcm', '{value=4, 6 and 10}', '60'],
  ['prime_count', 'up to {limit=13}', '6'],
  ['prime_count', 'below {exclusive_limit=13}', '5'],
  ['nth_prime', 'the {index=10000th} prime', '104,729'],
  ['square_check', 'is {value=144} a square', 'Yes'],
  ['solve_equation', '{equation=x^2-5x+6=0}', 'x = 2, x = 3'],
  ['solve_equation', '{equation=x+y=10} and {equation=x-y=4}', 'x = 7, y = 3'],
  ['solve_equation', '{equation=x+1=x}', 'No solution'],
  ['equation_roots', '{equation=y=2x-8}', 'x = 4'],
  ['evaluate_function', '{equation=f(x)=x^2+1} at {equation=x=-3}', '10'],
  ['vertex', '{equation=y=2x^2-4x+5}', 'x = 1, y = 3'],
  ['discriminant', '{equation=2x^2+3x-5}', '49'],
  ['base_convert', '{value=200} in {target_base=binary}', '11001000'],
  ['base_convert', '{source_base=binary} {value=101101}', '45'],
  ['base_convert', '{value=0xff} in base {target_base=3}', '100110'],
  ['base_add', '{source_base=binary} {value=101} plus {value=11}', '1000'],
  ['bitwise_xor', '{value=6} xor {value=3}', '5'],
  ['shift_left', '{value=1} shifted left {shift=10}', '1,024'],
  ['twos_complement', 'complement of {value=-5}', '11111011'],
  ['unit_convert', '{amount=10 miles} in {target_unit=km}', '16.0934 km'],
  ['unit_convert', '{target_unit=ounces} in a {source_unit=pint}', '16 fl oz'],
  ['unit_convert', '{amount=6 foot 2} in {target_unit=cm}', '187.96 cm'],
  ['unit_convert', '{amount=212 degrees} in {target_unit=celsius}', '100 °C'],
  ['unit_convert', '{amount=135 minutes} in {target_unit=hours and minutes}', '2 hours 15 minutes'],
  ['unit_convert', '{amount=212} in {target_unit=celsius}', '100 °C'],
  ['unit_difference', '{amount=2 feet} less {amount=6 inches}', '1.5 ft'],
  ['date_diff', 'until {end_date=july 4}', '175 days'],
  ['date_diff', 'since {start_date=december 25}', '16 days'],
  ['date_diff', '{start_date=jan 5} to {end_date=march 3}', '57 days'],
  ['date_diff', '{result_unit=months} until {end_date=march 15}', '2 months 5 days'],
  ['business_days', 'until {end_date=january 24}', '10'],
  ['date_add', '{duration=14 days} after {start_date=jan 3}', 'Jan 17, 2027'],
  ['date_subtract', '{duration=3 weeks} ago', 'Dec 20, 2026'],
  ['date_weekday', '{date=july 20 1969}', 'Sunday'],
  ['age', 'born {start_date=march 5 1988}', '38 years'],
  ['days_in_period', 'days in {period=february 2032}', '29'],
  ['days_left', 'left in {period=this month}', '21 days'],
  ['leap_year', 'is {period=2100} a leap year', 'No'],
  ['fraction_simplify', 'reduce {value=18/24}', '3/4'],
  ['fraction_to_mixed', '{value=17/5}', '3 2/5'],
  ['ratio_split', '{total=100} in {ratio_part=3} to {ratio_part=1}', '75 : 25'],
  ['ratio_simplify', '{ratio_part=1920} to {ratio_part=1080}', '16 : 9'],
  ['best_buy', '{size=500 g} for {price=2.80} or {size=1.2 kg} for {price=6}', '5 per kg'],
  ['best_buy', '{size=4} for {price=5} or {single_price=1.20} each', '1.2 each'],
  ['larger_check', 'is {value=3/7} more than {other=2/5}', 'Yes'],
  ['number_pair', 'sum {sum=30} and difference {difference=6}', '18, 12'],
  ['unit_price', '{size=2 lb} for {price=8} per {target_unit=ounce}', '0.25 per oz'],
  ['percent_change', '{old_value=45 minutes} to {new_value=1 hour}', '33.33%'],
  ['percent_change', '{old_value=80 cents} to {new_value=$1.20}', '50%'],
  ['percent_change', 'from {old_value=20} to {new_value=25%}', '25%'],
  ['percent_ratio', '{part=50 cents} of {whole=$2}', '25%'],
  ['percent_whole', '{part=50 cents} is {rate=10%} of what', '5.00'],
  ['mean', '{value=45 minutes, 1 hour and 30 minutes}', '45'],
  ['maximum', '{value=3/4} or {value=70%}', '0.75'],
  ['larger_check', 'is {value=5 km} more than {other=4000 meters}', 'Yes'],
  ['ratio_simplify', '{ratio_part=2 kg} to {ratio_part=500 g}', '4 : 1'],
  ['loan_payment', '{principal=5000} at {interest_rate=2%} per month for {term=12 months}', '472.80'],
  ['loan_payment', '{principal=200,000}, {term=30 years}, {interest_rate=6%} monthly payment', '1,199.10'],
  ['loan_principal', '{payment=300} a week at {interest_rate=0%} for {term=2 years}', '31,200.00'],
  ['loan_time_saved', '{principal=1,200} at {interest_rate=0%} for {term=12 months} with {extra_payment=1,200} a year', '6 months'],
];

// prettier-ignore
const REFUSALS = [
  ['discount_price', '{discount_rate=150%} off {price=80}', 'A discount can’t be over 100%'],
  ['unit_convert', '{amount=5 kg} in {target_unit=miles}', 'Can’t convert mass to length'],
  ['tip_split', '{bill=80} for {people=2.5}', 'People must be a whole number from 1 to 1,000'],
  ['loan_payment', '{principal=9000} at {interest_rate=5%} for {term=80 years}', 'The term must be from 1 month to 50 years'],
  ['loan_term', '{principal=9000} at {interest_rate=24%} paying {payment=50}', 'This payment doesn’t repay the loan within 50 years'],
  ['savings_deposit', '{goal=6000} in {term=6 months} saving {deposit_frequency=yearly} at {interest_rate=3%}', 'The term ends before the first deposit'],
  ['base_convert', '{source_base=binary} {value=102}', '2 is not a digit in base 2'],
  ['prime_check', 'is {value=2.5} prime', 'Number must be a whole number'],
  ['prime_count', 'up to {limit=5 billion}', 'Primes can be counted up to 1,000,000'],
  ['best_buy', '{size=2 kg} for {price=3} or {size=2 liters} for {price=4}', 'These sizes measure different things'],
];

describe('intent calculations', () => {
  it.each(ANSWERS)('%s answers "%s" with %s', async (intent, question, expectedText) => {
    const answer = await answerAnnotated(intent, question);

    expect(formatAnswerResult(answer, FORMAT_OPTIONS)).toBe(expectedText);
  });

  it.each(REFUSALS)('%s refuses "%s"', async (intent, question, message) => {
    const result = await computeAnswer(interpretAnnotated(intent, question), QUESTION_CONTEXT);

    expect(result).toMatchObject({ ok: false, message });
  });

  it('converts the lengths of a shape to the first unit', async () => {
    const answer = await answerAnnotated('area', '{length=12 feet} by {width=30 inches}', {
      formula: '#0*#1',
    });

    expect(formatAnswerResult(answer, FORMAT_OPTIONS)).toBe('30 ft²');
  });

  it.each([
    ['deg', '45°'],
    ['rad', '0.7854 rad'],
  ])('gives an inverse tangent in the angle unit %s', async (angleUnit, expectedText) => {
    const options = { formula: 'atan(#0/#1)', context: { angleUnit } };

    const answer = await answerAnnotated('angle', 'rise 3 and run 3', options);

    expect(formatAnswerResult(answer, FORMAT_OPTIONS)).toBe(expectedText);
  });

  it('offers no link when the tool would refuse the term', async () => {
    const { tool } = await answerAnnotated(
      'loan_payment',
      '{principal=900} at {interest_rate=5%} for {term=6 months}',
    );

    expect(tool).toBeNull();
  });

  it('links to the tool with the values of the question', async () => {
    const { tool } = await answerAnnotated('loan_payment', LOAN);

    expect(tool).toMatchObject({
      toolId: 'loan',
      inputs: { principal: '200000', annualRatePercent: '6', years: '30' },
    });
  });
});
