import { toInputText, type Numeric } from '../../../engine';
import { calculateStatistics, type Statistics } from '../../../math/statistics/statistics';
import { AnswerError } from '../answerError';
import { createInteger, createNumber, createText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import { getOperandSource, type IntentInput } from '../intentInput';
import { defineRole } from '../role';

const VALUES = defineRole('value', 'Value', 'number', {
  isRepeatable: true,
  isCompared: true,
  minCount: 2,
  prompt: 'Which number should be included?',
});
const WEIGHTS = defineRole('weight', 'Weight', 'number', {
  isRepeatable: true,
  minCount: (input) => input.list('value').length,
});

function listSources(input: IntentInput, role: string): string[] {
  return input.list(role).map(getOperandSource);
}

function defineStatistic(
  id: string,
  title: string,
  selectResults: (statistics: Statistics) => (Numeric | null)[],
  getExpression?: (sources: string[]) => string,
): Intent {
  return {
    id,
    title,
    roles: [VALUES],
    getExpression: (input) => getExpression?.(listSources(input, 'value')) ?? null,
    calculate: (input) => {
      const values = input.listNumbers('value');
      const statistics = calculateStatistics(values);
      const results = selectResults(statistics).flatMap((value) =>
        value ? [createNumber(value)] : [],
      );
      const valuesText = values.map((value) => toInputText(value, '.')).join(', ');
      return {
        caption: title,
        results: results.length > 0 ? results : [createText('None')],
        details: [{ label: 'Count', value: createInteger(statistics.count) }],
        tool: { toolId: 'statistics', inputs: { values: valuesText, decimalSeparator: '.' } },
      };
    },
  };
}

function createCall(functionName: string): (sources: string[]) => string {
  return (sources) => `${functionName}(${sources.join(',')})`;
}

function describeExpression(caption: string): (input: IntentInput) => Calculation {
  return (input) => ({ caption, results: [createNumber(input.evaluateExpression())] });
}

function getWeightedMeanExpression(input: IntentInput): string {
  const [values, weights] = [listSources(input, 'value'), listSources(input, 'weight')];
  if (values.length !== weights.length) throw new AnswerError('Each value needs one weight');
  const products = values.map((value, index) => `${value}*${weights[index]}`);
  return `(${products.join('+')})/(${weights.join('+')})`;
}

export const STATISTICS_INTENTS: Intent[] = [
  defineStatistic(
    'mean',
    'Average',
    ({ mean }) => [mean],
    (sources) => `(${sources.join('+')})/${sources.length}`,
  ),
  defineStatistic(
    'sum',
    'Sum',
    ({ sum }) => [sum],
    (sources) => sources.join('+'),
  ),
  defineStatistic('median', 'Median', ({ median }) => [median], createCall('median')),
  defineStatistic('mode', 'Mode', ({ modes }) => modes),
  defineStatistic('range', 'Range', ({ range }) => [range]),
  {
    ...defineStatistic('maximum', 'Largest', ({ max }) => [max], createCall('max')),
    ranksValues: true,
  },
  {
    ...defineStatistic('minimum', 'Smallest', ({ min }) => [min], createCall('min')),
    ranksValues: true,
  },
  defineStatistic(
    'sample_deviation',
    'Sample standard deviation',
    ({ sampleStdev }) => [sampleStdev],
    createCall('stdev'),
  ),
  defineStatistic(
    'population_deviation',
    'Population standard deviation',
    ({ populationStdev }) => [populationStdev],
    createCall('stdevp'),
  ),
  defineStatistic('sample_variance', 'Sample variance', (result) => [result.sampleVariance]),
  defineStatistic('population_variance', 'Population variance', (result) => [
    result.populationVariance,
  ]),
  defineStatistic('lower_quartile', 'Lower quartile', ({ q1 }) => [q1]),
  defineStatistic('upper_quartile', 'Upper quartile', ({ q3 }) => [q3]),
  defineStatistic('interquartile_range', 'Interquartile range', ({ q1, q3 }) => [q3.subtract(q1)]),
  {
    id: 'geometric_mean',
    title: 'Geometric mean',
    roles: [VALUES],
    getExpression: (input) => {
      const sources = listSources(input, 'value');
      return `root(${sources.join('*')},${sources.length})`;
    },
    calculate: describeExpression('Geometric mean'),
  },
  {
    id: 'weighted_mean',
    title: 'Weighted average',
    roles: [VALUES, WEIGHTS],
    getExpression: getWeightedMeanExpression,
    calculate: describeExpression('Weighted average'),
  },
  {
    id: 'needed_score',
    title: 'Score needed for an average',
    roles: [
      { ...VALUES, label: 'Score', minCount: 1 },
      defineRole('target', 'Target average', 'number'),
    ],
    getExpression: (input) => {
      const sources = listSources(input, 'value');
      return `${input.getSource('target')}*${sources.length + 1}-(${sources.join('+')})`;
    },
    calculate: describeExpression('You need'),
  },
];
