import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { SuitabilityCard } from '@keelson/core/api/coach-cards/planningCards';
import { formatApproximateUsd, formatExactPct, formatPct } from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import type { Allocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import {
  estimateMonthlyExpenses,
  getEmergencyFundMonthCount,
  listHighInterestDebts,
  listOpenDebts,
} from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { DEBT_PHRASES, describeAllocation } from '@keelson/core/planning/labels';
import { RETURN_ASSUMPTIONS } from '@keelson/core/planning/returnAssumptions';
import { assessPurchase } from '@keelson/core/planning/suitability';
import { HIGH_INTEREST_APR_PCT } from '@keelson/core/planning/thresholds';
import { takeWhile } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import { createLessonCard } from '../../lessons/lessonReferences';
import type { ToolResult } from '../../tool';
import {
  buildAllocationResult,
  compareAllocations,
  describeAllocationRisk,
  describePortfolioRisk,
} from '../allocation/suggestAllocation';
import {
  citeProfile,
  joinParagraphs,
  listQuestionChain,
  type PlanningContext,
} from '../answerParts';
import { FOLLOW_UPS } from '../followUps';
import { findDebtType } from '../mentions/debtMentions';
import { compareWithInvesting } from '../money/suggestDebtOrInvest';
import { formatSizeLimit } from '../trades/verdictSentences';
import { COMPROMISES, isObjection, type RationaleSubject } from './objections';

const SUBJECT_PATTERNS: Record<RationaleSubject, RegExp> = {
  shortfall: /\bnot? (?:any |more )?(?:bonds|international|us stocks)/i,
  employer_match: /\bmatch\b/i,
  funding_order: /^(?=.*\b(?:debt|card|loan|owe))(?=.*\b(?:sav(?:e|ing)|emergency|cash))/i,
  leverage: /\bleverage/i,
  debt: /\b(?:debt|card|loan|pay)/i,
  savings: /\b(?:sav(?:e|ings)|emergency)/i,
  bonds: /\bbonds?\b/i,
  international_stocks: /\b(?:international|foreign|overseas|abroad)/i,
  cash: /\b(?:cash|bills|not? stocks)\b/i,
  size_limit: /\b(?:limit|cap|only \d+ ?%)/i,
  us_stocks: /\b(?:funds?|etfs?|index)\b/i,
  allocation: /\b(?:mix|split|allocation|stocks|risky|safe)\b/i,
};

/** The other subjects are shown with the allocation card. */
const LESSON_SLUGS: Partial<Record<RationaleSubject, string>> = {
  employer_match: 'employer-match',
  funding_order: 'financial-priorities',
  debt: 'pay-debt-or-invest',
  savings: 'emergency-fund',
  international_stocks: 'international-investing',
  size_limit: 'concentration-risk',
  us_stocks: 'index-funds',
};

const STEP_SUBJECTS: Record<string, RationaleSubject> = {
  save_cash: 'savings',
  claim_employer_match: 'employer_match',
  repay_debt: 'debt',
};

/** Answers "why bonds?", and a bare "why?" about the latest suggestion. */
export function explainRationale(question: RoutedQuestion, context: PlanningContext): ToolResult {
  const { investor } = context;
  const lastCard = context.history.findLast(
    (turn) => turn.question.topic !== 'rationale' && turn.cards.length > 0,
  )?.cards[0];
  const subject = findSubject(question, lastCard, investor);
  // Money that was planned for one goal has a target of its own.
  const target =
    lastCard?.type === 'plan' ? lastCard.target_allocation : compareAllocations(investor).target;
  const [headline, reason] = explainSubject(subject, question, investor, target);
  const text = joinParagraphs(
    [
      `**${isObjection(question.text) ? COMPROMISES[subject] : headline}**`,
      reason,
      `That suits ${citeProfile(investor)}.`,
    ],
    [describeRisk(subject, question, investor, target)],
  );
  const result = buildAllocationResult(
    {
      text,
      alternative: { label: 'Stocks', allocation: ALL_STOCKS },
      followUps: [FOLLOW_UPS.onTrack, FOLLOW_UPS.accountType],
    },
    context,
  );
  const lessonSlug = LESSON_SLUGS[subject];
  return lessonSlug
    ? { ...result, cards: [createLessonCard(context.lessons.getLesson(lessonSlug))] }
    : result;
}

/** The subject that `question` names, or else that of the suggestion it follows. */
function findSubject(
  question: RoutedQuestion,
  lastCard: CoachCard | undefined,
  investor: Investor,
): RationaleSubject {
  const namedSubject = takeWhile(
    listQuestionChain(question),
    (link) => link === question || link.topic === 'rationale',
  )
    .map(findNamedSubject)
    .find(Boolean);
  // "But stocks are going up" objects to the last suggestion, whatever that was about.
  const isVagueObjection = isObjection(question.text) && namedSubject === 'allocation';
  // "Why not the card?" after a plan that starts with savings asks about their order.
  if (
    namedSubject === 'debt' &&
    findCardSubject(lastCard, investor) === 'savings' &&
    listHighInterestDebts(investor.situation).length > 0
  )
    return 'funding_order';
  const subject =
    (isVagueObjection ? undefined : namedSubject) ?? findCardSubject(lastCard, investor);
  return (subject === 'allocation' || subject === 'us_stocks') &&
    compareAllocations(investor).target.cash === 100
    ? 'cash'
    : subject;
}

/** The loss in a bad year that bears on `subject`. */
function describeRisk(
  subject: RationaleSubject,
  { symbols }: RoutedQuestion,
  investor: Investor,
  target: Allocation,
): string {
  const comparison = compareAllocations(investor);
  const holding = investor.portfolio.holdings.find(({ symbol }) => symbols.includes(symbol));
  if (subject === 'size_limit' && holding?.value) {
    return `If ${holding.symbol} halved in a bad year, you would lose about ${formatApproximateUsd(Number(holding.value) / 2)}.`;
  }
  if (subject === 'allocation') return describeAllocationRisk('that mix', target, comparison);
  return subject === 'bonds' || subject === 'cash'
    ? describeAllocationRisk('stocks alone', ALL_STOCKS, comparison)
    : describePortfolioRisk(comparison);
}

function findNamedSubject({ text, symbols }: RoutedQuestion): RationaleSubject | undefined {
  const typedSymbol = symbols.find((symbol) => text.toUpperCase().includes(symbol));
  if (typedSymbol) {
    const etf = findCatalogEtf(typedSymbol);
    if (etf?.category === 'leveraged') return 'leverage';
    if (!etf?.isBroad || etf.assetClass === 'other') return 'size_limit';
    return /\bwhy not?\b/i.test(text) ? 'shortfall' : etf.assetClass;
  }
  return (Object.keys(SUBJECT_PATTERNS) as RationaleSubject[]).find((subject) =>
    SUBJECT_PATTERNS[subject].test(text),
  );
}

function findCardSubject(card: CoachCard | undefined, investor: Investor): RationaleSubject {
  if (card?.type === 'suitability') return findVerdictSubject(card, investor);
  if (card?.type !== 'plan') return 'allocation';
  return (
    STEP_SUBJECTS[card.steps[0]?.action ?? ''] ??
    (card.target_allocation.cash === 100 ? 'cash' : 'allocation')
  );
}

/** The rule that decided a verdict on one security. */
function findVerdictSubject(
  { symbol, verdict, limit_pct }: SuitabilityCard,
  investor: Investor,
): RationaleSubject {
  const suitability = verdict === 'unsuitable' ? assessPurchase(investor, symbol) : null;
  if (suitability?.reason === 'funding_need')
    return 'debt' in suitability.need ? 'debt' : 'savings';
  if (suitability?.reason === 'leverage') return 'leverage';
  if (suitability?.reason === 'short_horizon') return 'cash';
  return limit_pct === null ? 'allocation' : 'size_limit';
}

function explainSubject(
  subject: RationaleSubject,
  question: RoutedQuestion,
  investor: Investor,
  target: Allocation,
): [headline: string, reason: string] {
  const { situation } = investor;
  const stockReturn = formatExactPct(RETURN_ASSUMPTIONS.classes.us_stocks.compoundReturnPct);
  switch (subject) {
    case 'shortfall':
      return [
        'New money goes to your biggest gap first.',
        `That moves you toward your target of ${describeAllocation(target)} without selling anything. The other parts get their turn as the gaps even out.`,
      ];
    case 'employer_match':
      return [
        'A match is an instant return that no investment can promise.',
        'Your employer adds money only when you contribute, and a paycheck’s match that you miss is usually gone for good.',
      ];
    case 'funding_order':
      return [
        'One month of cash comes first, then costly debt, then the rest of your savings.',
        'With no cash, the next surprise bill becomes new debt. Past one month, the debt costs far more than savings earn.',
      ];
    case 'leverage':
      return [
        'A leveraged fund can lose money even when its index recovers.',
        'It multiplies each day’s move, so ups and downs wear it away, and one crash can take nearly all of it.',
      ];
    case 'debt': {
      const debts = listOpenDebts(situation);
      const debt = debts.find(({ type }) => type === findDebtType(question.text)) ?? debts[0];
      if (debt && debt.apr_pct < HIGH_INTEREST_APR_PCT) {
        return [
          `Only debt at ${HIGH_INTEREST_APR_PCT}% or more has to come before investing.`,
          compareWithInvesting(debt),
        ];
      }
      const saving = debt
        ? `Each dollar off your ${DEBT_PHRASES[debt.type]} saves ${formatExactPct(debt.apr_pct)} a year`
        : `Each dollar off a costly debt saves ${HIGH_INTEREST_APR_PCT}% a year or more`;
      return [
        'Repaying costly debt is a sure return.',
        `${saving}, while stocks may earn about ${stockReturn}, and lose money in some years.`,
      ];
    }
    case 'savings': {
      const monthCount = getEmergencyFundMonthCount(situation);
      const amount = formatApproximateUsd(estimateMonthlyExpenses(situation).times(monthCount));
      return [
        'Cash keeps a bad month from becoming debt.',
        `Jobs are often lost when markets are down, the worst time to sell. So I aim for ${monthCount} months of spending, about ${amount}.`,
      ];
    }
    case 'bonds':
      return [
        'Bonds soften the falls, so you can stay invested.',
        `They usually earn less than stocks and can fall too, as in 2022, but they rose in 2008 when stocks crashed. Your target holds ${formatPct(target.bonds, 0)}.`,
      ];
    case 'international_stocks':
      return [
        'No one country leads forever.',
        `US and foreign stocks have taken turns, often for a decade at a time, and owning both means you needn’t guess. Your target holds ${formatPct(target.international_stocks, 0)} abroad.`,
      ];
    case 'cash':
      return [
        'Money you need soon has no time to recover.',
        `Stocks can stay down for years, while Treasury bills barely move and still pay interest. So your target holds ${formatPct(target.cash, 0)} in cash.`,
      ];
    case 'size_limit':
      return [
        'One company can fall and never come back.',
        `A broad fund survives any one failure; a single stock may not. With each under ${formatSizeLimit(investor)} of your money, being wrong can’t sink your plan.`,
      ];
    case 'us_stocks':
      return [
        'A broad fund owns the whole market for a tiny fee.',
        'You don’t have to pick the winners, and few people who try do better after costs. Another issuer’s version of the same fund works just as well.',
      ];
    case 'allocation':
      return [
        'Your time and your comfort with risk set the mix.',
        `The longer you can wait out a fall, the more stocks make sense. For you that comes to ${describeAllocation(target)}.`,
      ];
  }
}
