const LOAN_MONTHS =
  'Each month, interest is charged on the balance, and the rest of the payment reduces it.';

/** Space-separated intent ids, and the idea behind their calculation. */
const METHODS: Record<string, string> = {
  'percent_of tip_amount tax_amount discount_saving':
    'A percent is a number of hundredths, so a percent of an amount is a multiplication.',
  'percent_ratio tip_rate tax_rate discount_rate percent_from_number':
    'A percentage is a part divided by its whole, counted in hundredths.',
  'percent_change percent_drop':
    'A percent change compares the difference with the value you started from.',
  'percent_whole percent_before_increase percent_before_decrease tip_bill discount_original tax_net_price tax_included cost_from_markup':
    'The percentage was applied by multiplying, so dividing undoes it.',
  'percent_chain price_chain':
    'Each percentage applies to the amount reached so far, not to the starting amount.',
  'margin_percent price_from_margin cost_from_margin':
    'Margin is the profit as a share of the selling price.',
  'markup_percent price_from_markup': 'Markup is the profit as a share of the cost.',
  break_even: 'You break even when the profit on each sale has paid off the fixed costs.',
  loan_payment:
    'The payment is the fixed monthly amount that covers the interest and brings the balance to zero in the last month.',
  'loan_interest loan_total': `${LOAN_MONTHS} Adding up every month of that schedule gives the totals.`,
  'loan_term loan_balance': `${LOAN_MONTHS} The calculator follows the balance month by month.`,
  'loan_interest_saved loan_time_saved': `${LOAN_MONTHS} Extra payments go straight to the balance, so the calculator compares the schedule with and without them.`,
  loan_principal:
    'The loan you can afford is the balance that your payments would bring to exactly zero, interest included, by the last month.',
  loan_rate:
    'No formula gives the rate directly, so the calculator narrows it down until the payment matches yours.',
  'savings_balance savings_interest savings_deposit savings_time value_growth doubling_time effective_rate':
    'Growth compounds: each period’s gain joins the balance and grows too.',
  'present_value required_principal':
    'Working back from a future amount means dividing out the growth of every period.',
  'simple_interest simple_interest_total simple_interest_rate':
    'Simple interest is paid on the original amount only, so it is the same every year.',
  growth_rate:
    'The growth rate is the steady yearly rate that turns the first value into the last.',
  mean: 'The average is the total shared equally among the values.',
  median: 'The median is the middle value once the values are in order.',
  mode: 'The mode is the value that occurs most often.',
  'sample_deviation sample_variance':
    'Spread is measured from the squared distances to the mean, divided by one less than the count for a sample.',
  'population_deviation population_variance':
    'Spread is measured from the squared distances to the mean, divided by the count.',
  'lower_quartile upper_quartile interquartile_range':
    'The quartiles lie one quarter and three quarters of the way through the sorted values.',
  weighted_mean: 'Each value counts in proportion to its weight.',
  'needed_score needed_grade':
    'The score you need is the gap between the total that your target takes and what you have so far.',
  'prime_check composite_check next_prime previous_prime':
    'A prime is a whole number above 1 that only 1 and itself divide. Any other whole number above 1 is composite.',
  'prime_count prime_list nth_prime first_primes':
    'Crossing out every multiple of 2, then of 3, then of 5 and so on leaves only the primes.',
  'prime_factors largest_prime_factor smallest_prime_factor':
    'Divide by the smallest prime that fits, and repeat with what is left until you reach 1.',
  'divisors divisor_count divisor_sum':
    'Every factor is a product of some of the number’s prime factors, so the calculator finds those and tries each combination.',
  'larger_check smaller_check':
    'Subtract one number from the other. The sign of the difference tells which is larger.',
  number_pair:
    'Half of the sum lies midway between the two numbers, and each is half of the difference away from it.',
  multiples: 'The multiples of a number are that number times 1, 2, 3 and so on.',
  coprime_check: 'Numbers are coprime when 1 is the only factor that they share.',
  discriminant:
    'For ax² + bx + c, the discriminant is b² − 4ac. Its sign tells how many real roots there are.',
  vertex:
    'The vertex of ax² + bx + c lies at x = −b ÷ 2a. Putting that x back in gives its height.',
  bit_length: 'Write the number in binary and count its digits.',
  twos_complement:
    'For a negative number, write its size in binary, flip every bit and add 1. Any other number keeps its plain binary digits.',
  divisibility_check: 'One number is divisible by another when dividing leaves no remainder.',
  'even_check odd_check':
    'A number is even when its last digit is 0, 2, 4, 6 or 8, and odd otherwise.',
  square_check:
    'A perfect square is a whole number times itself, so each of its prime factors occurs an even number of times.',
  'solve_equation equation_roots':
    'A solution is a value that makes both sides equal. With everything moved to one side, it is a value that makes that side zero. The Equation Solver shows the working.',
  evaluate_function: 'Put the given value in place of the letter, then work out the expression.',
  base_convert:
    'Each digit is worth its value times a power of the base. Dividing that total by the new base again and again gives the new digits, last one first.',
  'base_add base_subtract base_multiply':
    'The calculator reads the value of each number, does the arithmetic, and writes the result in the base you asked for.',
  bitwise_and: 'Line up the two numbers in binary. The result has a 1 only where both have a 1.',
  bitwise_or: 'Line up the two numbers in binary. The result has a 1 wherever either has a 1.',
  bitwise_xor: 'Line up the two numbers in binary. The result has a 1 wherever they differ.',
  bitwise_not: 'Every one of the 64 bits flips, which turns a number n into −n − 1.',
  shift_left: 'Each shift to the left adds a 0 bit at the end, which doubles the number.',
  shift_right:
    'Each shift to the right drops the last bit, which halves the number and rounds down.',
  bit_count: 'Write the number in binary and count its 1s.',
  unit_convert:
    'The amount stays the same and only its unit changes, by the exact factor that links the two units.',
  unit_difference: 'Put the amounts in the same unit, then subtract.',
  'date_diff days_left':
    'Count along the calendar from the first date up to the second, without counting the last day itself.',
  'business_days business_days_add':
    'Only Monday to Friday count. Public holidays are counted as ordinary weekdays.',
  'date_add date_subtract':
    'Move along the calendar by that much. If the day does not exist in the month you land in, its last day is used.',
  'date_weekday date_weekday_before':
    'Weekdays repeat every 7 days, so the remainder after whole weeks from a known date gives the day.',
  age: 'An age counts the birthdays that have passed since the date of birth.',
  'date_lookup date_check':
    'The date is read from the calendar, with today taken from your phone’s clock.',
  'days_in_period leap_year':
    'February has 29 days in a leap year: one divisible by 4, except century years that are not divisible by 400.',
  day_of_year: 'Add the days of the months before it to the day of the month.',
  week_number: 'ISO weeks start on Monday, and week 1 is the one with the year’s first Thursday.',
  'fraction_simplify ratio_simplify':
    'Dividing every part by their greatest common divisor keeps the proportion and gives the smallest whole numbers.',
  fraction_to_mixed:
    'Divide the top by the bottom. The quotient is the whole part, and the remainder stays over the bottom number.',
  fraction_to_decimal: 'A fraction is its top number divided by its bottom number.',
  ratio_split:
    'Add the parts of the ratio, divide the amount by that sum to find one part, and give each share its number of parts.',
  'best_buy unit_price':
    'Dividing a price by its amount gives the price of one unit, which lets different sizes be compared.',
};

/** Returns the idea behind an intent's calculation, or null when its steps speak for themselves. */
export function findMethod(intentId: string): string | null {
  return (
    Object.entries(METHODS).find(([intentIds]) => intentIds.split(' ').includes(intentId))?.[1] ??
    null
  );
}
