import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { instrumentSummarySchema } from '@keelson/core/api/market';
import type { Mover, MoveSize } from '@keelson/core/api/marketOverview';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatUsd } from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import {
  downsampleSeries,
  listPricePoints,
  measurePerformance,
  type Performance,
  type Period,
} from '@keelson/core/market/performance';
import type { PriceHistory } from '@keelson/core/market/priceHistory';
import { measureMoveSize } from '@keelson/core/market/priceStatistics';
import type { InvestorHolding } from '@keelson/core/planning/investor';

import { getSessionPeriod } from './marketPeriods';
import type { MarketRequest, Subject } from './marketRequest';
import { formatUnsignedUsd } from './marketWording';

const MAX_CARD_POINT_COUNT = 90;

type QuoteCard = MarketCardOf<'quote'>;

export async function loadHistory(
  { market }: MarketRequest,
  { symbol, quote }: Subject,
): Promise<PriceHistory | undefined> {
  // A stale quote means an outage, in which waiting for an uncached history would only delay the answer.
  return (await market.getHistories([symbol], quote.is_stale ? 0 : undefined)).get(symbol);
}

export async function loadPerformance(
  request: MarketRequest,
  subject: Subject,
  period: Period,
): Promise<Performance | null> {
  return measurePerformance(await loadHistory(request, subject), subject.quote, period);
}

export async function loadMoveSize(
  request: MarketRequest,
  subject: Subject,
): Promise<MoveSize | null> {
  const history = await loadHistory(request, subject);
  return history ? measureMoveSize(history, subject.quote.change_pct) : null;
}

/** `label`, unless the history is shorter than the period that it names. */
export function getCoveredLabel(
  label: string,
  { coversPeriod, dates }: Pick<Performance, 'coversPeriod' | 'dates'>,
): string {
  return coversPeriod ? label : `since ${formatCalendarDate(dates[0] ?? '', 'monthDayYear')}`;
}

export function buildListItem({ instrument, quote }: Subject): Mover {
  return { ...instrumentSummarySchema.parse(instrument), quote };
}

export function buildPeriodCard(
  subject: Subject,
  performance: Performance,
  label: string,
): QuoteCard {
  return buildQuoteCard(
    subject,
    getCoveredLabel(label, performance),
    listPricePoints(performance, MAX_CARD_POINT_COUNT),
  );
}

export async function loadSessionCard(
  request: MarketRequest,
  subject: Subject,
): Promise<QuoteCard> {
  const chart = await request.market.getChart(subject.symbol, '1D');
  const points = downsampleSeries(chart?.points ?? [], MAX_CARD_POINT_COUNT);
  return buildQuoteCard(subject, getSessionPeriod(request, subject.quote).label, points);
}

/** "Your 40 shares" */
export function describeShares({ quantity }: InvestorHolding): string {
  return `Your ${formatShareCount(quantity)}`;
}

export function describePosition(
  request: MarketRequest,
  { holding, quote }: Subject,
): string | null {
  if (!holding?.value) return null;
  const size = `${formatUnsignedUsd(holding.value)}, or ${formatPct(holding.weight_pct)} of your portfolio`;
  const change = Number(holding.day_change);
  if (change === 0) return `Your position is worth ${size}.`;
  const { label } = getSessionPeriod(request, quote);
  return `${describeShares(holding)} ${change > 0 ? 'gained' : 'lost'} ${formatUnsignedUsd(change)} ${label}. The position is worth ${size}.`;
}

export function describeProxy({ isProxy, symbol, quote }: Subject): string | null {
  return isProxy
    ? `I don’t have its own price, so I go by ${symbol}, a fund that tracks it and is at ${formatUsd(quote.price)}.`
    : null;
}

function buildQuoteCard(
  subject: Subject,
  periodLabel: string,
  points: QuoteCard['points'],
): QuoteCard {
  const { quote, ...instrument } = buildListItem(subject);
  return {
    type: 'quote',
    instrument,
    quote,
    period_label: periodLabel,
    points,
    price_range: null,
    statistics: null,
  };
}
