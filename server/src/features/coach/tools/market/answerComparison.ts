import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';

import type { RoutedQuestion } from '../../understanding/question';
import { answerValuation } from '../filings/answerValuation';
import { namesRankedMetric } from '../filings/compareFinancials';
import { METHOD_PATTERN } from '../filings/describeIntrinsicValue';
import type { ToolContext, ToolResult } from '../tool';
import { answerQuote } from './answerQuote';
import { compareSecurities } from './compareSecurities';
import { describePerformance } from './describePerformance';
import { findFeeQuestionSymbol } from './feeQuestionSymbol';
import { loadMarketRequest, loadSubjects, reportMissingSubject } from './marketRequest';

const FINANCIALS_PATTERN = /profitable|revenue|margins?\b|\bsales\b/i;

export async function answerComparison(
  question: RoutedQuestion<'comparison'>,
  context: ToolContext,
): Promise<ToolResult> {
  if (
    question.previous?.topic === 'valuation' &&
    question.topic === 'valuation' &&
    METHOD_PATTERN.test(question.text)
  ) {
    return answerValuation({ ...question, intent: 'valuation', topic: 'intrinsic_value' }, context);
  }
  const feeSymbol = findFeeQuestionSymbol(question);
  if (feeSymbol)
    return answerQuote(
      { ...question, intent: 'quote', topic: 'profile', symbols: [feeSymbol] },
      context,
    );
  const request = await loadMarketRequest(question, context);
  const stockCount = request.subjects.filter(
    ({ instrument }) => instrument.type === 'stock',
  ).length;
  const financialsText = stockCount > 1 && findFinancialsText(question);
  if (financialsText)
    return answerValuation(
      { ...question, text: financialsText, intent: 'valuation', topic: 'financials' },
      context,
    );

  const [subject] = request.subjects;
  if (!subject) return reportMissingSubject(request);
  if (request.subjects.length > 1) return compareSecurities(request, question.topic);
  if (question.unknownSymbols.length + request.unpricedSymbols.length > 0)
    return reportMissingSubject(request);

  // One security alone is compared with the market.
  const [marketIndex] =
    subject.symbol === MARKET_SYMBOL ? [] : await loadSubjects(context, [MARKET_SYMBOL]);
  if (!marketIndex) return describePerformance(request, subject);
  return compareSecurities({ ...request, subjects: [subject, marketIndex] }, question.topic);
}

/** The text that asks about company results. "What about Amazon?" keeps that of the question before. */
function findFinancialsText({ text, topic, symbols, previous }: RoutedQuestion): string | null {
  if (namesRankedMetric(text)) return text;
  if (topic !== 'overview') return null;
  if (FINANCIALS_PATTERN.test(text)) return text;
  return previous && symbols.length > previous.symbols.length ? findFinancialsText(previous) : null;
}
