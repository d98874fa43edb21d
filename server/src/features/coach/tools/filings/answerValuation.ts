import { type Valuation, VALUATION_LABELS } from '@keelson/core/api/valuation';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { MARKET_SYMBOL } from '@keelson/core/market/benchmarks';
import type { Investor } from '@keelson/core/planning/investor';
import { VALUATION_LABEL_PHRASES } from '@keelson/core/valuation/labels';
import { compact, isEqual, partition } from 'es-toolkit';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import { createTextResult, reportUnknownSymbols, requestPortfolioAccess } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { listValuationFigures, listValuationSources } from './companyAnswer';
import { compareFinancials } from './compareFinancials';
import { describeFinancials } from './describeFinancials';
import { describeIntrinsicValue, METHOD_PATTERN } from './describeIntrinsicValue';
import { describeMultiples, mentionsMultiple } from './describeMultiples';
import { isAboutOwnHoldings, PORTFOLIO_ACCESS_OFFER } from './questionScope';

type Question = RoutedQuestion<'valuation'>;
type Answer = Pick<ToolResult, 'text' | 'cards'>;

const MAX_COMPANY_COUNT = 8;
const MAX_CARD_COUNT = 2;
const OWN_STOCKS_PATTERN = /\bmy (?:other )?(?:stocks|holdings)|\b(?:stocks|ones) i (?:own|hold)/i;

const TOPIC_DESCRIBERS = {
  intrinsic_value: describeIntrinsicValue,
  multiples: describeMultiples,
  financials: describeFinancials,
};

const GENERAL_FOLLOW_UPS: SuggestedQuestion[] = [
  { text: 'Is Apple undervalued?', intent: 'valuation', topic: 'intrinsic_value' },
  { text: 'What is a margin of safety?', intent: 'lesson' },
];

export async function answerValuation(routed: Question, context: ToolContext): Promise<ToolResult> {
  const question = { ...routed, topic: selectTopic(routed) };
  const { symbols, previous } = question;
  if (OWN_STOCKS_PATTERN.test(question.text) && isEqual(symbols, previous?.symbols))
    return answerForHoldings(question, context);
  if (symbols.length > 0) return answerForSymbols(symbols, question, context);
  if (question.unknownSymbols.length > 0) return reportUnknownSymbols(question, GENERAL_FOLLOW_UPS);
  if (isAboutOwnHoldings(question)) return answerForHoldings(question, context);
  const proxySymbol = /\b(?:market|stocks)\b/i.test(question.text)
    ? (question.proxySymbols[0] ?? MARKET_SYMBOL)
    : question.proxySymbols[0];
  if (proxySymbol) return explainEtfLimit('a whole market or sector', proxySymbol);
  return createTextResult(
    '**Which company do you have in mind?** I value one company at a time. Give me a name or a ticker and I’ll estimate what a share is worth, or show its P/E ratio and five years of results.',
    GENERAL_FOLLOW_UPS,
  );
}

/** A rate typed after an estimate is a new assumption for that estimate. */
function selectTopic({ text, rates, previous, topic }: Question): Question['topic'] {
  if (mentionsMultiple(text)) return 'multiples';
  return rates.length > 0 && previous?.topic === 'intrinsic_value' ? 'intrinsic_value' : topic;
}

async function answerForHoldings(question: Question, context: ToolContext): Promise<ToolResult> {
  if (!context.investor)
    return requestPortfolioAccess(question, PORTFOLIO_ACCESS_OFFER, GENERAL_FOLLOW_UPS);
  const stocks = context.investor.portfolio.holdings.filter(
    ({ asset_type }) => asset_type === 'stock',
  );
  if (stocks.length > 0)
    return answerForSymbols(
      stocks.map(({ symbol }) => symbol),
      question,
      context,
    );
  return createTextResult(
    '**You hold no single stocks for me to value.** My estimate works from one company’s annual reports, so it doesn’t apply to funds. Name any company and I’ll look at it.',
    GENERAL_FOLLOW_UPS,
  );
}

