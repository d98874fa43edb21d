import type { TickerStatistics } from '@keelson/core/api/ticker';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import type { OptionalSentence } from '@keelson/core/formatting/text';
import { type CatalogEtf, findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { SECTOR_LABELS } from '@keelson/core/market/sectors';
import { Decimal } from '@keelson/core/math/decimal';

import { listFigures } from '../figures';
import { FUND_FEE_SOURCE } from '../sources';
import type { ToolResult } from '../tool';
import { listSecurityQuestions } from './followUps';
import {
  getDefaultLookback,
  getSessionPeriod,
  type MarketRequest,
  type Subject,
} from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, describeReturn, formatUnsignedUsd, formatLead } from './marketWording';
import {
  buildPeriodCard,
  describePosition,
  loadPerformance,
  loadSessionCard,
} from './securityParts';

const FEE_PATTERN = /\b(fees?|expenses?|er|charges?)\b/i;
const SIZE_PATTERN = /market ?cap|how (big|large)/i;
const FEE_EXAMPLE_AMOUNT = 10_000;
const MAX_DESCRIPTION_LENGTH = 280;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export async function describeProfile(
  request: MarketRequest,
  subject: Subject,
): Promise<ToolResult> {
  const { symbol, instrument, quote } = subject;
  const lookback = getDefaultLookback(request, '1Y');
  const [{ statistics }, performance] = await Promise.all([
    request.market.getTicker(instrument),
    loadPerformance(request, subject, lookback),
  ]);
  const card = performance
    ? buildPeriodCard(subject, performance, lookback.label)
    : await loadSessionCard(request, subject);
  const etf = findCatalogEtf(symbol);
  const isStock = instrument.type === 'stock';
  const { label, isOver } = getSessionPeriod(request, quote);

  return buildPricedResult(request, {
    freshness: quote,
    sentences: [
      ...(isStock
        ? describeCompany(request, subject, statistics)
        : describeFund(request, subject, etf)),
      `A share costs ${formatUsd(quote.price)} and ${describeMove(quote.change_pct, isOver)} ${label}.`,
      statistics.year_return_pct !== null &&
        `It ${describeReturn(statistics.year_return_pct)} over the past year${statistics.dividend_yield_pct ? ', counting dividends' : ''}.`,
    ],
    personalNote: describeOwnFee(request, subject, etf) ?? describePosition(request, subject),
    figures: listFigures(symbol, 'pct', {
      'dividend yield': statistics.dividend_yield_pct,
      'worst fall in the past year': statistics.max_drawdown_pct,
    }),
    cards: [{ ...card, statistics }],
    sources: etf ? [FUND_FEE_SOURCE] : [],
    followUps: listSecurityQuestions(
      symbol,
      'suitability',
      isStock ? 'valuation' : 'performance',
      isStock ? 'move' : 'dividend',
    ),
  });
}

/** "$3 on every $10,000" */
export function describeYearlyFee(expenseRatioPct: number): string {
  return `${formatUnsignedUsd(new Decimal(expenseRatioPct).times(FEE_EXAMPLE_AMOUNT / 100))} on every ${formatUnsignedUsd(FEE_EXAMPLE_AMOUNT)}`;
}

function describeCompany(
  { question }: MarketRequest,
  { fullName, instrument }: Subject,
  { market_cap }: TickerStatistics,
): OptionalSentence[] {
  const sector = instrument.sector
    ? ` in the ${SECTOR_LABELS[instrument.sector].toLowerCase()} sector`
    : ' listed in the US';
  const size = market_cap && `worth about ${formatAbbreviatedUsd(market_cap)} on the stock market`;
  const description = getFirstSentence(instrument.description);
  if (size && SIZE_PATTERN.test(question.text)) {
    return [
      formatLead(`${fullName} is ${size}`),
      'That is its market cap: the share price times the number of shares.',
      description,
    ];
  }
  const summary = `is a company${sector}${size ? `, ${size}` : ''}`;
  if (description && !/sector|industry/i.test(question.text))
    return [`**${description}**`, `It ${summary}.`];
  return [formatLead(`${fullName} ${summary}`), description];
}

function describeFund(
  { question }: MarketRequest,
  { symbol, instrument }: Subject,
  etf: CatalogEtf | undefined,
): OptionalSentence[] {
  if (!etf) {
    return [
      formatLead(`${symbol} is a fund called ${escapeMarkdown(instrument.name)}`),
      'I don’t know what it holds or charges, so check its issuer’s page before you buy.',
    ];
  }
  const contents = `holds ${etf.sector ? `${SECTOR_LABELS[etf.sector].toLowerCase()} companies` : ETF_CATEGORIES[etf.category].label}`;
  const fee = `charges about ${formatPct(etf.expenseRatioPct, 2)} a year, or ${describeYearlyFee(etf.expenseRatioPct)}`;
  const asksFee = FEE_PATTERN.test(question.text);
  return [
    formatLead(asksFee ? `${symbol} ${fee}` : `${symbol} is a fund that ${contents}`),
    `Its full name is ${etf.name}, and it ${asksFee ? contents : fee}.`,
    !etf.isBroad && 'It is a narrow fund, so it is no substitute for a broad one.',
    /holdings|what'?s in|inside/i.test(question.text) &&
      'I don’t have its list of holdings; its issuer publishes one.',
  ];
}

function describeOwnFee(
  { question }: MarketRequest,
  { holding }: Subject,
  etf: CatalogEtf | undefined,
): string | null {
  if (!etf || !holding?.value || !FEE_PATTERN.test(question.text)) return null;
  const yearlyFee = new Decimal(holding.value).times(etf.expenseRatioPct).div(100);
  return `On your ${formatUnsignedUsd(holding.value)} position, the fee comes to about ${formatUnsignedUsd(yearlyFee)} a year.`;
}

function getFirstSentence(description: string | null): string | null {
  const [first] = sentenceSegmenter.segment(description ?? '');
  return first && first.segment.length <= MAX_DESCRIPTION_LENGTH
    ? escapeMarkdown(first.segment.trim())
    : null;
}
