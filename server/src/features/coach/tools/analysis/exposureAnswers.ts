import type { AnalysisInput } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { assessAllocation } from '@keelson/core/analysis/rules/allocation';
import {
  assessSectors,
  describeSectorExposure,
  describeSectorWeight,
} from '@keelson/core/analysis/rules/sectors';
import {
  calculateSectorExposures,
  type SectorExposure,
} from '@keelson/core/analysis/sectorExposure';
import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { SECTOR_ETF_SYMBOLS, SECTOR_LABELS } from '@keelson/core/market/sectors';
import {
  type AllocationClass,
  applyAllocation,
  calculateDrift,
} from '@keelson/core/planning/allocation';
import { describeAllocation, FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { DRIFT_THRESHOLD_PCT } from '@keelson/core/planning/thresholds';

import { findNamedAssetClass } from '../planning/mentions/assetClassMentions';
import type { Detail } from '../planning/wording/askedDetails';
import { joinParagraphs } from '../planning/wording/composeSuggestion';
import { type AnalysisAnswer, type AnalysisRequest, presentAssessment } from './analysisAnswer';

const MAX_NAMED_COUNT = 4;
const GAP_PATTERN = /\b(?:missing|lack\w*|light|underweight)\b/i;

export function answerSectors(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const assessment = assessSectors(input);
  const answer = presentAssessment('sectors', assessment);
  const exposure = findMentionedSector(request);
  if (!exposure) {
    return GAP_PATTERN.test(question.text)
      ? { ...answer, text: `**${describeSectorGaps(input)}** ${assessment.headline}` }
      : answer;
  }
  const advice =
    exposure.isOverweight &&
    "That is heavy: its companies tend to fall together, so I'd add elsewhere first.";
  const [weight, detail] = [describeSectorWeight(exposure), describeSectorExposure(exposure)];
  const opening =
    /\btoo (?:much|heavy|dependent)\b/i.test(question.text) &&
    (exposure.isOverweight ? 'Yes.' : 'No.');
  return {
    ...answer,
    text: joinParagraphs([`**${joinSentences(opening, weight)}**`, detail], [advice]),
  };
}

export function answerAllocation({ question, input }: AnalysisRequest): AnalysisAnswer {
  const assessment = assessAllocation(input);
  const { allocation, classValues } = input.currentAllocation;
  const assetClass = findNamedAssetClass(question.text);
  if (!allocation) return presentAssessment('allocation', assessment);
  const { underweightClass } = calculateDrift(allocation, input.targetAllocation);
  const details: Detail[] = [
    [
      /\b(?:dollars|how far|short of|most off|drift\w*)\b/i,
      describeClassGap(assetClass ?? underweightClass, input),
    ],
    [
      /\bstock (?:percentage|share)|\b(?:percent|portion|much)\b.*\bstock|\b(?:split|ratio)\b/i,
      !assetClass && `You hold ${describeAllocation(allocation)}.`,
      `Your target is ${describeAllocation(input.targetAllocation)}.`,
    ],
  ];
  if (!assetClass) return { ...presentAssessment('allocation', assessment), details };
  const share =
    allocation[assetClass] === 0
      ? 'None'
      : `${formatMetric(allocation[assetClass], 'pct')} (${formatMetric(classValues[assetClass], 'usd')})`;
  const target = formatMetric(input.targetAllocation[assetClass], 'pct');
  const driftPct = allocation[assetClass] - input.targetAllocation[assetClass];
  const direction = driftPct < 0 ? 'below' : 'above';
  const relation = Math.abs(driftPct) < DRIFT_THRESHOLD_PCT ? 'close to' : direction;
  const headline = `${share} of your portfolio is in ${FUND_ROLE_PHRASES[assetClass]}, ${relation} your target of ${target}.`;
  return {
    ...presentAssessment('allocation', assessment),
    text: `**${headline}** ${assessment.explanation}`,
    details,
  };
}

function describeClassGap(
  assetClass: AllocationClass,
  { currentAllocation, targetAllocation }: AnalysisInput,
): string {
  const { classValues, classifiedValue } = currentAllocation;
  const targetValue = applyAllocation(targetAllocation, classifiedValue)[assetClass];
  return `You hold ${formatApproximateUsd(classValues[assetClass])} in ${FUND_ROLE_PHRASES[assetClass]}, and your target is about ${formatApproximateUsd(targetValue)}.`;
}

export function findMentionedSector({
  question,
  input,
}: AnalysisRequest): SectorExposure | undefined {
  return calculateSectorExposures(input.holdings).find(({ sector }) =>
    question.proxySymbols.includes(SECTOR_ETF_SYMBOLS[sector]),
  );
}

function describeSectorGaps({ holdings }: AnalysisInput): string {
  const labels = calculateSectorExposures(holdings)
    .filter(({ sector }) => !holdings.some(({ group }) => group === sector))
    .slice(0, MAX_NAMED_COUNT)
    .map(({ sector }) => SECTOR_LABELS[sector].toLowerCase());
  return labels.length === 0
    ? 'You hold something in every sector.'
    : `You hold nothing directly in sectors such as ${joinList(labels, 'or')}, but one broad fund covers them all.`;
}
