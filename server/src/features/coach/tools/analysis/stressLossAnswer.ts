import type { WeightedHolding } from '@keelson/core/analysis/analysisInput';
import { formatMetric } from '@keelson/core/analysis/formatMetric';
import { describeUnclassified } from '@keelson/core/analysis/rules/allocation';
import { assessStressLoss } from '@keelson/core/analysis/rules/stressLoss';
import { formatApproximateUsd, formatExactPct } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { Decimal, sumDecimals } from '@keelson/core/math/decimal';
import { STRESS_YEAR_SOURCE, STRESS_YEARS } from '@keelson/core/planning/stressYears';
import { round } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { classifyAmounts } from '../planning/mentions/amountRoles';
import { getMentionPhrase } from '../planning/mentions/mentionPhrase';
import type { Detail } from '../planning/wording/askedDetails';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  presentAssessment,
  WHY_PATTERN,
} from './analysisAnswer';
import { findMentionedSector } from './exposureAnswers';
import { answerPosition, listMentionedHoldings } from './holdingAnswers';

/** A change in the value of `subject`, in which the user has `exposure` dollars. */
type Scenario = { subject: string; exposure: Decimal; changePct: number };

const DEFAULT_CHANGE_PCT = -50;
const MAX_NAMED_COUNT = 4;

const PORTFOLIO_PATTERN = /\b(?:portfolio|account|holdings|investments|money)(?: \w+){1,2} to$/;
const RISE_PATTERN = /\b(?:up|rises?|rose|gain\w*|jump\w*|climb\w*|rall\w+)(?: by| another)? #/;
const WORDED_CHANGES: [pattern: RegExp, changePct: number][] = [
  [/\b(?:zero|nothing|bankrupt|bust)\b/i, -100],
  [/\bhal(?:f|ve[sd])\b/i, -50],
  [/\ba third\b/i, -33],
  [/\bdouble[sd]\b/i, 100],
];
const METHOD_DETAIL: Detail = [
  WHY_PATTERN,
  'That is a what-if, not a forecast: the money at stake times the move.',
  'The more you hold of what moves, the more of it you feel.',
];
const WORSE_LOSS_DETAILS: Detail[] = [
  [
    /\blose (?:it all|all|everything)\b/i,
    'A single stock can go to zero, but a broad fund only could if thousands of companies failed at once.',
  ],
  [
    /\b(?:worse|deeper)\b|\bis that the worst\b/i,
    'It could be worse.',
    'That figure is one calendar year, and a fall can run for longer.',
  ],
];

export function answerStressLoss(request: AnalysisRequest): AnalysisAnswer {
  const { question, input } = request;
  const year = STRESS_YEARS.find((stressYear) => question.text.includes(String(stressYear)));
  const assessment = assessStressLoss(input, year);
  const answer = { ...presentAssessment('stress_loss', assessment), sources: [STRESS_YEAR_SOURCE] };
  const sector = findMentionedSector(request)?.sector;
  const holdings = sector
    ? input.holdings.filter(({ group }) => group === sector)
    : listMentionedHoldings(request);
  if (question.symbols.length > 0 && holdings.length === 0) return answerPosition(request);
  const scenario = findScenario(request, holdings);
  if (!scenario) return { ...answer, details: [METHOD_DETAIL, ...WORSE_LOSS_DETAILS] };
  const text = joinSentences(
    describeScenario(scenario, new Decimal(input.investor.portfolio.total_value)),
    holdings.length === 0 && describeUnclassified(input.currentAllocation.unclassifiedSymbols),
  );
  return { ...answer, text, details: [METHOD_DETAIL] };
}

/** Null when the question names neither a holding nor a size, so that a past year answers it. */
function findScenario(
  { question, input }: AnalysisRequest,
  holdings: readonly WeightedHolding[],
): Scenario | null {
  const level = classifyAmounts(question).find(({ role }) => role === 'share_price');
  const calculateChangePct = (currentLevel: string | null | undefined): number | undefined =>
    level && Number(currentLevel) > 0
      ? round(100 * (level.value / Number(currentLevel) - 1), 1)
      : undefined;
  const typedChangePct =
    findChangePct(question) ??
    (question.previous && /\bleft\b/i.test(question.text)
      ? findChangePct(question.previous)
      : undefined);
  if (holdings.length > 0) {
    const price = holdings.length === 1 ? holdings[0]?.price : undefined;
    return {
      subject: describeHoldings(holdings),
      exposure: sumDecimals(holdings.map(({ value }) => value)),
      changePct: calculateChangePct(price) ?? typedChangePct ?? DEFAULT_CHANGE_PCT,
    };
  }
  const { total_value } = input.investor.portfolio;
  const portfolioChangePct = calculateChangePct(total_value);
  // An index level, as in "the S&P falls to 4,000", is not the portfolio's.
  if (portfolioChangePct !== undefined && PORTFOLIO_PATTERN.test(level?.precedingText ?? '')) {
    const exposure = new Decimal(total_value);
    return { subject: 'your holdings', exposure, changePct: portfolioChangePct };
  }
  if (typedChangePct === undefined) return null;
  const { us_stocks, international_stocks } = input.currentAllocation.classValues;
  const exposure = us_stocks.plus(international_stocks);
  return { subject: 'stocks', exposure, changePct: typedChangePct };
}

function describeScenario({ subject, exposure, changePct }: Scenario, totalValue: Decimal): string {
  const change = exposure.times(changePct).div(100);
  const [move, outcome] = changePct > 0 ? ['rose', 'gain'] : ['fell', 'lose'];
  const headline = `**If ${subject} ${move} ${formatExactPct(Math.abs(changePct))}, you would ${outcome} about ${formatApproximateUsd(change.abs())}.**`;
  if (exposure.eq(totalValue))
    return `${headline} You would have about ${formatApproximateUsd(totalValue.plus(change))}.`;
  return joinSentences(
    headline,
    `That is ${formatMetric(change.abs().times(100).div(totalValue), 'pct')} of your portfolio, since you have ${formatMetric(exposure, 'usd')} in ${subject}.`,
    `If the rest held steady, you would have about ${formatApproximateUsd(totalValue.plus(change))}${changePct > 0 ? '' : ' left'}.`,
  );
}

/** The price change that `question` gives as a percentage or in words; negative for a fall. */
export function findChangePct({ text, rates, amounts }: RoutedQuestion): number | undefined {
  const mention = rates[0] ?? amounts.find(({ value }) => value < 100);
  if (!mention) return WORDED_CHANGES.find(([pattern]) => pattern.test(text))?.[1];
  const sizePct = Math.abs('valuePct' in mention ? mention.valuePct : mention.value);
  return RISE_PATTERN.test(getMentionPhrase(mention)) ? sizePct : -Math.min(sizePct, 100);
}

function describeHoldings(holdings: readonly { symbol: string }[]): string {
  return holdings.length > MAX_NAMED_COUNT
    ? `those ${holdings.length} holdings`
    : joinList(holdings.map(({ symbol }) => symbol));
}
