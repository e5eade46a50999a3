import type { Concept } from '../concept';

export const STATISTICS_CONCEPTS: Concept[] = [
  {
    id: 'mean',
    title: 'Mean (average)',
    text: 'The mean is what each value would be if the total were shared equally. Add the values and divide by how many there are. One extreme value can pull it a long way.',
    example: { problem: 'Find the mean of 4, 8 and 15.', expression: 'mean(4,8,15)', result: '9' },
  },
  {
    id: 'median',
    title: 'Median',
    text: 'The median is the middle value once the values are sorted. With an even count, it is halfway between the two middle ones. Extreme values barely move it, which is why it is used for incomes and house prices.',
    example: {
      problem: 'The 100 does not pull the middle up.',
      expression: 'median(3,5,7,100)',
      result: '6',
    },
  },
  {
    id: 'mode',
    title: 'Mode',
    text: 'The mode is the value that occurs most often. A list can have several modes, or none when no value repeats. It also works for things that are not numbers, such as colors.',
    example: {
      problem: 'In 2, 7, 7, 7, 9 the mode is 7. What percent of the values does it make up?',
      expression: '3/5*100',
      result: '60',
    },
  },
  {
    id: 'averages_compared',
    title: 'Mean, median and mode',
    text: 'These are three kinds of average. The mean is the total divided by the count, the median is the middle value, and the mode is the most frequent. Prefer the median when a few values are extreme.',
    example: {
      problem: 'For 2, 3, 3, 4, 38 the median and mode are 3, but the mean is far higher.',
      expression: 'mean(2,3,3,4,38)',
      result: '10',
    },
  },
  {
    id: 'weighted_average',
    title: 'Weighted average',
    text: 'A weighted average lets some values count for more. Multiply each value by its weight, add the results, and divide by the total weight. Course grades and GPAs work this way.',
    example: {
      problem: 'Homework of 90 counts for 30, and an exam of 80 for 70.',
      expression: '(90*30+80*70)/100',
      result: '83',
    },
  },
  {
    id: 'range',
    title: 'Range, minimum and maximum',
    text: 'min and max pick the smallest and largest value in a list. The range is the gap between them: a quick measure of spread that depends on only two values.',
    example: {
      problem: 'Find the range of 12, 5 and 20.',
      expression: 'max(12,5,20)-min(12,5,20)',
      result: '15',
    },
  },
  {
    id: 'standard_deviation',
    title: 'Standard deviation',
    text: 'The standard deviation is the typical distance of values from their mean. Square each distance, average the squares and take the square root. For a sample, stdev divides by one less than the count; for a whole population, stdevp divides by the count.',
    example: {
      problem: 'These values are typically this far from their mean of 5.',
      expression: 'stdevp(2,4,4,4,5,5,7,9)',
      result: '2',
    },
  },
  {
    id: 'variance',
    title: 'Variance',
    text: 'Variance is the average squared distance from the mean, and its square root is the standard deviation. The variance function treats the values as a sample, so it divides by one less than the count.',
    example: {
      problem: '2, 4 and 6 lie 2, 0 and 2 from their mean.',
      expression: 'variance(2,4,6)',
      result: '4',
    },
  },
  {
    id: 'quartiles',
    title: 'Quartiles, percentiles and the interquartile range',
    text: 'A percentile is the value below which that percent of the data falls. The quartiles are the 25th, 50th and 75th percentiles. The interquartile range, from the first to the third, holds the middle half, and values more than 1.5 times that range beyond it count as outliers.',
    example: {
      problem: 'For 1, 3, 5, 7, 9 the first and third quartiles are 3 and 7.',
      expression: '7-3',
      result: '4',
    },
  },
  {
    id: 'z_score',
    title: 'Z-score',
    text: 'A z-score says how many standard deviations a value is from the mean. Subtract the mean, then divide by the standard deviation. In a normal distribution about 95% of values have a z-score between −2 and 2.',
    example: {
      problem: 'You score 86 where the mean is 74 and the standard deviation is 6.',
      expression: '(86-74)/6',
      result: '2',
    },
  },
  {
    id: 'histogram',
    title: 'Histograms and statistics',
    text: 'Statistics summarizes data by its center, its spread and its shape. A histogram shows the shape: it splits the range into equal bins and draws a bar for the number of values in each. The Statistics tool draws one for any list.',
    example: {
      problem: 'Values from 10 to 70 go into 6 bins. How wide is each?',
      expression: '(70-10)/6',
      result: '10',
    },
  },
  {
    id: 'probability',
    title: 'Probability',
    text: 'When outcomes are equally likely, a probability is the number you want divided by the number possible. It runs from 0, impossible, to 1, certain. For independent events that must all happen, multiply their probabilities.',
    example: {
      problem: 'Find the chance of three heads in a row.',
      expression: '(1/2)^3',
      result: '0.125',
    },
  },
  {
    id: 'factorial',
    title: 'Factorial',
    text: 'n! multiplies every whole number from 1 to n. It counts the ways to put n things in order. 0! is 1, because there is exactly one way to arrange nothing.',
    example: { problem: 'In how many orders can 5 books stand?', expression: '5!', result: '120' },
  },
  {
    id: 'permutations',
    title: 'Permutations (nPr)',
    text: 'A permutation is a selection in which order matters. nPr(n, r) counts the ways to pick r things from n in order, and equals n! ÷ (n − r)!.',
    example: {
      problem: 'In how many ways can 8 runners take gold, silver and bronze?',
      expression: 'nPr(8,3)',
      result: '336',
    },
  },
  {
    id: 'combinations',
    title: 'Combinations (nCr)',
    text: 'A combination is a selection in which order does not matter. nCr(n, r), read “n choose r”, equals n! ÷ (r! × (n − r)!).',
    example: {
      problem: 'How many teams of 3 can be picked from 8 people?',
      expression: 'nCr(8,3)',
      result: '56',
    },
  },
  {
    id: 'permutations_or_combinations',
    title: 'Permutations and combinations',
    text: 'Ask whether swapping two picks gives a different outcome. If it does, as with medals or passcodes, count permutations with nPr. If it does not, as with teams or lottery tickets, count combinations with nCr.',
    example: {
      problem: 'Each team of 3 from 8 people can be ordered in this many ways.',
      expression: 'nPr(8,3)/nCr(8,3)',
      result: '6',
    },
  },
  {
    id: 'geometric_mean',
    title: 'Geometric mean',
    text: 'The geometric mean of n values is the nth root of their product. It is the right average for things that multiply, such as growth factors, and it is never above the ordinary mean.',
    example: {
      problem:
        'Something doubles one year and grows eightfold the next. Find the average yearly factor.',
      expression: 'sqrt(2*8)',
      result: '4',
    },
  },
];
