import { getErrorMessage } from '../../../components/numbers/errorMessages';
import {
  formatInteger,
  formatValue,
  type FormatOptions,
  type InputError,
  MAX_LIST_LENGTH,
  type Numeric,
  parseNumberList,
  serializeValue,
} from '../../../engine';
import { calculateHistogram } from '../../../math/statistics/histogram';
import { type SortedSample, sortSample } from '../../../math/statistics/sortedSample';
import { type Statistics, summarizeSample } from '../../../math/statistics/statistics';
import type { ToolInputs } from '../../../tool-catalog';
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatApproximation, formatCount, formatInput } from '../form/wording';

const CAPTION = 'Mean';
const MAX_NAMED_ITEM_COUNT = 3;
const MAX_QUOTED_LENGTH = 20;

interface StatisticsDetails {
  histogram: { counts: number[]; edgeLabels: string[]; summary: string };
  /** The rows of the summary; the two entries of a pair share a line when they fit. */
  summaryRows: DetailRow[][];
  skippedNotice: string | null;
}

interface StatisticsEvaluation extends ToolEvaluation<'statistics', StatisticsDetails> {
  /** True when the values fail because a comma may be a decimal mark. */
  hasAmbiguousComma?: boolean;
}

function formatStatistic(value: Numeric | null, options: FormatOptions): string {
  return value ? formatApproximation(value, options) : 'Needs 2 values';
}

/** Names the first few items and counts the rest. */
function listItems<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  options: FormatOptions,
): string {
  const separator = options.decimalSeparator === ',' ? '; ' : ', ';
  const namedItems = items.slice(0, MAX_NAMED_ITEM_COUNT).map(formatItem).join(separator);
  const otherCount = items.length - MAX_NAMED_ITEM_COUNT;
  return otherCount > 0
    ? `${namedItems} and ${formatInteger(otherCount, options)} more`
    : namedItems;
}

function quoteItem(item: string): string {
  return `“${item.length > MAX_QUOTED_LENGTH ? `${item.slice(0, MAX_QUOTED_LENGTH)}…` : item}”`;
}

function createSummaryRows(statistics: Statistics, options: FormatOptions): DetailRow[][] {
  const createRow = (label: string, value: Numeric | null): DetailRow => ({
    label,
    value: formatStatistic(value, options),
  });
  const modes = listItems(statistics.modes, (mode) => formatStatistic(mode, options), options);
  return [
    [
      { label: 'Count', value: formatInteger(statistics.count, options) },
      createRow('Sum', statistics.sum),
    ],
    [createRow('Min', statistics.min), createRow('Max', statistics.max)],
    [createRow('Q1', statistics.q1), createRow('Q3', statistics.q3)],
    [{ label: 'Mode', value: modes || 'None' }, createRow('Range', statistics.range)],
    [createRow('Std dev (population)', statistics.populationStdev)],
    [createRow('Variance (sample)', statistics.sampleVariance)],
    [createRow('Variance (population)', statistics.populationVariance)],
  ];
}

function createHistogram(
  sample: SortedSample,
  options: FormatOptions,
): StatisticsDetails['histogram'] {
  const { edges, counts } = calculateHistogram(sample);
  const edgeLabels = edges.map((edge) => formatInput(edge, options));
  const bins = counts.map(
    (count, index) =>
      `${formatCount(count, 'value', options)} from ${edgeLabels[index]} to under ${edgeLabels[index + 1]}`,
  );
  return { counts, edgeLabels, summary: `Histogram: ${bins.join('; ')}.` };
}

function getListErrorMessage(error: InputError, options: FormatOptions): string {
  return error.code === 'too_long'
    ? `Enter at most ${formatInteger(MAX_LIST_LENGTH, options)} values.`
    : getErrorMessage(error);
}

function createInvalidEvaluation(message: string): StatisticsEvaluation {
  const prompt = 'Fix the values to see their statistics.';
  return { caption: CAPTION, result: null, prompt, errors: { values: message } };
}

export function evaluateStatistics(
  inputs: ToolInputs<'statistics'>,
  { formatOptions: options }: ToolContext,
): StatisticsEvaluation {
  if (inputs.values.trim() === '') {
    const prompt = 'Type numbers, or paste a spreadsheet row or column, to see their statistics.';
    return { caption: CAPTION, result: null, prompt };
  }
  const decimalSeparator = inputs.decimalSeparator ?? options.decimalSeparator;
  const parsed = parseNumberList(inputs.values, { decimalSeparator });
  if (!parsed.ok) {
    const hasAmbiguousComma =
      parsed.error.code === 'ambiguous_separator' && decimalSeparator === '.';
    return {
      ...createInvalidEvaluation(getListErrorMessage(parsed.error, options)),
      hasAmbiguousComma,
    };
  }
  const { values, skippedItems } = parsed;
  if (values.length === 0) return createInvalidEvaluation('Enter at least one number.');

  const sample = sortSample(values);
  const statistics = summarizeSample(sample);
  const { count, mean, median, sampleStdev, populationStdev } = statistics;
  const headline = [
    { label: 'Median', value: formatStatistic(median, options) },
    { label: 'Std dev (sample)', value: formatStatistic(sampleStdev, options) },
  ];
  const summaryRows = createSummaryRows(statistics, options);
  const { text, isRounded } = formatValue(mean, options);
  return {
    caption: CAPTION,
    result: {
      text,
      isRounded,
      statistics: headline,
      histogram: createHistogram(sample, options),
      summaryRows,
      skippedNotice:
        skippedItems.length > 0 ? `Skipped ${listItems(skippedItems, quoteItem, options)}.` : null,
      record: {
        summary: `Mean of ${formatCount(count, 'value', options)}`,
        result: { format: 'number', value: serializeValue(mean) },
        outputs: {
          count,
          mean: serializeValue(mean),
          median: serializeValue(median),
          sampleStdev: sampleStdev && serializeValue(sampleStdev),
          populationStdev: serializeValue(populationStdev),
        },
        rows: [summaryRows[0][0], ...headline],
        resolvedInputs: { decimalSeparator },
      },
    },
  };
}
