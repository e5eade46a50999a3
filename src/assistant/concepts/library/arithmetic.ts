import type { Concept } from '../concept';

export const ARITHMETIC_CONCEPTS: Concept[] = [
  {
    id: 'addition',
    title: 'Addition and sums',
    text: 'Addition puts amounts together, and its result is called the sum. The order makes no difference. By hand, line up the decimal points and add from the right, carrying a ten into the next column.',
    example: { problem: 'A shelf has 47 books and you add 38.', expression: '47+38', result: '85' },
  },
  {
    id: 'subtraction',
    title: 'Subtraction and differences',
    text: 'Subtraction finds what is left, or how far apart two amounts are. Its result is the difference. Order matters: swapping the two numbers flips the sign. Adding the answer back checks it.',
    example: { problem: 'You have 52 stamps and use 17.', expression: '52-17', result: '35' },
  },
  {
    id: 'multiplication',
    title: 'Multiplication and products',
    text: 'Multiplication counts equal groups: 6 × 4 is six groups of four. Its result is the product. The order makes no difference, and a hard product can be split into easy ones, so 6 × 24 is 6 × 20 plus 6 × 4.',
    example: { problem: '6 boxes hold 24 cans each.', expression: '6*24', result: '144' },
  },
  {
    id: 'division',
    title: 'Division and quotients',
    text: 'Division splits an amount into equal parts, or counts how many times one number fits into another. The dividend is divided by the divisor to give the quotient. Long division does this one digit at a time: divide, multiply, subtract, bring down the next digit.',
    example: {
      problem: '156 sweets are shared by 12 children.',
      expression: '156/12',
      result: '13',
    },
  },
  {
    id: 'division_by_zero',
    title: 'Division by zero',
    text: 'Dividing 6 by 2 asks which number times 2 makes 6. No number times 0 makes 6, so 6 ÷ 0 has no answer. Every number times 0 makes 0, so 0 ÷ 0 has no single answer either. Both are undefined.',
    example: {
      problem: 'The closer the divisor gets to zero, the more the result grows, without limit.',
      expression: '6/0.0001',
      result: '60000',
    },
  },
  {
    id: 'order_of_operations',
    title: 'Order of operations (PEMDAS, BODMAS)',
    text: 'Work out parentheses first, then powers, then multiplication and division, and last addition and subtraction. Operations of equal rank go from left to right, so multiplication does not come before division.',
    example: {
      problem: 'The parentheses come first, then the power, the product and the sum.',
      expression: '2+3*(6-2)^2',
      result: '50',
    },
  },
  {
    id: 'negative_numbers',
    title: 'Negative numbers and integers',
    text: 'Negative numbers lie below zero, like a debt or a frost. With zero and the counting numbers they make up the integers. Subtracting a negative is the same as adding. In a product or quotient, two equal signs give a positive and two different signs give a negative.',
    example: {
      problem: 'Two negatives multiply to a positive.',
      expression: '(-4)*(-3)',
      result: '12',
    },
  },
  {
    id: 'decimals',
    title: 'Decimals and place value',
    text: 'Each place in a number is worth ten times the place to its right. After the decimal point come tenths, hundredths and thousandths. Multiplying by 10 moves every digit one place to the left.',
    example: {
      problem: '3.75 is 3 ones, 7 tenths and 5 hundredths.',
      expression: '3+7/10+5/100',
      result: '3.75',
    },
  },
  {
    id: 'rounding',
    title: 'Rounding',
    text: 'To round, look at the first digit you are dropping. If it is 5 or more, the last digit you keep goes up by one; otherwise it stays. This calculator rounds halves away from zero, and round takes the number of decimal places as an optional second value.',
    example: {
      problem: 'Round 3.14159 to 2 decimal places.',
      expression: 'round(3.14159,2)',
      result: '3.14',
    },
  },
  {
    id: 'floor_ceiling',
    title: 'Floor and ceiling',
    text: 'floor rounds down to a whole number and ceil rounds up. Use floor to count full groups, and ceil to count the groups needed to hold everything. Down means toward the negatives, so floor(−2.5) is −3, while trunc just drops the decimals and gives −2.',
    example: {
      problem: '130 people need buses with 40 seats each.',
      expression: 'ceil(130/40)',
      result: '4',
    },
  },
  {
    id: 'significant_figures',
    title: 'Significant figures',
    text: 'Significant figures are the digits that carry information about a measurement. Count from the first digit that is not zero. Zeros between digits count, and so do zeros at the end of a decimal. A result should have no more of them than its least precise input.',
    example: {
      problem: 'Round 0.004567 to two significant figures, which here is 4 decimal places.',
      expression: 'round(0.004567,4)',
      result: '0.0046',
    },
  },
  {
    id: 'scientific_notation',
    title: 'Scientific notation',
    text: 'Scientific notation writes a number as a value from 1 up to 10 times a power of ten. The calculator shows “times ten to the power” as E, so 4.5E6 is 4.5 × 10⁶. A negative power means a small number: 4.5E−3 is 0.0045.',
    example: {
      problem: 'Move the point six places to the right.',
      expression: '4.5*10^6',
      result: '4500000',
    },
  },
  {
    id: 'absolute_value',
    title: 'Absolute value',
    text: 'The absolute value of a number is its distance from zero, so it is never negative. It is written |x| or abs(x). The absolute value of a difference is the distance between two numbers, whichever is larger.',
    example: { problem: 'How far apart are 3 and 10?', expression: 'abs(3-10)', result: '7' },
  },
  {
    id: 'modulo',
    title: 'Modulo and remainders',
    text: 'a mod b is the remainder after taking as many whole b’s out of a as possible. It suits things that repeat, such as hours and weekdays. In this calculator the result has the sign of b, so −1 mod 5 is 4.',
    example: {
      problem: '5 fits into 17 three times, with some left over.',
      expression: '17 mod 5',
      result: '2',
    },
  },
  {
    id: 'exponents',
    title: 'Exponents and powers',
    text: 'An exponent says how many times to multiply a number by itself: 2³ is 2 × 2 × 2. To multiply powers of one base, add the exponents. Each step down divides by the base, which is why a power of 0 gives 1 and a negative power gives a reciprocal.',
    example: { problem: 'Multiply five 2s together.', expression: '2^5', result: '32' },
  },
  {
    id: 'square_root',
    title: 'Square roots',
    text: 'The square root of a number is the value that gives that number when multiplied by itself. To estimate one, find the perfect squares on either side: √50 is a little over 7, because 7² is 49. Negative numbers have no real square root.',
    example: {
      problem: 'A square has an area of 144. How long is a side?',
      expression: 'sqrt(144)',
      result: '12',
    },
  },
  {
    id: 'nth_root',
    title: 'Cube roots and nth roots',
    text: 'A root undoes a power. The cube root of a number is the value whose cube is that number, and root(x, n) does the same for any power n. It equals x to the power 1/n. Odd roots of negative numbers are negative.',
    example: { problem: 'Which number, cubed, makes 125?', expression: 'cbrt(125)', result: '5' },
  },
  {
    id: 'reciprocal',
    title: 'Reciprocals',
    text: 'The reciprocal of a number is 1 divided by it, and the two multiply to 1. For a fraction, swap the top and the bottom. Dividing by a number is the same as multiplying by its reciprocal. Zero has none.',
    example: { problem: 'Find the reciprocal of 8.', expression: '1/8', result: '0.125' },
  },
];
