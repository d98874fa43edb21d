import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';
import { describeFacts } from '@keelson/core/planning/typedFacts';

import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { ToolContext, ToolResult } from '../tool';
import { classifyAmounts } from './amountRoles';
import { projectQuestion } from './answerGoalProjection';
import type { PlanningContext } from './answerParts';
import { explainRationale } from './explainRationale';
import { completeResult } from './completeResult';
import { answerInGeneral } from './generalAnswers';
import { suggestAccountType } from './suggestAccountType';
import { suggestTargetAllocation } from './suggestAllocation';
import { suggestDebtOrInvest } from './suggestDebtOrInvest';
import { asksAboutEmergencyFund, suggestEmergencyFund } from './suggestEmergencyFund';
import { suggestIncome } from './suggestIncome';
import { suggestMarketResponse } from './suggestMarketResponse';
import { suggestMoneyPlan, suggestStarterPortfolio } from './suggestMoneyPlan';
import { suggestRebalancing } from './suggestRebalancing';
import { suggestRiskChange } from './suggestRiskChange';
import { suggestSecurityTrade } from './suggestSecurityTrade';
import { suggestStockIdeas } from './suggestStockIdeas';
import { extractFacts } from './threadFacts';

type TopicHandler = (
  question: RoutedQuestion,
  context: PlanningContext,
) => ToolResult | Promise<ToolResult>;

const HANDLERS: Record<Topic<'suggestion'>, TopicHandler> = {
  next_step: suggestMoneyPlan,
  invest_amount: suggestMoneyPlan,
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
  rationale: explainRationale,
  situation_update: answerSituationUpdate,
};

/** With an amount, these topics ask what to do with that money. */
const TOPICS_OVERRULED_BY_AMOUNT: readonly Topic[] = [
  'target_allocation',
  'market_fall',
  'situation_update',
];

export async function answerSuggestion(
  question: RoutedQuestion<'suggestion'>,
  context: ToolContext,
): Promise<ToolResult> {
  const { investor } = context;
  if (!investor) return answerInGeneral(question, context);
  const planningContext = { ...context, investor };
  const result = await selectHandler(question)(question, planningContext);
  return completeResult(result, question, planningContext);
}

function selectHandler(question: RoutedQuestion<'suggestion'>): TopicHandler {
  return asksAboutEmergencyFund(question) ? suggestEmergencyFund : HANDLERS[resolveTopic(question)];
}

/** The routed topic can be a neighbour of the right one, which the figures and symbols reveal. */
function resolveTopic(question: RoutedQuestion<'suggestion'>): Topic<'suggestion'> {
  const { topic, symbols } = question;
  if ((topic === 'invest_amount' || topic === 'next_step') && symbols.length > 0) {
    return question.previous && question.previous.topic !== 'buy_security' ? topic : 'buy_security';
  }
  const asksAboutAmount = classifyAmounts(question).some(({ role }) => role === 'subject');
  return asksAboutAmount && TOPICS_OVERRULED_BY_AMOUNT.includes(topic) ? 'invest_amount' : topic;
}

function suggestPurchase(question: RoutedQuestion, context: PlanningContext): Promise<ToolResult> {
  const symbols = [...question.symbols, ...question.proxySymbols];
  return symbols.length + question.unknownSymbols.length > 0 ||
    /\b(?:it|more|this|that)\b/i.test(question.text)
    ? suggestSecurityTrade({ side: 'buy', symbols }, question, context)
    : suggestMoneyPlan(question, context);
}

/** "What should I sell?" is about the most oversized holding, or else about drift. */
function suggestSale(question: RoutedQuestion, context: PlanningContext): Promise<ToolResult> {
  const symbols = [...question.symbols, ...question.proxySymbols];
  if (symbols.length + question.unknownSymbols.length > 0) {
    return suggestSecurityTrade({ side: 'sell', symbols }, question, context);
  }
  const [oversizedHolding] = listOversizedHoldings(context.investor);
  return oversizedHolding
    ? suggestSecurityTrade({ side: 'sell', symbols: [oversizedHolding.symbol] }, question, context)
    : suggestRebalancing(question, context);
}

/** Answers the thread's last planning question again with the new facts, or gives the next step. */
async function answerSituationUpdate(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const lastQuestion = context.history.findLast(
    (turn) => turn.question.topic !== 'situation_update' && turn.question.topic !== 'rationale',
  )?.question;
  const result =
    (await answerAgain(lastQuestion, context)) ?? (await suggestMoneyPlan(question, context));
  const hasFacts = describeFacts(extractFacts(question, context.investor)).length > 0;
  return {
    ...result,
    text: hasFacts
      ? result.text.replace('**', '**Got it. ')
      : `${result.text} If that changes your figures, update [your situation](/situation).`,
  };
}

async function answerAgain(
  question: RoutedQuestion | undefined,
  context: PlanningContext,
): Promise<ToolResult | null> {
  if (question?.intent === 'goal_projection') return projectQuestion(question, context);
  if (question?.intent !== 'suggestion') return null;
  return selectHandler(question as RoutedQuestion<'suggestion'>)(question, context);
}
