import type { TickerStatistics } from '@keelson/core/api/ticker';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatAbbreviatedUsd, formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { type CatalogEtf, findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { SECTOR_LABELS } from '@keelson/core/market/sectors';
import { Decimal } from '@keelson/core/math/decimal';

import { type Fact, stateFacts } from '../askedFacts';
import { listFigures } from '../figures';
import { rateFundFee } from '../lessons/figure-verdicts/rateVerdicts';
import { FUND_FEE_SOURCE } from '../sources';
import type { ToolResult } from '../tool';
import { listSecurityQuestions } from './followUps';
import { getDefaultLookback, getSessionPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { buildPricedResult } from './marketResult';
import { describeMove, formatUnsignedUsd } from './marketWording';
import {
  buildPeriodCard,
  describePosition,
  loadPerformance,
  loadSessionCard,
} from './securityParts';

const FEE_PATTERN =
  /\b(fees?|expenses?|er|charges?|commission|costs? (?:per year|to (?:own|hold)))\b/i;
const SIZE_CUE = /market ?cap|\b(?:big|large)|\bsize\b|worth|whole company/;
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
      ...stateFacts(
        request.question,
        isStock ? listCompanyFacts(subject, statistics) : listFundFacts(subject, etf),
        isStock ? subject.fullName : symbol,
      ),
      `A share costs ${formatUsd(quote.price)} and ${describeMove(quote.change_pct, isOver)} ${label}.`,
    ],
    personalNote: describeOwnFee(request, subject, etf) ?? describePosition(request, subject),
    figures: listFigures(symbol, 'pct', {
      'return over the past year': statistics.year_return_pct,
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
function describeYearlyFee(expenseRatioPct: number): string {
  return `${formatUnsignedUsd(new Decimal(expenseRatioPct).times(FEE_EXAMPLE_AMOUNT / 100))} on every ${formatUnsignedUsd(FEE_EXAMPLE_AMOUNT)}`;
}

function listCompanyFacts(
  { symbol, name, instrument }: Subject,
  { market_cap }: TickerStatistics,
): Fact[] {
  const { sector, description } = instrument;
  return [
    {
      cue: /compet|rival|\b(?:ceo|based|headquarter\w*|employees|founded|who runs)\b/,
      isCueRequired: true,
      text: 'I have its business, sector and size, but not its people, history or rivals.',
    },
    { cue: /ticker|symbol/, isCueRequired: true, text: `The ticker of ${name} is ${symbol}.` },
    { text: getFirstSentence(description) },
    {
      cue: /sector|industry|\b(?:fund|etf)\b/,
      text: `It is a company ${sector ? `in the ${SECTOR_LABELS[sector].toLowerCase()} sector` : 'listed in the US'}.`,
    },
    {
      cue: SIZE_CUE,
      text:
        market_cap && `It is worth about ${formatAbbreviatedUsd(market_cap)} on the stock market.`,
    },
  ];
}

function listFundFacts({ instrument }: Subject, etf: CatalogEtf | undefined): Fact[] {
  if (!etf) {
    return [
      { text: `It is a fund called ${escapeMarkdown(instrument.name)}.` },
      { text: 'I don’t know what it holds or charges, so check its issuer’s page before you buy.' },
    ];
  }
  const contents = etf.sector
    ? `${SECTOR_LABELS[etf.sector].toLowerCase()} companies`
    : ETF_CATEGORIES[etf.category].label;
  const fee = formatPct(etf.expenseRatioPct, 2);
  return [
    {
      cue: /\b(?:that|fee|ratio) (?:good|bad|ok|low|high|cheap|expensive|a lot)\b|\b(?:high|low) fee/,
      isCueRequired: true,
      text: `Its ${fee} fee is ${rateFundFee(etf.expenseRatioPct)}.`,
    },
    {
      cue: /how many|holdings|which (?:companies|stocks)|biggest ones/,
      isCueRequired: true,
      text: `I don’t have its list of holdings, which ${etf.issuer} publishes.`,
    },
    { cue: /\bwho\b|issuer/, isCueRequired: true, text: `It is run by ${etf.issuer}.` },
    { text: `It is a fund that holds ${contents}.` },
    {
      cue: FEE_PATTERN,
      text: `It charges about ${fee} a year, or ${describeYearlyFee(etf.expenseRatioPct)}.`,
    },
    { text: `Its full name is ${etf.name}.` },
    {
      cue: /diversif/,
      text: !etf.isBroad && 'It is a narrow fund, so it is no substitute for a broad one.',
    },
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
