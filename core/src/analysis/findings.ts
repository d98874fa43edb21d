import { type Finding, FINDING_IDS, type FindingId } from '../api/analysis';
import type { ValueHistory } from '../api/portfolio';
import type { AnalysisInput } from './analysisInput';
import { assessAllocation } from './rules/allocation';
import type { Assessment } from './rules/assessment';
import { assessBenchmark } from './rules/benchmark';
import { assessConcentration } from './rules/concentration';
import { assessCorrelation } from './rules/correlation';
import { assessDividends } from './rules/dividends';
import { assessDrawdown } from './rules/drawdown';
import { assessFees } from './rules/fees';
import { assessOverlap } from './rules/overlap';
import { assessPerformers } from './rules/performers';
import { assessSectors } from './rules/sectors';
import { assessStressLoss } from './rules/stressLoss';
import { assessVolatility } from './rules/volatility';

export const FINDING_LABELS: Record<FindingId, Pick<Finding, 'title' | 'lesson_slug'>> = {
  concentration: { title: 'Largest holdings', lesson_slug: 'concentration-risk' },
  allocation: { title: 'Your mix', lesson_slug: 'rebalancing' },
  sectors: { title: 'Sectors', lesson_slug: 'sectors' },
  overlap: { title: 'Fund overlap', lesson_slug: 'concentration-risk' },
  stress_loss: { title: 'A bad year', lesson_slug: 'bull-and-bear-markets' },
  volatility: { title: 'Ups and downs', lesson_slug: 'volatility-and-drawdown' },
  drawdown: { title: 'Worst fall', lesson_slug: 'volatility-and-drawdown' },
  correlation: { title: 'What moves together', lesson_slug: 'beta-and-correlation' },
  fees: { title: 'Fund fees', lesson_slug: 'investment-fees' },
  benchmark: { title: 'You and the S&P 500', lesson_slug: 'measuring-returns' },
  performers: { title: 'Best and worst', lesson_slug: 'when-to-sell' },
  dividends: { title: 'Dividend income', lesson_slug: 'dividend-yield' },
};

export function listFindings(
  input: AnalysisInput,
  recordedHistory: ValueHistory | null,
): Finding[] {
  const assessments: Record<FindingId, Assessment> = {
    concentration: assessConcentration(input),
    allocation: assessAllocation(input),
    sectors: assessSectors(input),
    overlap: assessOverlap(input),
    stress_loss: assessStressLoss(input),
    volatility: assessVolatility(input),
    drawdown: assessDrawdown(input),
    correlation: assessCorrelation(input),
    fees: assessFees(input),
    benchmark: assessBenchmark(input, recordedHistory),
    performers: assessPerformers(input),
    dividends: assessDividends(input),
  };
  return FINDING_IDS.map((id) => ({ id, ...FINDING_LABELS[id], ...assessments[id] }));
}
