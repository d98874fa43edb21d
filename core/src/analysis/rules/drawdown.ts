import { formatApproximateUsd, formatPct } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import { Decimal } from '../../math/decimal';
import { calculateMaxDrawdown } from '../../risk/riskStatistics';
import type { AnalysisInput } from '../analysisInput';
import { type Assessment, describeWindowGaps, reportShortHistory } from './assessment';

export function assessDrawdown({ investor, returnWindow }: AnalysisInput): Assessment {
  if (!returnWindow) return reportShortHistory('find your worst fall');
  const drawdownPct = 100 * calculateMaxDrawdown(returnWindow.portfolioReturns);
  const benchmarkPct = 100 * calculateMaxDrawdown(returnWindow.benchmarkReturns);
  const loss = new Decimal(investor.portfolio.total_value).times(-drawdownPct).div(100);
  return {
    status: 'info',
    headline: `Your mix's worst fall over ${returnWindow.label} was ${formatPct(-drawdownPct)}.`,
    explanation: joinSentences(
      `On today's value that is about ${formatApproximateUsd(loss)} from top to bottom.`,
      `The S&P 500's worst was ${formatPct(-benchmarkPct)}.`,
      describeWindowGaps(returnWindow),
    ),
    action: {
      text: 'Falls can be deeper than recent ones, so plan for worse.',
      question: 'How much could I lose in a crash?',
    },
    metrics: [
      { label: 'Worst fall', value: drawdownPct, format: 'signed_pct', term: 'Maximum drawdown' },
      { label: "On today's value", value: -loss.toNumber(), format: 'signed_usd' },
    ],
    chart: {
      kind: 'bars',
      format: 'signed_pct',
      rows: [
        { label: 'You', value: drawdownPct },
        { label: 'S&P 500', value: benchmarkPct },
      ],
    },
  };
}
