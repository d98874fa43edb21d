import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { ToolContext, ToolResult } from '../tool';
import { acknowledgeUpdate } from './acknowledgeUpdate';
import { assessRequestedAllocation } from './allocation/assessRequestedAllocation';
import { suggestFunds } from './allocation/suggestFunds';
import { suggestMarketResponse } from './allocation/suggestMarketResponse';
import { suggestRebalancing } from './allocation/suggestRebalancing';
import { suggestRiskChange } from './allocation/suggestRiskChange';
import { suggestTargetAllocation } from './allocation/suggestTargetAllocation';
import { answerPersonally } from './answerPersonally';
import { answerInGeneral } from './generalAnswers';
import { classifyAmounts } from './mentions/amountRoles';
import { extractRepaidDebts } from './mentions/debtMentions';
import { findHorizonYears, findNamedGoal, statesFutureGoal } from './mentions/goalMentions';
import { findTypedRequest, sumDeductions } from './mentions/moneyRequest';
import { hasUnpricedBills, isAboutReceivedMoney } from './mentions/receivedMoney';
import { listRequestedAllocations } from './mentions/requestedAllocation';
import { suggestAccountType } from './money/suggestAccountType';
import { suggestAffordability } from './money/suggestAffordability';
import { suggestDebtOrInvest } from './money/suggestDebtOrInvest';
import { isOutOfWork, suggestEmergencyFund } from './money/suggestEmergencyFund';
import { suggestIncome } from './money/suggestIncome';
import { suggestLaterSteps } from './money/suggestLaterSteps';
import { suggestMoneyPlan } from './money/suggestMoneyPlan';
import { suggestPurchaseTiming } from './money/suggestPurchaseTiming';
import { suggestStarterPortfolio } from './money/suggestStarterPortfolio';
import { listQuestionChain, type PlanningContext } from './planningContext';
import { projectQuestion } from './projection/answerGoalProjection';
import { explainRationale } from './rationale/explainRationale';
import { suggestProceedsUse } from './trades/suggestProceedsUse';
import { suggestSaleTax } from './trades/suggestSaleTax';
import { suggestStockIdeas } from './trades/suggestStockIdeas';
import { suggestWithdrawal } from './trades/suggestWithdrawal';
import { suggestPurchase, suggestSale } from './trades/tradeSubjects';

type TopicHandler = (
  question: RoutedQuestion,
  context: PlanningContext,
) => ToolResult | Promise<ToolResult>;

const HANDLERS: Record<Topic<'suggestion'>, TopicHandler> = {
  next_step: suggestMoneyPlan,
  invest_amount: (question, context) =>
    suggestProceedsUse(question, context) ?? suggestMoneyPlan(question, context),
  debt_or_invest: suggestDebtOrInvest,
  buy_security: suggestPurchase,
  sell_security: suggestSale,
  rebalance: suggestRebalancing,
  target_allocation: suggestTargetAllocation,
  starter_portfolio: suggestStarterPortfolio,
  income: suggestIncome,
  market_fall: suggestMarketResponse,
  stock_ideas: suggestStockIdeas,
  reduce_risk: (question, context) => suggestRiskChange('less', question, context),
  increase_risk: (question, context) => suggestRiskChange('more', question, context),
  account_type: suggestAccountType,
  emergency_fund: suggestEmergencyFund,
  raise_cash: suggestWithdrawal,
  fund_choice: suggestFunds,
  later_steps: suggestLaterSteps,
  purchase_timing: suggestPurchaseTiming,
  sale_tax: suggestSaleTax,
  affordability: suggestAffordability,
  rationale: explainRationale,
  situation_update: answerSituationUpdate,
};

/** With an amount, these topics ask what to do with that money. */
const TOPICS_OVERRULED_BY_AMOUNT: readonly Topic[] = [
  'target_allocation',
  'fund_choice',
  'situation_update',
];

/** With a split such as "60/40", these topics ask about that split. */
const TOPICS_OVERRULED_BY_ALLOCATION: readonly Topic[] = [
  'next_step',
  'invest_amount',
  'rebalance',
  'target_allocation',
  'starter_portfolio',
  'reduce_risk',
  'increase_risk',
  'fund_choice',
  'rationale',
];

const TOPICS_THAT_NEED_PAY: readonly Topic[] = [
  'next_step',
  'invest_amount',
  'debt_or_invest',
  'situation_update',
];

const RETIREMENT_SPENDING_PATTERN = /\b(?:to retire|(?:month|year) in retirement)\b/i;

export async function answerSuggestion(
  routedQuestion: RoutedQuestion<'suggestion'>,
  context: ToolContext,
): Promise<ToolResult> {
  const { investor } = context;
  // "I got 1,000 but have bills" asks how to use that money, not how to raise it.
  const plansReceivedMoney =
    isAboutReceivedMoney(routedQuestion) &&
    (routedQuestion.topic === 'raise_cash' || hasUnpricedBills(routedQuestion));
  const question: RoutedQuestion<'suggestion'> = plansReceivedMoney
    ? { ...routedQuestion, topic: 'invest_amount' }
    : routedQuestion;
  if (!investor) return answerInGeneral(question, context);
  return answerPersonally(question, { ...context, investor }, answerTopic);
}

