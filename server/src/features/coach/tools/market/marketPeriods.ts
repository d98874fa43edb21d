import type { Quote } from '@keelson/core/api/market';
import { describeTradingDate } from '@keelson/core/market/freshness';
import { getRangePeriod, type Period } from '@keelson/core/market/performance';
import { getNextTradingDate } from '@keelson/core/market/tradingCalendar';
import { isEqual } from 'es-toolkit';

import type { LookbackPeriod, RoutedQuestion } from '../../understanding/question';
import type { MarketRequest } from './marketRequest';

/** A null `period` is the latest session. `note` explains why the asked period was replaced. */
export type AnswerPeriod = {
  period: Period | null;
  label: string;
  isOver: boolean;
  note: string | null;
};

export function getSessionPeriod(
  { status }: MarketRequest,
  quote: Pick<Quote, 'trading_date'>,
): AnswerPeriod {
  const label = describeTradingDate(quote.trading_date, status.current_date);
  return {
    period: null,
    label,
    isOver: !status.is_open || quote.trading_date < status.current_date,
    note: null,
  };
}

export function getAnswerPeriod(
  request: MarketRequest,
  quote: Pick<Quote, 'trading_date'>,
): AnswerPeriod {
  const { lookback } = request.question;
  if (!lookback) return getSessionPeriod(request, quote);
  const firstDate = getNextTradingDate(lookback.baseDate);
  if (firstDate > quote.trading_date || firstDate > (lookback.endDate ?? firstDate)) {
    return {
      ...getSessionPeriod(request, quote),
      note: `I have no trading to report ${lookback.label}, so this is the latest day.`,
    };
  }
  return { period: lookback, label: lookback.label, isOver: lookback.endDate !== null, note: null };
}

/** The question's period, unless it is inherited from a question on another topic. */
export function findOwnLookback({
  lookback,
  topic,
  previous,
}: RoutedQuestion): LookbackPeriod | null {
  if (!previous || !isEqual(lookback, previous.lookback)) return lookback;
  return previous.topic === topic ? findOwnLookback(previous) : null;
}

export function getDefaultLookback({ status }: MarketRequest, range: '1Y' | '5Y'): LookbackPeriod {
  return {
    ...getRangePeriod(range, status.current_date),
    label: range === '1Y' ? 'over the past year' : 'over the past 5 years',
  };
}
