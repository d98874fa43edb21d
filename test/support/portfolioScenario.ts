import { listTradingDates } from '@keelson/core/market/tradingCalendar';
import { addDays } from '@keelson/core/math/calendarDate';
import { getNewYorkInstant } from '@keelson/server/calendar/newYorkTime';

import type { TestServer } from './testServer';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

let lastMonday = '2027-01-04';
let symbolCount = 0;

/**
 * A new user on Monday morning of a new week without holidays. The server caches market data, so
 * the tests of one file use their own symbols and only ever move the clock forward.
 */
export async function startPortfolioScenario(server: TestServer) {
  do lastMonday = addDays(lastMonday, 14);
  while (listTradingDates(lastMonday, addDays(lastMonday, 4)).length < 5);
  const monday = lastMonday;
  const getDate = (weekday: string) => addDays(monday, WEEKDAYS.indexOf(weekday));
  const setTime = (weekday: string, time = '10:00') =>
    server.clock.setTime(getNewYorkInstant(getDate(weekday), time).toISOString());

  setTime('monday');
  server.marketData.recover();
  const user = await server.createUser();
  const getPortfolio = async () => (await user.get('/portfolios')).body[0];

  return {
    user,
    getDate,
    setTime,
    getPortfolio,
    /** Lists a new stock and returns its symbol. A null `price` leaves it without a quote. */
    listStock(price: number | null, previousClose = price) {
      const symbol = `T${(symbolCount += 1)}`;
      const quote = price === null ? null : { price, prev_close: previousClose ?? price };
      server.marketData.setQuote(symbol, quote);
      if (price === null) server.marketData.setCloses(symbol, {});
      return symbol;
    },
    addHolding: async (symbol: string, quantity: number | string, cost: number, fields = {}) =>
      (await user.post('/holdings', { symbol, quantity, avg_cost: cost, ...fields })).body,
    getHistory: async (range = 'All') =>
      (await user.get(`/portfolios/${(await getPortfolio()).id}/history?range=${range}`)).body,
    previewImport: (fileText: string | Buffer, query = '') =>
      user.post(`/holdings/import/preview${query}`, fileText, { 'content-type': 'text/csv' }),
  };
}
