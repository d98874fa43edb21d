import { addDays, addMonths } from '@keelson/core/math/calendarDate';
import { sortBy, uniq, uniqBy } from 'es-toolkit';

import { getNewYorkDate } from '../../calendar/newYorkTime';
import type { Clock } from '../../clock';
import { INTRADAY_INTERVAL_MINUTES, type MarketDataProvider } from './marketDataProvider';
import { parseDailyCloses, parseIntradayPrices } from './priceParsers';
import { parseDividends, parseSplits } from './referenceParsers';
import {
  hasUpstreamStatus,
  ignoreForbidden,
  startPaging,
  type UpstreamClient,
} from './upstreamClient';

/** How far back the smaller plans go. */
const PLAN_HISTORY_MONTHS = [60, 24];
const SPLITS_PATH = '/stocks/v1/splits';
const DIVIDENDS_PATH = '/stocks/v1/dividends';
const BAR_QUERY = { adjusted: true, sort: 'asc', limit: 50_000 };

type HistoryEndpoints = Pick<
  MarketDataProvider,
  'fetchDailyCloses' | 'fetchIntradayPrices' | 'fetchSplits'
> & {
  fetchDividendRows: (
    symbols: string[],
    startDate: string,
  ) => Promise<ReturnType<typeof parseDividends> | null>;
};

export function createHistoryEndpoints(client: UpstreamClient, clock: Clock): HistoryEndpoints {
  const planStartDates = new Map<string, string>();

  /** Shortens the range after each 403, and remembers the start date that the plan allowed. */
  async function fetchWithinPlan<Row>(
    kind: string,
    startDate: string,
    fetchRows: (startDate: string) => Promise<Row[] | null>,
  ): Promise<Row[] | null> {
    const currentDate = getNewYorkDate(clock.now());
    const planDates = PLAN_HISTORY_MONTHS.map((monthCount) =>
      addDays(addMonths(currentDate, -monthCount), 1),
    );
    const [date = startDate, shorterDate] = uniq([startDate, ...planDates]).filter(
      (candidate) => candidate >= startDate && candidate >= (planStartDates.get(kind) ?? ''),
    );
    try {
      return await fetchRows(date);
    } catch (error) {
      if (!hasUpstreamStatus(error, 403) || !shorterDate) throw error;
      const rows = await fetchWithinPlan(kind, shorterDate, fetchRows);
      if (shorterDate > (planStartDates.get(kind) ?? '')) planStartDates.set(kind, shorterDate);
      return rows;
    }
  }

  async function fetchBars<Row>(
    symbol: string,
    interval: string,
    [startDate, endDate]: [string, string],
    parseRows: (body: unknown) => Row[],
  ): Promise<Row[]> {
    const path = `/v2/aggs/ticker/${encodeURIComponent(symbol)}/range/${interval}`;
    const bars = await fetchWithinPlan('bars', startDate, (date) =>
      client.readPages(startPaging<Row>(`${path}/${date}/${endDate}`, BAR_QUERY), parseRows),
    );
    return bars ?? [];
  }

  /** Null when the upstream lacks the endpoint (404) or the plan excludes it (403). */
  function fetchEvents<Row>(
    path: string,
    dateField: string,
    symbols: string[],
    startDate: string,
    parseRows: (body: unknown) => Row[],
  ): Promise<Row[] | null> {
    const query = { 'ticker.any_of': symbols.join(','), sort: `${dateField}.asc`, limit: 5000 };
    return fetchWithinPlan(path, startDate, (date) =>
      client.readPages(startPaging<Row>(path, { ...query, [`${dateField}.gte`]: date }), parseRows),
    ).catch(ignoreForbidden);
  }

  return {
    async fetchDailyCloses(symbol, startDate, endDate) {
      const closes = await fetchBars(symbol, '1/day', [startDate, endDate], parseDailyCloses);
      return sortBy(
        uniqBy(closes, ({ date }) => date),
        ['date'],
      ).filter(({ date }) => date <= endDate);
    },
    fetchIntradayPrices: (symbol, startDate, endDate) =>
      fetchBars(
        symbol,
        `${INTRADAY_INTERVAL_MINUTES}/minute`,
        [startDate, endDate],
        parseIntradayPrices,
      ),
    fetchSplits: async (symbols, startDate) =>
      (await fetchEvents(SPLITS_PATH, 'execution_date', symbols, startDate, parseSplits)) ?? [],
    fetchDividendRows: (symbols, startDate) =>
      fetchEvents(DIVIDENDS_PATH, 'ex_dividend_date', symbols, startDate, parseDividends),
  };
}
