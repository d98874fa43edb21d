import { listOversizedHoldings } from '@keelson/core/planning/positionLimits';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { suggestFunds } from '../allocation/suggestFunds';
import { suggestRebalancing } from '../allocation/suggestRebalancing';
import { suggestMoneyPlan } from '../money/suggestMoneyPlan';
import { suggestPurchaseTiming } from '../money/suggestPurchaseTiming';
import type { PlanningContext } from '../planningContext';
import { suggestSecurityTrade } from './suggestSecurityTrade';

/** With no security named, the question is about timing, funds or new money. */
export function suggestPurchase(
  question: RoutedQuestion,
  context: PlanningContext,
): ToolResult | Promise<ToolResult> {
  const symbols = [...question.symbols, ...question.proxySymbols];
  const hasSubject = symbols.length + question.unknownSymbols.length > 0;
  if (!hasSubject && /\bnow\b/i.test(question.text) && !/\bwhat\b/i.test(question.text))
    return suggestPurchaseTiming(question, context);
  const followsPlan = context.history.at(-1)?.cards[0]?.type === 'plan';
  if (!hasSubject && followsPlan) return suggestFunds(question, context);
  return !hasSubject && /\b(?:what|which|anything|something|stocks|funds)\b/i.test(question.text)
    ? suggestMoneyPlan(question, context)
    : suggestSecurityTrade({ side: 'buy', symbols }, question, context);
}

/** "What should I sell?" is about the most oversized holding, or else about drift. */
export function suggestSale(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const symbols = [...question.symbols, ...question.proxySymbols];
  if (symbols.length + question.unknownSymbols.length > 0) {
    return suggestSecurityTrade({ side: 'sell', symbols }, question, context);
  }
  const lastSymbol = /\b(?:it|(?:this|that) one)\b/i.test(question.text)
    ? context.history.flatMap((turn) => turn.question.symbols).at(-1)
    : undefined;
  const symbol = lastSymbol ?? listOversizedHoldings(context.investor)[0]?.symbol;
  return symbol
    ? suggestSecurityTrade({ side: 'sell', symbols: [symbol] }, question, context)
    : suggestRebalancing(question, context);
}
