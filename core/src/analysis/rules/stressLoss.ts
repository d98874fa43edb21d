import { formatApproximateUsd, formatPct } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import { applyAllocation } from '../../planning/allocation';
import {
  calculateStressLoss,
  calculateWorstStressLoss,
  STRESS_YEARS,
  type StressYear,
} from '../../planning/stressYears';
import { DRIFT_THRESHOLD_PCT } from '../../planning/thresholds';
import { describeRiskBand } from '../../profile/labels';
import type { AnalysisInput } from '../analysisInput';
import { describeUnclassified } from './allocation';
import type { Assessment } from './assessment';

/** `year` defaults to whichever stress year is worse for the portfolio. */
export function assessStressLoss(
  { investor, holdings, currentAllocation, targetAllocation }: AnalysisInput,
  year?: StressYear,
): Assessment {
  const { classValues, classifiedValue, unclassifiedSymbols } = currentAllocation;
  const question = 'How can I lower my risk?';
  if (classifiedValue.isZero()) {
    return {
      status: 'unknown',
      headline: "A bad year can't be estimated for these holdings.",
      explanation: describeUnclassified(unclassifiedSymbols),
      action: { text: 'Assume that they could fall at least as far as stocks.', question },
      metrics: [],
      chart: null,
    };
  }
  const worstStress = calculateWorstStressLoss(classValues);
  const stress = year ? calculateStressLoss(classValues, year) : worstStress;
  const targetValues = applyAllocation(targetAllocation, classifiedValue);
  const targetStress = calculateStressLoss(targetValues, stress.year);
  const needsReview =
    worstStress.lossPct - calculateWorstStressLoss(targetValues).lossPct >= DRIFT_THRESHOLD_PCT;
  const targetOutcome = targetStress.loss.gt(0)
    ? `about ${formatApproximateUsd(targetStress.loss)}`
    : 'nothing';
  return {
    status: needsReview ? 'review' : 'good',
    headline: stress.loss.gt(0)
      ? `A year like ${stress.year} would cost you about ${formatApproximateUsd(stress.loss)}, or ${formatPct(stress.lossPct, 0)}.`
      : `Your mix would not have lost money in ${stress.year}.`,
    explanation: joinSentences(
      `Your target mix as ${describeRiskBand(investor.profile.risk_band)} would lose ${targetOutcome}.`,
      stress.year === 2022 &&
        'Bonds fell with stocks that year, which is rare, so they were no cushion.',
      holdings.some(({ asset_type }) => asset_type === 'stock') &&
        'Single stocks can fall much further than the market did.',
      describeUnclassified(unclassifiedSymbols),
    ),
    action: {
      text: needsReview
        ? 'Moving toward your target mix would soften it.'
        : 'Decide now that you would hold on through a year like that.',
      question,
    },
    metrics: [],
    chart: {
      kind: 'bars',
      format: 'signed_usd',
      rows: STRESS_YEARS.flatMap((stressYear) => [
        {
          label: `You, ${stressYear}`,
          value: -calculateStressLoss(classValues, stressYear).loss.toNumber(),
        },
        {
          label: `Target, ${stressYear}`,
          value: -calculateStressLoss(targetValues, stressYear).loss.toNumber(),
        },
      ]),
    },
  };
}
