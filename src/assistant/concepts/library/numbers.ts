import type { Concept } from '../concept';

export const NUMBERS_CONCEPTS: Concept[] = [
  {
    id: 'fractions',
    title: 'Fractions',
    text: 'A fraction names part of a whole. The bottom number, the denominator, says how many equal parts the whole has. The top number, the numerator, says how many of them you take. The bar means “divided by”.',
    example: { problem: 'Find three quarters of 20.', expression: '3/4*20', result: '15' },
  },
  {
    id: 'adding_fractions',
    title: 'Adding and subtracting fractions',
    text: 'Only parts of the same size can be added. Rewrite both fractions over a common denominator, add or subtract the numerators, and keep the denominator. Then simplify if you can.',
    example: {
      problem: 'Over sixths, 1/3 + 1/6 is 2/6 + 1/6, which is one half.',
      expression: '1/3+1/6',
      result: '0.5',
    },
  },
  {
    id: 'multiplying_fractions',
    title: 'Multiplying and dividing fractions',
    text: 'To multiply fractions, multiply the numerators and multiply the denominators. To divide, flip the second fraction and multiply. Neither needs a common denominator.',
    example: {
      problem: 'How many eighths are in three quarters? Flip 1/8 and multiply.',
      expression: '(3/4)/(1/8)',
      result: '6',
    },
  },
  {
    id: 'simplifying_fractions',
    title: 'Simplifying and equivalent fractions',
    text: 'Multiplying or dividing the top and bottom by the same number gives an equivalent fraction. To reach lowest terms in one step, divide both by their greatest common divisor.',
    example: {
      problem: '42/56 becomes 3/4 when both parts are divided by this.',
      expression: 'gcd(42,56)',
      result: '14',
    },
  },
  {
    id: 'mixed_numbers',
    title: 'Mixed numbers and improper fractions',
    text: 'A mixed number, such as 2 3/4, is a whole number plus a fraction. An improper fraction has a top at least as large as its bottom. To convert, multiply the whole number by the denominator and add the numerator. To go back, divide and keep the remainder.',
    example: { problem: 'How many quarters are in 2 3/4?', expression: '2*4+3', result: '11' },
  },
  {
    id: 'fraction_conversion',
    title: 'Converting fractions, decimals and percents',
    text: 'Divide the top of a fraction by its bottom to get a decimal, and multiply that by 100 to get a percent. To turn a decimal into a fraction, put its digits over 10, 100 or 1,000 and simplify. A repeating decimal is a fraction too: 0.333… is 1/3.',
    example: { problem: 'Write 3/8 as a percent.', expression: '3/8*100', result: '37.5' },
  },
  {
    id: 'ratios',
    title: 'Ratios and proportions',
    text: 'A ratio compares amounts: 2 : 3 means 2 parts of one for every 3 of the other. To share in a ratio, add the parts and find the size of one. A proportion says that two ratios are equal, and cross-multiplying finds its missing value.',
    example: {
      problem: 'Share 40 in the ratio 2 : 3. What is the larger share?',
      expression: '40/(2+3)*3',
      result: '24',
    },
  },
  {
    id: 'prime_numbers',
    title: 'Prime numbers',
    text: 'A prime is a whole number above 1 whose only divisors are 1 and itself: 2, 3, 5, 7, 11 and so on. The others above 1 are composite, and 1 is neither. To test a number, try dividing by each prime up to its square root.',
    example: { problem: '91 looks prime, but 7 divides it.', expression: '91/7', result: '13' },
  },
  {
    id: 'prime_factorization',
    title: 'Prime factorization',
    text: 'Every whole number above 1 is a product of primes in exactly one way. To find them, divide by the smallest prime that fits, and repeat until 1 is left. The Primes & Factors tool does this for you.',
    example: {
      problem: '360 splits into three 2s, two 3s and a 5.',
      expression: '2^3*3^2*5',
      result: '360',
    },
  },
  {
    id: 'factors',
    title: 'Factors, divisors and multiples',
    text: 'A factor, or divisor, of a number divides it with no remainder, and the number is then a multiple of that factor. Factors come in pairs, so you only need to search up to the square root. A number is divisible by 3 when the sum of its digits is.',
    example: {
      problem: '7 is a factor of 84, because the division comes out whole.',
      expression: '84/7',
      result: '12',
    },
  },
  {
    id: 'even_odd',
    title: 'Even and odd numbers',
    text: 'An even number divides by 2 with no remainder, and an odd number leaves 1. Only the last digit matters: 0, 2, 4, 6 and 8 are even. Zero is even.',
    example: {
      problem: '137 is odd, because dividing by 2 leaves a remainder.',
      expression: '137 mod 2',
      result: '1',
    },
  },
  {
    id: 'gcd',
    title: 'Greatest common divisor or factor (GCD, GCF)',
    text: 'The greatest common divisor is the largest whole number that divides each of the given numbers. To find it by hand, replace the larger number with its remainder after dividing by the smaller, and repeat until the remainder is 0.',
    example: {
      problem: 'Find the largest square tile that fits a 48 by 36 floor exactly.',
      expression: 'gcd(48,36)',
      result: '12',
    },
  },
  {
    id: 'lcm',
    title: 'Least common multiple (LCM)',
    text: 'The least common multiple is the smallest number that each of the given numbers divides. It tells you when two cycles line up again. For two numbers, multiply them and divide by their greatest common divisor.',
    example: {
      problem: 'Buses leave every 12 and every 18 minutes. When do they next leave together?',
      expression: 'lcm(12,18)',
      result: '36',
    },
  },
  {
    id: 'irrational_numbers',
    title: 'Rational and irrational numbers',
    text: 'A rational number can be written as one integer over another, and its decimals end or repeat. An irrational number, such as π or √2, cannot: its decimals go on forever with no repeating block. Together they make up the real numbers.',
    example: {
      problem: 'No decimal gives this exactly.',
      expression: 'sqrt(2)',
      result: '≈1.414214',
    },
  },
  {
    id: 'pi',
    title: 'Pi (π)',
    text: 'π is the circumference of any circle divided by its diameter, about 3.14159. It is irrational, so its decimals never end or repeat. The calculator keeps it exact for as long as it can.',
    example: {
      problem: 'How far does a wheel 70 cm across roll in one turn?',
      expression: 'pi*70',
      result: '≈219.91',
    },
  },
  {
    id: 'euler_number',
    title: 'Euler’s number e and exponential growth',
    text: 'e is about 2.71828. It is what 1 grows to in a year at 100% interest that is compounded continuously, and it appears wherever something grows or decays in proportion to its size. exp(x) is e to the power x.',
    example: {
      problem: '1,000 grows continuously at 5% for 10 years.',
      expression: '1000*exp(0.05*10)',
      result: '≈1648.72',
    },
  },
  {
    id: 'number_bases',
    title: 'Number bases',
    text: 'A base says how many digits a number system has, and each place is worth that many times the one to its right. To convert from decimal, divide by the base repeatedly and read the remainders from last to first. The Programmer tool shows four bases at once.',
    example: {
      problem: 'Convert 213 in base 5 to decimal.',
      expression: '2*5^2+1*5+3',
      result: '58',
    },
  },
  {
    id: 'binary',
    title: 'Binary numbers',
    text: 'Binary uses only the digits 0 and 1, called bits. From the right, the places are worth 1, 2, 4, 8 and so on. To read a number, add the places that hold a 1. To write one, divide by 2 repeatedly and read the remainders backwards.',
    example: { problem: 'Read binary 1101.', expression: '8+4+0+1', result: '13' },
  },
  {
    id: 'hexadecimal',
    title: 'Hexadecimal (hex)',
    text: 'Hexadecimal is base 16. After 0 to 9 it uses A to F for 10 to 15. One hex digit stands for exactly four bits, so two of them make a byte. It is often written with the prefix 0x.',
    example: { problem: 'Read hex 2F.', expression: '2*16+15', result: '47' },
  },
  {
    id: 'octal',
    title: 'Octal',
    text: 'Octal is base 8, with the digits 0 to 7. One octal digit stands for three bits, which is why Unix file permissions use it.',
    example: { problem: 'Read octal 644.', expression: '6*64+4*8+4', result: '420' },
  },
  {
    id: 'bitwise',
    title: 'Bitwise AND, OR, XOR and NOT',
    text: 'Bitwise operations work on each binary place separately. AND gives 1 where both bits are 1, OR where at least one is, and XOR where they differ. NOT flips every bit.',
    example: {
      problem: '12 XOR 10 compares 1100 with 1010. They differ in the 4s and 2s places.',
      expression: '4+2',
      result: '6',
    },
  },
  {
    id: 'bit_shifts',
    title: 'Bit shifts',
    text: 'A left shift moves every bit toward the high end, doubling the number at each place. A right shift halves it and rounds down. An arithmetic right shift keeps the sign, and a logical one fills with zeros.',
    example: { problem: 'Shift 5 left by 3 places.', expression: '5*2^3', result: '40' },
  },
  {
    id: 'twos_complement',
    title: 'Two’s complement',
    text: 'Two’s complement is how computers store negative integers. The highest bit counts as negative and the others as usual. To negate a number, flip every bit and add 1. The Programmer tool uses 64 bits.',
    example: {
      problem: 'Read the 8 bits 11111011.',
      expression: '-128+64+32+16+8+2+1',
      result: '-5',
    },
  },
];
