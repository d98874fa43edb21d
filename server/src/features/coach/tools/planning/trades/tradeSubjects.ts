import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';

import type { RoutedQuestion } from '../../../understanding/question';
import { explainQuestion } from '../../lessons/teaching/explainQuestion';
import type { ToolResult, Turn } from '../../tool';
import { suggestFunds } from '../allocation/suggestFunds';
import { suggestRebalancing } from '../allocation/suggestRebalancing';
import { suggestMoneyPlan } from '../money/suggestMoneyPlan';
import { suggestPurchaseTiming } from '../money/suggestPurchaseTiming';
import type { PlanningContext } from '../planningContext';
import { suggestSecurityTrade } from './suggestSecurityTrade';

const REFERENCE_PATTERN = /\b(?:it|both|them|each|(?:this|that|the \w+) one)\b/i;
const COPY_TRADING_PATTERN = /\b(?:copy|mirror) (?:him|her|his|them|their)\b/i;
const COPY_TRADING_QUESTION = 'Should I copy a superinvestor’s trades?';

/** With no security to refer to, the question is about copy trading, timing, funds or new money. */
export function suggestPurchase(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const { text, unknownSymbols } = question;
  const symbols = listTradeSymbols(question, context);
  if (symbols.length + unknownSymbols.length === 0) {
    const followsFundActivity = context.history.some(
      (turn) => turn.question.intent === 'fund_activity',
    );
    if (followsFundActivity && COPY_TRADING_PATTERN.test(text))
      return explainQuestion({ ...question, text: COPY_TRADING_QUESTION }, context);
    if (context.history.at(-1)?.cards[0]?.type === 'plan') return suggestFunds(question, context);
    if (/\b(?:what|which|anything|something|stocks|funds)\b/i.test(text))
      return suggestMoneyPlan(question, context);
    if (/\bnow\b/i.test(text)) return suggestPurchaseTiming(question, context);
  }
  return suggestSecurityTrade({ side: 'buy', symbols }, question, context);
}

/** "What should I sell?" is about the most oversized holding, or else about drift. */
export function suggestSale(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const symbols = listTradeSymbols(question, context);
  if (symbols.length + question.unknownSymbols.length > 0) {
    return suggestSecurityTrade({ side: 'sell', symbols }, question, context);
  }
  const [oversizedHolding] = listOversizedHoldings(context.investor);
  return oversizedHolding
    ? suggestSecurityTrade({ side: 'sell', symbols: [oversizedHolding.symbol] }, question, context)
    : suggestRebalancing(question, context);
}

/** The securities that `question` names, or for a pronoun those last named or offered as ideas. */
function listTradeSymbols(question: RoutedQuestion, { history }: PlanningContext): string[] {
  const { symbols, proxySymbols, unknownSymbols, text } = question;
  const namedSymbols = [...symbols, ...proxySymbols];
  if (namedSymbols.length + unknownSymbols.length > 0 || !REFERENCE_PATTERN.test(text))
    return namedSymbols;
  return history.map(listTurnSymbols).findLast((turnSymbols) => turnSymbols.length > 0) ?? [];
}

function listTurnSymbols({ question, cards: [card] }: Turn): string[] {
  return card?.type === 'stock_ideas' ? card.ideas.map(({ symbol }) => symbol) : question.symbols;
}
