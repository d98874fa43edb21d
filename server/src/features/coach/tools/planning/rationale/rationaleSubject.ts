import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { PlanStep, SuitabilityCard } from '@keelson/core/api/coach-cards/planningCards';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { listHighInterestDebts } from '@keelson/core/planning/fundingNeeds';
import type { Investor } from '@keelson/core/planning/investor';
import { assessPurchase } from '@keelson/core/planning/suitability';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';

import type { RoutedQuestion } from '../../../understanding/question';
import { findLastRequest } from '../../../understanding/routeSubjects';
import type { Topic } from '../../../understanding/topics';
import type { Turn } from '../../tool';
import { findDiscussedAssetClass } from '../mentions/assetClassMentions';

/** The parts of a suggestion that a user can ask about or object to. */
export type RationaleSubject =
  | 'shortfall'
  | 'employer_match'
  | 'funding_order'
  | 'leverage'
  | 'debt'
  | 'savings'
  | 'bonds'
  | 'international_stocks'
  | 'cash'
  | 'size_limit'
  | 'us_stocks'
  | 'allocation'
  | 'account'
  | 'market_timing'
  | 'stock_selection'
  | 'sale_order'
  | 'holding'
  | 'spending'
  | 'stress_loss'
  | 'income';

type SubjectPatterns = [RationaleSubject, RegExp][];

/** These words name a subject after any suggestion. */
const SPECIFIC_PATTERNS: SubjectPatterns = [
  [
    'shortfall',
    /\b(?:not? (?:any |more )?|(?:nothing|none|isn.?t any)\b.{0,16})(?:bonds|international|us stocks)|\b(?:one fund|same one)\b/i,
  ],
  ['holding', /\b(?:at a loss|break even|giving up|purchase price|makes it real)\b/i],
  ['employer_match', /\bmatch\b/i],
  [
    'funding_order',
    /^(?=.*\b(?:debt|card|loan|owe))(?=.*\b(?:sav(?:e|ing)|emergency|cash))|\border\b/i,
  ],
  ['leverage', /\b(?:leverage|options|puts?$|margin\b)/i],
  ['debt', /\b(?:debt|card|loan|mortgage|pay (?:off|down))/i],
  ['savings', /\b(?:savings|emergency|cushion)/i],
  ['bonds', /\bbonds?\b/i],
  ['international_stocks', /\b(?:international|foreign|overseas|abroad|america)/i],
];

/** These words do so only after a topic that has no subject of its own. */
const GENERAL_PATTERNS: SubjectPatterns = [
  ['cash', /\b(?:cash|bills|cds?|need it)\b/i],
  ['size_limit', /\b(?:limit|cap|only \d+ ?%)/i],
  ['us_stocks', /\b(?:ones|those|funds?|etfs?|index|companies|single stocks)\b/i],
  ['allocation', /\b(?:mix|allocation|(?:all|just|more|only) stocks)\b/i],
];

const SUBJECTS_BY_TOPIC: Partial<Record<Topic, RationaleSubject>> = {
  account_type: 'account',
  affordability: 'spending',
  concentration: 'size_limit',
  debt_or_invest: 'debt',
  emergency_fund: 'savings',
  fund_choice: 'us_stocks',
  income: 'income',
  market_fall: 'market_timing',
  purchase_timing: 'market_timing',
  raise_cash: 'sale_order',
  sale_tax: 'sale_order',
  sectors: 'size_limit',
  stock_ideas: 'stock_selection',
};

const SUBJECTS_BY_ACTION: Partial<Record<PlanStep['action'], RationaleSubject>> = {
  save_cash: 'savings',
  claim_employer_match: 'employer_match',
  repay_debt: 'debt',
  sell: 'sale_order',
};

/** The turn whose answer a "why?" is about. */
export function findExplainedTurn(history: readonly Turn[]): Turn | undefined {
  return history.findLast(
    ({ question: { intent, topic }, cards }) =>
      (intent === 'suggestion' || intent === 'portfolio_analysis') &&
      topic !== 'rationale' &&
      cards.length > 0,
  );
}

