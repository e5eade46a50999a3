import type { Concept } from '../concept';

export const MONEY_CONCEPTS: Concept[] = [
  {
    id: 'percentages',
    title: 'Percentages',
    text: 'Percent means “out of 100”. To find a percent of a number, multiply by the percent and divide by 100. To find what percent one number is of another, divide the part by the whole and multiply by 100.',
    example: { problem: 'Find 15% of 80.', expression: '80*15/100', result: '12' },
  },
  {
    id: 'percent_change',
    title: 'Percent change: increase and decrease',
    text: 'Subtract the old value from the new one, divide by the old value and multiply by 100. A positive result is an increase. A rise and a fall of the same percent do not cancel, because the second starts from a different value.',
    example: {
      problem: 'A price goes from 80 to 100. By what percent did it rise?',
      expression: '(100-80)/80*100',
      result: '25',
    },
  },
  {
    id: 'percentage_points',
    title: 'Percentage points',
    text: 'Percentage points measure the plain gap between two percents. A rate that goes from 4% to 5% rises by 1 percentage point, which is a 25% rise. A basis point is a hundredth of a percentage point.',
    example: {
      problem: 'Find the percent rise from 4% to 5%.',
      expression: '(5-4)/4*100',
      result: '25',
    },
  },
  {
    id: 'reverse_percentage',
    title: 'Reverse percentages',
    text: 'To find the value before a percent change, divide instead of taking the percent off. After a 20% rise the value is 1.2 times the original, and after a 20% cut it is 0.8 times.',
    example: {
      problem: 'A coat costs 60 after 20% off. What did it cost before?',
      expression: '60/0.8',
      result: '75',
    },
  },
  {
    id: 'percent_key',
    title: 'The percent key',
    text: 'After + or −, a percent applies to everything before it, as on a receipt: 200 + 10% is 220. Anywhere else it means “divided by 100”, so 200 × 10% is 20.',
    example: {
      problem: 'Take 25% off 80, then add 8% tax.',
      expression: '80-25%+8%',
      result: '64.8',
    },
  },
  {
    id: 'tip',
    title: 'Tips and splitting a bill',
    text: 'Multiply the bill by the tip percent and add it on, then divide by the number of people. In your head, move the decimal point one place for 10%, and double that for 20%. The Tip & Split tool makes the shares add up to the cent.',
    example: {
      problem: '4 people share a bill of 86 with an 18% tip.',
      expression: '(86+18%)/4',
      result: '25.37',
    },
  },
  {
    id: 'discount',
    title: 'Discounts',
    text: 'A discount takes a percent off the price, so with 30% off you pay the other 70%. Stacked discounts apply one after the other: 20% off and then 10% off is 28% off, not 30%.',
    example: { problem: 'A jacket priced 120 is 30% off.', expression: '120-30%', result: '84' },
  },
  {
    id: 'sales_tax',
    title: 'Sales tax and VAT',
    text: 'To add tax, multiply the price by 1 plus the rate: 1.08 for 8%. To find the price before tax, divide the total by the same number. Taking 8% off the total gives too little.',
    example: {
      problem: 'A total of 54 includes 8% tax. What was the price?',
      expression: '54/1.08',
      result: '50',
    },
  },
  {
    id: 'margin_markup',
    title: 'Profit margin and markup',
    text: 'Both compare profit with something else. Margin is profit as a percent of the selling price, and markup is profit as a percent of the cost. Markup is always the larger: a 50% markup is a 33.3% margin.',
    example: {
      problem: 'An item costs 60 and sells for 100. Find the margin in percent.',
      expression: '(100-60)/100*100',
      result: '40',
    },
  },
  {
    id: 'break_even',
    title: 'Break-even point',
    text: 'You break even when sales cover all your costs. Each sale contributes its price minus its own cost, so divide the fixed costs by that contribution.',
    example: {
      problem: 'Fixed costs are 2,000. Each item sells for 15 and costs 7.',
      expression: '2000/(15-7)',
      result: '250',
    },
  },
  {
    id: 'simple_interest',
    title: 'Simple interest',
    text: 'Simple interest is paid only on the original amount, the principal, so it is the same every year. Multiply the principal by the yearly rate and by the number of years.',
    example: {
      problem: 'Find the interest on 2,000 at 5% for 3 years.',
      expression: '2000*5%*3',
      result: '300',
    },
  },
  {
    id: 'compound_interest',
    title: 'Compound interest',
    text: 'Compound interest is added to the balance and then earns interest itself, while simple interest is paid only on the starting amount. The balance is P × (1 + r)ⁿ, where r is the rate for one period and n is the number of periods. More frequent compounding earns a little more.',
    example: {
      problem: '1,000 grows at 5% a year for 10 years.',
      expression: '1000*1.05^10',
      result: '≈1628.89',
    },
  },
  {
    id: 'apr_apy',
    title: 'APR and APY',
    text: 'APR is the yearly rate before compounding: the rate for one period times the periods in a year. For a loan it can include fees too. APY, the effective rate, includes compounding, so it shows what a year really earns or costs.',
    example: {
      problem: 'Find the APY, in percent, of 12% APR compounded monthly.',
      expression: '((1+0.12/12)^12-1)*100',
      result: '≈12.68',
    },
  },
  {
    id: 'loan_payment',
    title: 'Loan and mortgage payments',
    text: 'A fixed loan is repaid in equal monthly payments of P × r ÷ (1 − (1 + r)⁻ⁿ). P is the amount borrowed, r is the yearly rate divided by 12, and n is the number of months. A longer term lowers the payment and raises the total interest.',
    example: {
      problem: 'Borrow 200,000 at 6% for 30 years.',
      expression: '200000*0.005/(1-1.005^-360)',
      result: '≈1199.10',
    },
  },
  {
    id: 'amortization',
    title: 'Amortization',
    text: 'Amortization is paying off a loan in regular payments. Each one first covers that month’s interest, and the rest reduces the balance. Early payments are mostly interest, so paying extra early saves the most.',
    example: {
      problem: 'How much of a first payment of 1,199.10 on 200,000 at 6% reduces the balance?',
      expression: '1199.10-200000*0.06/12',
      result: '199.1',
    },
  },
  {
    id: 'future_value',
    title: 'Savings and future value',
    text: 'Future value is what money will grow to. Regular deposits of D grow to D × ((1 + r)ⁿ − 1) ÷ r, where r is the rate for one period and n is the number of deposits. The Savings & Growth tool adds a starting amount.',
    example: {
      problem: 'Save 100 a month for 10 years at 6%.',
      expression: '100*(1.005^120-1)/0.005',
      result: '≈16387.93',
    },
  },
  {
    id: 'present_value',
    title: 'Present value',
    text: 'Money later is worth less than money now, because money now can earn interest. Present value is the amount today that would grow to a future sum: divide that sum by (1 + r)ⁿ.',
    example: {
      problem: 'What is 1,000 in 5 years worth today, at 4%?',
      expression: '1000/1.04^5',
      result: '≈821.93',
    },
  },
  {
    id: 'growth_rate',
    title: 'Compound annual growth rate (CAGR)',
    text: 'The compound annual growth rate is the steady yearly rate that would turn a starting value into an ending value. Divide the end by the start, take the root for the number of years, and subtract 1.',
    example: {
      problem: '10,000 becomes 15,000 in 5 years. Find the rate in percent.',
      expression: '(root(15000/10000,5)-1)*100',
      result: '≈8.45',
    },
  },
  {
    id: 'rule_of_72',
    title: 'The rule of 72 and doubling time',
    text: 'Divide 72 by a yearly percent rate to estimate the years that money takes to double. It is close for rates from about 4% to 12%.',
    example: {
      problem: 'How many years does money take to double at 6%?',
      expression: '72/6',
      result: '12',
    },
  },
  {
    id: 'return_on_investment',
    title: 'Return on investment (ROI)',
    text: 'Return on investment is the gain as a percent of what you put in. It ignores how long that took, so use a yearly growth rate to compare investments of different lengths.',
    example: {
      problem: 'You invest 800 and get back 1,000.',
      expression: '(1000-800)/800*100',
      result: '25',
    },
  },
  {
    id: 'inflation',
    title: 'Inflation',
    text: 'Inflation is the general rise in prices, so the same money buys less each year. It compounds like interest: multiply a price by 1 plus the rate once for every year.',
    example: {
      problem: 'What will a basket of 100 cost after 10 years of 3% inflation?',
      expression: '100*1.03^10',
      result: '≈134.39',
    },
  },
  {
    id: 'unit_price',
    title: 'Unit price and best buy',
    text: 'A unit price is the price divided by the amount. Put every package in the same unit, and the lowest unit price is the best buy. The Best Buy tool converts the units for you.',
    example: {
      problem: 'A 750 g box costs 4.50. Find the price per 100 g.',
      expression: '4.50/750*100',
      result: '0.6',
    },
  },
  {
    id: 'depreciation',
    title: 'Depreciation',
    text: 'Depreciation is the value that something loses as it ages. With the straight-line method it loses the same amount every year. With a declining balance it loses the same percent of what is left, so the drop is steepest at first.',
    example: {
      problem: 'A car bought for 20,000 loses 15% a year for 3 years.',
      expression: '20000*0.85^3',
      result: '12282.5',
    },
  },
];
