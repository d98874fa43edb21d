import { joinSentences } from '../../formatting/text';
import { calculateCorrelation } from '../../risk/riskStatistics';
import type { AnalysisInput } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { type Assessment, describeWindowGaps, reportShortHistory } from './assessment';

const MAX_COMPARED_COUNT = 6;
const HIGH_CORRELATION = 0.7;

/** Compares the largest holdings, or only `selectedSymbols` when it names two or more of them. */
export function assessCorrelation(
  { returnWindow }: AnalysisInput,
  selectedSymbols: readonly string[] = [],
): Assessment {
  if (!returnWindow) return reportShortHistory('see which holdings move together');
  const selected = returnWindow.components.filter(({ symbol }) => selectedSymbols.includes(symbol));
  const components = (selected.length > 1 ? selected : returnWindow.components).slice(
    0,
    MAX_COMPARED_COUNT,
  );
  const symbols = components.map(({ symbol }) => symbol);
  const series = components.map(({ dailyReturns }) => dailyReturns);
  const rows = series.map((dailyReturns, index) =>
    series.slice(0, index).map((otherReturns) => calculateCorrelation(dailyReturns, otherReturns)),
  );
  const pairs = rows
    .flatMap((row, rowIndex) =>
      row.flatMap((value, columnIndex) =>
        value === null
          ? []
          : [{ label: `${symbols[columnIndex]} and ${symbols[rowIndex]}`, value }],
      ),
    )
    .sort((first, second) => second.value - first.value);
  const [highest] = pairs;
  const lowest = pairs.at(-1);
  const action = {
    text: 'Holdings that move apart, like stocks and bonds, cushion each other.',
    question: 'How diversified am I?',
  };
  if (!highest || !lowest) {
    return {
      status: 'info',
      headline: 'It takes two holdings to see what moves together.',
      explanation: joinSentences(
        `Only ${symbols[0]} can be measured so far.`,
        describeWindowGaps(returnWindow),
      ),
      action,
      metrics: [],
      chart: null,
    };
  }
  const average = pairs.reduce((total, { value }) => total + value, 0) / pairs.length;
  return {
    status: average >= HIGH_CORRELATION ? 'review' : 'good',
    headline: `${highest.label} ${describeCorrelation(Number(highest.value.toFixed(2)))}.`,
    explanation: joinSentences(
      `Their correlation over ${returnWindow.label} is ${formatMetric(highest.value, 'ratio')}, where 1 is in step and 0 is unrelated.`,
      pairs.length > 1 &&
        `That is the closest pair among your largest holdings; ${lowest.label} are the least alike, at ${formatMetric(lowest.value, 'ratio')}.`,
      describeWindowGaps(returnWindow),
    ),
    action,
    metrics: [
      { label: 'Closest pair', value: highest.value, format: 'ratio', term: 'Correlation' },
      { label: 'Average', value: average, format: 'ratio' },
    ],
    chart: { kind: 'correlations', symbols, rows },
  };
}

function describeCorrelation(correlation: number): string {
  if (correlation >= HIGH_CORRELATION) return 'mostly move together';
  return correlation >= 0.3 ? 'move together only in part' : 'hardly move together';
}
