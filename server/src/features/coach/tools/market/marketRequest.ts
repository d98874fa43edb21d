import type { Instrument, MarketStatus, Quote } from '@keelson/core/api/market';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { joinList, joinSentences } from '@keelson/core/formatting/text';
import { findBenchmark } from '@keelson/core/market/benchmarks';
import type { InvestorHolding } from '@keelson/core/planning/investor';
import { difference, uniq } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { createTextResult, reportUnknownSymbols } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { MARKET_QUESTIONS } from './followUps';

const MAX_SUBJECT_COUNT = 6;

/** A priced security that an answer is about. Its names are safe inside Markdown. */
export type Subject = {
  symbol: string;
  instrument: Instrument;
  quote: Quote;
  /** "Apple", "VTI", or "the Nasdaq 100" when the question named an index. */
  name: string;
  /** "Apple (AAPL)" for a company, and otherwise `name`. */
  fullName: string;
  /** Whether the fund stands in for an index or asset. */
  isProxy: boolean;
  holding: InvestorHolding | undefined;
};

/** What every market answer starts from. */
export type MarketRequest = ToolContext & {
  question: RoutedQuestion;
  status: MarketStatus;
  subjects: Subject[];
  /** Named securities that have no price. */
  unpricedSymbols: string[];
};

export async function loadMarketRequest(
  routedQuestion: RoutedQuestion,
  context: ToolContext,
): Promise<MarketRequest> {
  const question = { ...routedQuestion, proxySymbols: listOwnProxySymbols(routedQuestion) };
  const symbols = uniq([...question.symbols, ...question.proxySymbols]).slice(0, MAX_SUBJECT_COUNT);
  const status = await context.market.getStatus();
  const subjects = await loadSubjects(context, symbols, question.symbols);
  const unpricedSymbols = symbols.filter(
    (symbol) => !subjects.some((subject) => subject.symbol === symbol),
  );
  return { ...context, question, status, subjects, unpricedSymbols };
}

/** After "Intel vs the S&P 500", "how risky is it?" is about Intel alone. */
function listOwnProxySymbols({
  intent,
  symbols,
  proxySymbols,
  previous,
}: RoutedQuestion): string[] {
  const leavesComparison =
    intent !== 'comparison' && symbols.length > 0 && previous?.symbols.length;
  return leavesComparison ? difference(proxySymbols, previous.proxySymbols) : proxySymbols;
}

/** The lump sum of the question, or of the question on the same topic that it continues. */
export function findAskedAmount({ amounts, topic, previous }: RoutedQuestion): number | undefined {
  const amount = amounts.find(({ cadence }) => cadence === 'once')?.value;
  return amount ?? (previous?.topic === topic ? findAskedAmount(previous) : undefined);
}

/** A symbol outside `namedSymbols` takes the name of the index or asset that it tracks. */
export async function loadSubjects(
  { market, investor }: ToolContext,
  symbols: string[],
  namedSymbols: string[] = [],
): Promise<Subject[]> {
  const [instruments, quotes] = await Promise.all([
    market.getInstruments(symbols),
    market.getQuotes(symbols),
  ]);
  return symbols.flatMap((symbol) => {
    const instrument = instruments.get(symbol);
    const quote = quotes.get(symbol);
    if (!instrument || !quote) return [];
    const benchmark = namedSymbols.includes(symbol) ? undefined : findBenchmark(symbol);
    const companyName =
      instrument.type === 'stock' ? escapeMarkdown(instrument.short_name) : symbol;
    const name = benchmark?.name ?? companyName;
    return {
      symbol,
      instrument,
      quote,
      name,
      fullName: companyName === symbol ? name : `${name} (${symbol})`,
      isProxy: benchmark !== undefined,
      holding: investor?.portfolio.holdings.find((holding) => holding.symbol === symbol),
    };
  });
}

/** Names what the question asked about but the answer leaves out. */
export function describeOmissions({ question, unpricedSymbols }: MarketRequest): string {
  return joinSentences(
    question.unknownSymbols.length > 0 &&
      `I can’t find ${escapeMarkdown(joinList(question.unknownSymbols, 'or'))}.`,
    unpricedSymbols.length > 0 &&
      `I have no price for ${joinList(unpricedSymbols, 'or')} right now.`,
  );
}

/** `subject` completes "I can’t get …". */
export function reportUnavailable(subject: string): ToolResult {
  return createTextResult(
    `**I can’t get ${subject} right now.** I have no earlier figures to fall back on, and I won’t guess. Try again in a minute. Lessons and calculators still work.`,
    [MARKET_QUESTIONS.priceLesson, MARKET_QUESTIONS.bearMarketLesson],
  );
}

/** The answer to a question about a security, when `subjects` is empty. */
export function reportMissingSubject({ question, unpricedSymbols }: MarketRequest): ToolResult {
  const followUps = [
    MARKET_QUESTIONS.exampleQuote,
    MARKET_QUESTIONS.exampleComparison,
    MARKET_QUESTIONS.summary,
  ];
  if (unpricedSymbols.length > 0)
    return reportUnavailable(`a price for ${joinList(unpricedSymbols, 'or')}`);
  if (question.unknownSymbols.length > 0) return reportUnknownSymbols(question, followUps);
  return createTextResult(
    '**Which stock or fund do you mean?** I didn’t recognize one in your question. Give me its ticker or its name, such as AAPL or Apple. I cover stocks and ETFs listed in the US, so I have no prices for private companies, mutual funds or most cryptocurrencies.',
    followUps,
  );
}
