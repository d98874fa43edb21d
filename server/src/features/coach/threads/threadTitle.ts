import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { Intent } from '@keelson/core/coach/intents';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { capitalizeFirst, joinList } from '@keelson/core/formatting/text';

import { findTypedRequest } from '../tools/planning/mentions/moneyRequest';
import type { RoutedQuestion } from '../understanding/question';
import type { Topic } from '../understanding/topics';
import { createExcerpt } from './excerpts';
import type { ThreadTitle } from './threadQueries';

const MAX_GENERATED_TITLE_LENGTH = 40;
const MAX_TITLE_SYMBOL_COUNT = 4;

/** The next question with a subject replaces a title that one of these intents gave. */
const SUBJECTLESS_INTENTS: Intent[] = ['greeting', 'out_of_scope', 'privacy_refusal'];

/** A template whose placeholder the question cannot fill gives way to the question's own text. */
const TITLE_TEMPLATES: { [Key in Intent]: Partial<Record<Topic<Key> | 'default', string>> } = {
  lesson: { default: '{lesson}' },
  calculation: {
    compound_growth: 'Growing {amount}',
    savings_target: 'Reaching a savings goal',
    debt_payoff: 'Paying off debt',
    loan_payment: 'Loan payments',
    fee_drag: 'What fees cost',
    inflation: 'What inflation costs',
    emergency_fund: 'Emergency fund size',
    safe_withdrawal: 'Retirement withdrawals',
    dividend_income: 'Dividend income',
    percentage_gain: 'A percentage',
    break_even: 'Breaking even',
    doubling_time: 'Time to double',
    breakdown: 'How a result adds up',
  },
  market_overview: {
    default: "Today's market",
    sectors: 'Sector moves',
    movers: 'Top movers',
    rates: 'Interest rates',
    inflation: 'Inflation now',
    hours: 'Market hours',
    forecast: 'Market outlook',
  },
  quote: {
    default: '{symbols} price',
    performance: '{symbols} performance',
    dividend: '{symbols} dividends',
    profile: 'About {symbols}',
    forecast: '{symbols} outlook',
    risk: '{symbols} risk',
  },
  news: { default: '{symbols} news', move_explanation: 'Why {symbols} moved' },
  valuation: { default: '{symbols} valuation', financials: '{symbols} financials' },
  comparison: { default: '{comparison}' },
  fund_activity: {
    default: 'Fund trades',
    holdings: 'Fund holdings',
    holders: 'Who holds {symbols}',
  },
  portfolio_analysis: {
    default: 'My portfolio check-up',
    diversification: 'My diversification',
    concentration: 'My biggest holdings',
    sectors: 'My sectors',
    allocation: 'My mix',
    overlap: 'Overlap in my funds',
    volatility: 'My portfolio risk',
    drawdown: 'My worst fall',
    benchmark: 'Me vs the market',
    best_performer: 'My best performer',
    worst_performer: 'My worst performer',
    dividends: 'My dividends',
    fees: 'My fees',
    stress_loss: 'My loss in a crash',
    total_value: 'My portfolio value',
    performance: 'My performance',
    position: 'My {symbols} holding',
    holdings: 'My holdings',
    situation: 'My situation',
    cost_basis: 'What I paid',
    riskiest_holding: 'My riskiest holding',
    risk_profile: 'My risk profile',
  },
  suggestion: {
    next_step: 'My next step',
    invest_amount: 'Investing {amount}',
    debt_or_invest: 'Debt or investing',
    buy_security: 'Buying {symbols}',
    sell_security: 'Selling {symbols}',
    rebalance: 'Rebalancing',
    target_allocation: 'My target mix',
    starter_portfolio: 'A starter portfolio',
    income: 'Investing for income',
    market_fall: 'When markets fall',
    stock_ideas: 'Stock ideas',
    reduce_risk: 'Taking less risk',
    increase_risk: 'Taking more risk',
    emergency_fund: 'My emergency fund',
    raise_cash: 'Raising cash',
    later_steps: 'My steps in order',
    purchase_timing: 'When to invest',
    sale_tax: 'Tax on a sale',
    affordability: 'What I can afford',
    fund_choice: 'Choosing a fund',
    account_type: 'Which account to use',
    situation_update: 'My situation',
  },
  goal_projection: {
    default: 'Reaching my goal',
    retirement_income: 'My retirement income',
    retirement_age: 'When I can retire',
    required_contribution: 'How much to save',
  },
  privacy_refusal: {},
  out_of_scope: {},
  greeting: { hello: 'Saying hello', capabilities: 'What the coach can do' },
};

/** Names a thread after `question`, which is undefined if routing `text` failed. */
export function createThreadTitle(
  text: string,
  question: RoutedQuestion | undefined,
  cards: CoachCard[],
): ThreadTitle {
  // The chat list is easily seen by others, so it does not repeat what was confided.
  if (question?.distress) return { title: 'Getting support', is_title_final: true, intent: null };

  const understood = question?.clarificationChoices.length === 0 ? question : undefined;
  const title =
    (understood && fillTemplate(understood, cards)) ?? capitalizeFirst(text.replace(/\bi\b/g, 'I'));
  return {
    title: createExcerpt(title, MAX_GENERATED_TITLE_LENGTH),
    is_title_final: understood !== undefined && !SUBJECTLESS_INTENTS.includes(understood.intent),
    intent: understood?.intent ?? null,
  };
}

function fillTemplate(question: RoutedQuestion, cards: CoachCard[]): string | undefined {
  // No calculation topic covers an employer match, so the routed topic would misname the thread.
  const citesMatchLesson = cards.some(
    (card) => card.type === 'lesson' && card.slug === 'employer-match',
  );
  if (question.intent === 'calculation' && citesMatchLesson) return 'Employer match';
  const templates: Partial<Record<string, string>> = TITLE_TEMPLATES[question.intent];
  const template = templates[question.topic] ?? templates.default;
  const placeholder = template?.match(/\{\w+\}/)?.[0];
  if (!placeholder) return template;
  const value = getPlaceholderValues(question, cards)[placeholder];
  return value ? template.replace(placeholder, () => value) : undefined;
}

function getPlaceholderValues(
  question: RoutedQuestion,
  cards: CoachCard[],
): Partial<Record<string, string>> {
  const titleSymbols = question.symbols.slice(0, MAX_TITLE_SYMBOL_COUNT);
  const request = findTypedRequest(question);
  const period = request?.cadence === 'monthly' ? ' a month' : '';
  return {
    '{symbols}':
      joinList(titleSymbols) || (cards[0]?.type === 'valuation_list' ? 'My stocks’' : undefined),
    '{comparison}': titleSymbols.length > 1 ? titleSymbols.join(' vs ') : undefined,
    '{amount}': request && `${formatUsd(request.amount, 0)}${period}`,
    '{lesson}': cards.find((card) => card.type === 'lesson')?.title,
  };
}
