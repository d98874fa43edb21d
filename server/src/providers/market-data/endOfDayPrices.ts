import { getPreviousTradingDate } from '@keelson/core/market/tradingCalendar';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { LRUCache } from 'lru-cache';

import { getLastClosedSession, getSession } from '../../calendar/tradingSessions';
import type { Clock } from '../../clock';
import type { ProviderQuote } from './marketDataProvider';
import { parseGroupedBars, type SessionBar } from './priceParsers';
import { ignoreForbidden, type UpstreamClient } from './upstreamClient';

const MAX_LOOKBACK_SESSION_COUNT = 4;
const UNPUBLISHED_RETRY_MS = 30 * MINUTE_MS;

type SessionBars = {
  date: string;
  closesAt: string;
  bars: Map<string, SessionBar>;
  fetchedAtMs: number;
};

/** Quotes for `symbols`, or else for the whole market. Null when the upstream has no such table. */
type EndOfDayQuoteFetcher = (symbols?: string[]) => Promise<ProviderQuote[] | null>;

/** Two calls, for every symbol's close on the last two sessions, price the whole market. */
export function createEndOfDayQuoteFetcher(
  client: UpstreamClient,
  clock: Clock,
): EndOfDayQuoteFetcher {
  const sessionsByDate = new LRUCache<string, SessionBars>({
    max: MAX_LOOKBACK_SESSION_COUNT,
    async fetchMethod(date): Promise<SessionBars> {
      const body = await client
        .getJson(`/v2/aggs/grouped/locale/us/market/stocks/${date}`, { adjusted: false })
        .catch(ignoreForbidden);
      const closesAt = getSession(date).closesAt.toISOString();
      return { date, closesAt, bars: parseGroupedBars(body), fetchedAtMs: clock.now().getTime() };
    },
  });

  function getSessionBars(date: string): Promise<SessionBars> {
    const cached = sessionsByDate.peek(date);
    const isRetryDue =
      cached?.bars.size === 0 && clock.now().getTime() - cached.fetchedAtMs >= UNPUBLISHED_RETRY_MS;
    return sessionsByDate.forceFetch(date, { forceRefresh: isRetryDue });
  }

  /** The newest session's table is empty or forbidden until the upstream has published it. */
  async function listLatestSessions(): Promise<SessionBars[]> {
    const sessions: SessionBars[] = [];
    let { date } = getLastClosedSession(clock.now());
    for (let count = 0; count < MAX_LOOKBACK_SESSION_COUNT && sessions.length < 2; count += 1) {
      const session = await getSessionBars(date);
      if (session.bars.size > 0) sessions.push(session);
      date = getPreviousTradingDate(date);
    }
    return sessions;
  }

  return async (symbols) => {
    const [latest, previous] = await listLatestSessions();
    if (!latest) return null;
    return (symbols ?? [...latest.bars.keys()]).flatMap((symbol) => {
      const bar = latest.bars.get(symbol);
      if (!bar) return [];
      return {
        symbol,
        price: bar.close,
        prev_close: previous?.bars.get(symbol)?.close ?? bar.close,
        dollar_volume: bar.dollarVolume,
        as_of: latest.closesAt,
        trading_date: latest.date,
        feed: 'end_of_day',
      };
    });
  };
}