function answerTopic(
  question: RoutedQuestion<'suggestion'>,
  context: PlanningContext,
): ReturnType<TopicHandler> {
  const topic = resolveTopic(question, context);
  const isOnHold = TOPICS_THAT_NEED_PAY.includes(topic) && isOutOfWork(question, context.history);
  if (isOnHold) return suggestEmergencyFund(question, context);
  // After a projection, "I could add $200 a month" asks what that money does for the goal.
  const changesProjection =
    question.topic === 'situation_update' &&
    topic === 'invest_amount' &&
    question.previous?.intent === 'goal_projection';
  if (changesProjection)
    return projectQuestion(
      { ...question, intent: 'goal_projection', topic: 'contribution_change' },
      context,
    );
  // "Can I afford $5,000 a month in retirement?" is paid from savings, not from today's income.
  if (topic === 'affordability' && RETIREMENT_SPENDING_PATTERN.test(question.text))
    return projectQuestion(
      { ...question, intent: 'goal_projection', topic: 'retirement_income' },
      context,
    );
  if (statesFutureGoal(question, context.investor.currentYear))
    return projectQuestion({ ...question, intent: 'goal_projection', topic: 'on_track' }, context);
  const proposesAllocation =
    TOPICS_OVERRULED_BY_ALLOCATION.includes(topic) &&
    listRequestedAllocations(question.text).length > 0;
  return (proposesAllocation ? assessRequestedAllocation : HANDLERS[topic])(question, context);
}

/** The routed topic can be a neighbour of the right one, which the figures and symbols reveal. */
function resolveTopic(
  question: RoutedQuestion<'suggestion'>,
  { investor }: PlanningContext,
): Topic<'suggestion'> {
  const { topic, symbols } = question;
  if (
    topic === 'invest_amount' &&
    /\bwhat (?:should|do|can) (?:i|we) sell\b/i.test(question.text) &&
    !isAboutReceivedMoney(question)
  )
    return 'raise_cash';
  const followsRebalancing = listQuestionChain(question).some(
    (link) => link.topic === 'rebalance' || link.topic === 'reduce_risk',
  );
  if (topic === 'raise_cash' && followsRebalancing && question.amounts.length === 0)
    return 'rebalance';
  if (topic === 'debt_or_invest' && sumDeductions(question) > 0) return 'invest_amount';
  if (
    topic === 'buy_security' &&
    /\bshould (?:i|we) (?:sell|trim)\b(?!.*\bbuy)/i.test(question.text)
  )
    return 'sell_security';
  if (topic === 'sell_security' && /\btax/i.test(question.text)) return 'sale_tax';
  if (
    topic === 'debt_or_invest' &&
    extractRepaidDebts(question.text) &&
    question.rates.length === 0
  )
    return 'next_step';
  if ((topic === 'invest_amount' || topic === 'next_step') && symbols.length > 0) {
    return question.previous && question.previous.topic !== 'buy_security' ? topic : 'buy_security';
  }
  // "I might need it in 2 years" dates the money under discussion.
  const datesAmount =
    question.previous &&
    findHorizonYears(question, investor.currentYear) &&
    listQuestionChain(question).some(findTypedRequest) &&
    !findNamedGoal(question);
  if (topic === 'situation_update' && datesAmount) return 'invest_amount';
  const asksAboutAmount = classifyAmounts(question).some(({ role }) => role === 'subject');
  return asksAboutAmount && TOPICS_OVERRULED_BY_AMOUNT.includes(topic) ? 'invest_amount' : topic;
}

/** Answers the thread's last planning question again with the new facts, or gives the next step. */
async function answerSituationUpdate(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const lastQuestion = extractRepaidDebts(question.text)?.length
    ? undefined
    : context.history
        .map((turn) => turn.question)
        .findLast((earlier) => isPlanningRequest(earlier, context));
  const updatedQuestion = lastQuestion && {
    ...lastQuestion,
    text: `${lastQuestion.text} ${question.text}`,
    amounts: [
      ...lastQuestion.amounts,
      ...classifyAmounts(question).filter(({ role }) => role === 'pension'),
    ],
  };
  const result =
    (await answerAgain(updatedQuestion, context)) ?? (await suggestMoneyPlan(question, context));
  return { ...result, text: acknowledgeUpdate(result, question, context) };
}

function isPlanningRequest(question: RoutedQuestion, context: PlanningContext): boolean {
  if (question.intent !== 'suggestion')
    return question.intent === 'goal_projection' && question.topic !== 'assumptions';
  const topic = resolveTopic(question as RoutedQuestion<'suggestion'>, context);
  return topic !== 'situation_update' && topic !== 'rationale';
}

async function answerAgain(
  question: RoutedQuestion | undefined,
  context: PlanningContext,
): Promise<ToolResult | null> {
  if (question?.intent === 'goal_projection') return projectQuestion(question, context);
  if (question?.intent !== 'suggestion') return null;
  return answerTopic(question as RoutedQuestion<'suggestion'>, context);
}