/** The subject that `question` names, or else that of the answer it follows. */
export function findRationaleSubject(
  question: RoutedQuestion,
  history: readonly Turn[],
  investor: Investor,
): RationaleSubject {
  const turn = findExplainedTurn(history);
  const card = turn?.cards[0];
  const cardSubject = findCardSubject(card, investor);
  const namedSubject =
    findSecuritySubject(question, card) ?? matchSubject(question, SPECIFIC_PATTERNS);
  // "Why not the card?" after a plan that starts with savings asks about their order.
  const hasCostlyDebt = listHighInterestDebts(investor.situation).length > 0;
  if (namedSubject === 'debt' && cardSubject === 'savings' && hasCostlyDebt) return 'funding_order';
  if (namedSubject) return namedSubject;
  const lastAnswer = history.findLast(({ question: { topic } }) => topic !== 'rationale');
  if (lastAnswer?.question.topic === 'stress_loss') return 'stress_loss';
  const assetClass =
    turn?.question.topic.endsWith('allocation') && findDiscussedAssetClass(turn.question);
  if (assetClass === 'bonds' || assetClass === 'international_stocks') return assetClass;

  const topicSubject =
    card?.type === 'suitability'
      ? cardSubject
      : turn && SUBJECTS_BY_TOPIC[findLastRequest(turn.question).topic];
  const generalSubject =
    topicSubject || cardSubject === 'cash' ? undefined : matchSubject(question, GENERAL_PATTERNS);
  if (generalSubject)
    return generalSubject === 'cash' && cardSubject === 'savings' ? 'savings' : generalSubject;
  const lastTurn = history.at(-1);
  return lastTurn?.question.topic === 'rationale'
    ? findRationaleSubject(lastTurn.question, history.slice(0, -1), investor)
    : (topicSubject ?? cardSubject);
}

function matchSubject(
  { text }: RoutedQuestion,
  patterns: SubjectPatterns,
): RationaleSubject | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** The subject of a ticker that `question` types, unless `card` is already the verdict on it. */
function findSecuritySubject(
  { text, symbols }: RoutedQuestion,
  card?: CoachCard,
): RationaleSubject | undefined {
  const typedSymbol = symbols.find((symbol) => text.toUpperCase().includes(symbol));
  if (!typedSymbol || (card?.type === 'suitability' && card.symbol === typedSymbol))
    return undefined;
  const etf = findCatalogEtf(typedSymbol);
  if (etf?.category === 'leveraged') return 'leverage';
  if (!etf?.isBroad || etf.assetClass === 'other') return 'size_limit';
  return /\bwhy not?\b/i.test(text) ? 'shortfall' : etf.assetClass;
}

function findCardSubject(card: CoachCard | undefined, investor: Investor): RationaleSubject {
  if (card?.type === 'suitability') return findVerdictSubject(card, investor);
  const firstStep = card?.type === 'plan' ? card.steps[0] : undefined;
  const target =
    card?.type === 'plan' ? card.target_allocation : calculateTargetAllocation(investor);
  const actionSubject = firstStep && SUBJECTS_BY_ACTION[firstStep.action];
  if (actionSubject) return actionSubject;
  if (target.cash === 100) return 'cash';
  return card?.type === 'plan' && card.resulting_allocation ? 'shortfall' : 'allocation';
}

/** The rule that decided a verdict on one security. */
function findVerdictSubject(
  { symbol, verdict, weight_pct, limit_pct }: SuitabilityCard,
  investor: Investor,
): RationaleSubject {
  if (verdict === 'hold') return 'holding';
  if (verdict === 'reduce' && weight_pct <= (limit_pct ?? 100)) return 'sale_order';
  if (verdict === 'suitable') return 'us_stocks';
  const suitability = verdict === 'unsuitable' ? assessPurchase(investor, symbol) : null;
  if (suitability?.reason === 'funding_need')
    return 'debt' in suitability.need ? 'debt' : 'savings';
  if (suitability?.reason === 'leverage') return 'leverage';
  if (suitability?.reason === 'short_horizon') return 'cash';
  return limit_pct === null ? 'allocation' : 'size_limit';
}
