import {
  calculateCorrelation,
  calculateDailyReturns,
  calculateVolatility,
} from '@keelson/core/risk/riskStatistics';
import { expect, test } from 'vitest';

import { createFakeClock } from '../../../test/fakes/fakeClock';
import { SAMPLE_INSTRUMENTS } from './sampleInstruments';
import { createSampleMarket } from './sampleMarket';

const createMarketAt = (timestamp?: string) => createSampleMarket(createFakeClock(timestamp));

async function loadReturns(symbol) {
  const closes = await createMarketAt().fetchDailyCloses(symbol, '2022-01-07', '2027-01-07');
  return calculateDailyReturns(closes.map(({ close }) => close));
}

test('past closes are the same a year later', async () => {
  const fetchCloses = (timestamp) =>
    createMarketAt(timestamp).fetchDailyCloses('AAPL', '2026-01-01', '2026-12-31');

  expect(await fetchCloses('2028-02-01T12:00:00Z')).toEqual(
    await fetchCloses('2027-01-08T12:00:00Z'),
  );
});

test("a weekend quote is Friday's close", async () => {
  const market = createMarketAt('2027-01-10T18:00:00Z');
  const [thursday, friday] = await market.fetchDailyCloses('VTI', '2027-01-07', '2027-01-10');

  expect(await market.fetchQuotes(['VTI'])).toMatchObject([
    { price: friday.close, prev_close: thursday.close, as_of: '2027-01-08T21:00:00.000Z' },
  ]);
});

test.each(['2025-03-03', '2027-01-08', '2031-08-15'])(
  'every price and move is plausible on %s',
  async (date) => {
    const quotes = await createMarketAt(`${date}T22:00:00Z`).fetchQuotes([
      ...SAMPLE_INSTRUMENTS.keys(),
    ]);

    expect(quotes).toHaveLength(SAMPLE_INSTRUMENTS.size);
    expect(
      quotes.filter(
        ({ price, prev_close }) =>
          price < 1 || price > 5000 || Math.abs(price / prev_close - 1) > 0.2,
      ),
    ).toEqual([]);
  },
);

test.each([
  ['SGOV', 0, 0.01],
  ['BND', 0.03, 0.08],
  ['SPY', 0.13, 0.2],
  ['TSLA', 0.4, 0.7],
])('the volatility of %s is between %d and %d', async (symbol, min, max) => {
  const volatility = calculateVolatility(await loadReturns(symbol));

  expect(volatility).toBeGreaterThan(min);
  expect(volatility).toBeLessThan(max);
});

test('two S&P 500 funds are highly correlated', async () => {
  const marketReturns = await loadReturns('SPY');

  expect(calculateCorrelation(marketReturns, await loadReturns('VOO'))).toBeGreaterThan(0.99);
});

test('bonds are weakly correlated with the S&P 500', async () => {
  const marketReturns = await loadReturns('SPY');

  expect(calculateCorrelation(marketReturns, await loadReturns('BND'))).toBeLessThan(0.35);
});
