import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import type { ToolContext, ToolResult } from '../tool';
import { compareSecurities } from './compareSecurities';
import { describeDividend } from './describeDividend';
import { describePerformance } from './describePerformance';
import { describePrice } from './describePrice';
import { describeProfile } from './describeProfile';
import { describeRange } from './describeRange';
import { describeReturnRange } from './describeReturnRange';
import { describeRisk } from './describeRisk';
import { describeSplits, SPLIT_PATTERN } from './describeSplits';
import { loadMarketRequest, type MarketRequest, reportMissingSubject } from './marketRequest';
import { answerEachSubject, type SubjectAnswer } from './marketResult';

const ANSWERS: Record<Topic<'quote'>, SubjectAnswer> = {
  price: describePrice,
  performance: describePerformance,
  risk: describeRisk,
  range: (request) => answerEachSubject(request, describeRange),
  dividend: describeDividend,
  profile: (request) => answerEachSubject(request, describeProfile),
  forecast: (request) => answerEachSubject(request, describeReturnRange),
};

/** Asked of several securities, these topics are best answered side by side. */
const COMPARISON_TOPICS: Partial<Record<Topic<'quote'>, Topic<'comparison'>>> = {
  performance: 'return',
  dividend: 'income',
  risk: 'risk',
};

export async function answerQuote(
  question: RoutedQuestion<'quote'>,
  context: ToolContext,
): Promise<ToolResult> {
  return describeSecurities(await loadMarketRequest(question, context), question.topic);
}

export async function describeSecurities(
  request: MarketRequest,
  routedTopic: Topic<'quote'>,
): Promise<ToolResult> {
  const [subject] = request.subjects;
  if (!subject) return reportMissingSubject(request);
  const { text, amounts } = request.question;
  if (SPLIT_PATTERN.test(text) && amounts.length === 0)
    return answerEachSubject(request, describeSplits);
  const topic = routedTopic === 'price' ? refinePriceTopic(request.question) : routedTopic;
  const comparisonTopic = request.subjects.length > 1 && COMPARISON_TOPICS[topic];
  return comparisonTopic
    ? compareSecurities(request, comparisonTopic)
    : ANSWERS[topic](request, subject);
}

/** A question can mention the price without asking for the current one. */
function refinePriceTopic({ text, lookback }: RoutedQuestion): Topic<'quote'> {
  if (/price (target|prediction|forecast)/i.test(text)) return 'forecast';
  return lookback ? 'performance' : 'price';
}