async function answerForSymbols(
  allSymbols: string[],
  question: Question,
  context: ToolContext,
): Promise<ToolResult> {
  const symbols = allSymbols.slice(0, MAX_COMPANY_COUNT);
  const [valuations, status] = await Promise.all([
    context.valuation.getValuations(symbols),
    context.market.getStatus(),
  ]);
  const missingSymbols = joinList(symbols.filter((symbol) => !valuations.has(symbol)));
  const stocks = compact(symbols.map((symbol) => valuations.get(symbol))).filter(
    ({ type }) => type === 'stock',
  );
  const etfSymbols = symbols.filter((symbol) => valuations.get(symbol)?.type === 'etf');
  const [firstStock] = stocks;
  if (!firstStock) {
    if (etfSymbols[0]) return explainEtfLimit(`an ETF like ${etfSymbols[0]}`, etfSymbols[0]);
    const text = `**I can’t load the reports for ${missingSymbols} right now.** I won’t guess at the figures, so please ask again in a minute.`;
    return createTextResult(text, GENERAL_FOLLOW_UPS.slice(1));
  }

  // The method is the same for every company, so the first one serves as the example.
  const asksForMethod =
    question.previous !== null &&
    question.topic === 'intrinsic_value' &&
    METHOD_PATTERN.test(question.text);
  const { text, cards } =
    stocks.length === 1 || asksForMethod
      ? describeCompany(firstStock, question, context.investor)
      : describeCompanies(stocks, question);
  const notes = joinSentences(
    missingSymbols && `I couldn’t load the reports for ${missingSymbols}.`,
    etfSymbols.length > 0 &&
      `I left out ${joinList(etfSymbols)}, since ETFs file no company reports.`,
    allSymbols.length > symbols.length &&
      `I looked at ${symbols.length} of the ${allSymbols.length}; name any other and I’ll check it.`,
  );
  return {
    text: compact([text, notes]).join('\n\n'),
    figures: stocks.flatMap(listValuationFigures),
    cards,
    sources: stocks.flatMap((stock) => listValuationSources(stock, status.is_sample_data)),
    followUps: listFollowUps(firstStock.symbol, question),
  };
}

function describeCompany(
  valuation: Valuation,
  question: Question,
  investor: Investor | null,
): Answer {
  const { headline, detail, card } = TOPIC_DESCRIBERS[question.topic](valuation, question);
  const holding = investor?.portfolio.holdings.find(({ symbol }) => symbol === valuation.symbol);
  const stake =
    question.topic === 'intrinsic_value' && holding?.value
      ? ` You hold ${formatUsd(holding.value, 0)} of it, ${formatPct(holding.weight_pct)} of your portfolio.`
      : '';
  return { text: `**${headline}** ${detail}${stake}`, cards: compact([card]) };
}

function describeCompanies(valuations: Valuation[], question: Question): Answer {
  if (question.topic === 'intrinsic_value') return summarizeLabels(valuations, question);
  const answers = valuations.map((valuation) =>
    TOPIC_DESCRIBERS[question.topic](valuation, question),
  );
  const ranking = question.topic === 'financials' && compareFinancials(valuations, question.text);
  const headlines = ranking ? [ranking] : answers.map((answer) => answer.headline);
  return {
    text: `${joinSentences(`**${headlines.slice(0, MAX_CARD_COUNT).join(' ')}**`, ...headlines.slice(MAX_CARD_COUNT))}\n\nEach figure draws on that company’s latest annual report, and their years can end in different months.`,
    cards: compact(answers.map((answer) => answer.card)).slice(0, MAX_CARD_COUNT),
  };
}

function summarizeLabels(valuations: Valuation[], { text }: Question): Answer {
  // The label that the question names comes first.
  const labels = partition(VALUATION_LABELS, (label) => text.toLowerCase().includes(label)).flat();
  const [firstClause, ...otherClauses] = labels.flatMap((label) => {
    const names = valuations
      .filter((entry) => entry.label === label)
      .map(({ name }) => escapeMarkdown(name));
    if (names.length === 0) return [];
    if (label === 'not_computable') return `I have no figure for ${joinList(names, 'or')}`;
    return `${joinList(names)} ${names.length === 1 ? 'is' : 'are'} ${VALUATION_LABEL_PHRASES[label]}`;
  });
  const summary = joinSentences(
    `**On our estimate, ${firstClause}.**`,
    ...otherClauses.map((clause) => `${clause}.`),
  );
  return {
    text: `${summary}\n\nEach estimate projects the company’s free cash flow at its past growth, up to 15% a year, so fast growers often come out overvalued. Use it as a reason to look closer, not as a signal to buy or sell.`,
    cards: [{ type: 'valuation_list', valuations }],
  };
}

function explainEtfLimit(subject: string, symbol: string): ToolResult {
  return createTextResult(
    `**I can’t value ${subject}.** My estimates and ratios come from one company’s annual reports, and a fund like ${symbol} is a basket of many investments. For a fund, what it holds, its yearly fee and how long you can stay invested matter more than today’s price.`,
    [
      { text: `How has ${symbol} done this year?`, intent: 'quote', topic: 'performance' },
      { text: 'What is an expense ratio?', intent: 'lesson' },
    ],
  );
}

function listFollowUps(symbol: string, { topic }: Question): SuggestedQuestion[] {
  const followUps: SuggestedQuestion[] = [
    { text: `Is ${symbol} undervalued?`, intent: 'valuation', topic: 'intrinsic_value' },
    { text: `P/E ratio of ${symbol}`, intent: 'valuation', topic: 'multiples' },
    { text: `${symbol} revenue and profit`, intent: 'valuation', topic: 'financials' },
    { text: `Should I buy ${symbol}?`, intent: 'suggestion', topic: 'buy_security' },
  ];
  return followUps.filter((followUp) => followUp.topic !== topic);
}
