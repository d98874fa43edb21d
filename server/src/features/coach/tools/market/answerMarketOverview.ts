import { INDEX_BENCHMARKS, MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import { SECTOR_ETF_SYMBOLS, SECTOR_SYMBOLS } from '@keelson/core/market/sectors';
import { difference } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import type { ToolContext, ToolResult } from '../tool';
import { describeSecurities } from './answerQuote';
import { describeDistanceFromHigh } from './describeDistanceFromHigh';
import { describeHours } from './describeHours';
import { describeInflation } from './describeInflation';
import { CAUSE_PATTERN, describeMarket } from './describeMarket';
import { describeMovers } from './describeMovers';
import { describeRates } from './describeRates';
import { describeReturnRange } from './describeReturnRange';
import { describeSectors } from './describeSectors';
import { explainMove } from './explainMove';
import {
  loadMarketRequest,
  loadSubjects,
  type MarketRequest,
  reportUnavailable,
  type Subject,
} from './marketRequest';
import { answerEachSubject, type SubjectAnswer } from './marketResult';

const RANKING_PATTERN = /\b(which|best|worst|leading|lagging|strongest|weakest)\b/i;
/** The parser does not read this word as a sector, since on other topics it means the user's bank. */
const BANKS_PATTERN = /\bbanks\b/i;
const RATES_PATTERN = /\b(rates?|fed|yields?)\b/i;

export async function answerMarketOverview(
  question: RoutedQuestion<'market_overview'>,
  context: ToolContext,
): Promise<ToolResult> {
  const request = await loadMarketRequest(
    question.topic === 'sectors' ? await resolveSectors(question, context) : question,
    context,
  );
  switch (question.topic) {
    case 'summary':
    case 'sectors':
      return describeMarketMove(request);
    case 'movers':
      return describeMovers(request);
    case 'rates':
      return describeRates(request);
    case 'inflation':
      return describeInflation(request);
    case 'hours':
      return describeHours(request);
    case 'forecast':
      return describeOutlook(request);
    case 'distance_from_high':
      return isAboutOneIndex(request)
        ? answerForIndex(request, describeDistanceFromHigh)
        : describeSecurities(request, 'range');
  }
}

/** "The worst one?" ranks every sector, and "is its sector down too?" means that of the last company. */
async function resolveSectors(
  question: RoutedQuestion,
  { market }: ToolContext,
): Promise<RoutedQuestion> {
  const { text, previous, proxySymbols } = question;
  if (BANKS_PATTERN.test(text)) {
    const namedSymbols = difference(proxySymbols, previous?.proxySymbols ?? []);
    return { ...question, proxySymbols: [SECTOR_ETF_SYMBOLS.financials, ...namedSymbols] };
  }
  if (!previous) return question;
  if (RANKING_PATTERN.test(text))
    return { ...question, proxySymbols: difference(proxySymbols, previous.proxySymbols) };
  const [company] = (await market.getInstruments(previous.symbols)).values();
  return company?.sector && proxySymbols.length === 0
    ? { ...question, symbols: [], proxySymbols: [SECTOR_ETF_SYMBOLS[company.sector]] }
    : question;
}

/** A follow-up that names no subject, such as "will they go down?", keeps the previous topic. */
function describeOutlook(request: MarketRequest): Promise<ToolResult> {
  const { text, previous } = request.question;
  const namesStocks =
    request.subjects.length > 0 || /\b(market|stocks|recession|crash)\b/i.test(text);
  const previousTopic = namesStocks ? undefined : previous?.topic;
  if (/inflation/i.test(text)) return describeInflation(request);
  if (RATES_PATTERN.test(text) || previousTopic === 'rates') return describeRates(request);
  return previousTopic === 'inflation'
    ? describeInflation(request)
    : answerForIndex(request, describeReturnRange);
}

/** Whether the question names one stock index, or nothing and so means the S&P 500. */
export function isAboutOneIndex({ subjects, unpricedSymbols }: MarketRequest): boolean {
  const isIndex = ({ symbol, isProxy }: Subject): boolean =>
    isProxy && INDEX_BENCHMARKS.some((index) => index.symbol === symbol);
  return unpricedSymbols.length === 0 && subjects.length <= 1 && subjects.every(isIndex);
}

/** Answers about what the question names, or else about the S&P 500. */
export function answerForIndex(
  request: MarketRequest,
  answerSubject: SubjectAnswer,
): Promise<ToolResult> {
  const [subject] = request.subjects;
  return subject ? answerSubject(request, subject) : answerForMarket(request, answerSubject);
}

async function answerForMarket(
  request: MarketRequest,
  answerSubject: SubjectAnswer,
): Promise<ToolResult> {
  const [marketIndex] = await loadSubjects(request, [MARKET_SYMBOL]);
  return marketIndex ? answerSubject(request, marketIndex) : reportUnavailable('market prices');
}

/** What the question names overrules the routed topic. */
function describeMarketMove(request: MarketRequest): Promise<ToolResult> {
  const { question, subjects } = request;
  const symbols = subjects.map(({ symbol }) => symbol).filter((symbol) => symbol !== MARKET_SYMBOL);
  const isAboutSectors =
    symbols.length > 0
      ? symbols.every((symbol) => SECTOR_SYMBOLS.includes(symbol))
      : question.topic === 'sectors';
  const isAboutAsset = subjects.length > 0 && !isAboutOneIndex(request);
  if (isAboutAsset && CAUSE_PATTERN.test(question.text))
    return answerEachSubject(request, explainMove);
  if (isAboutSectors) return answerForMarket(request, describeSectors);
  return isAboutOneIndex(request)
    ? answerForIndex(request, describeMarket)
    : describeSecurities(request, 'price');
}
