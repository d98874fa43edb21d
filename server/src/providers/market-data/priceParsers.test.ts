import { expect, test } from 'vitest';

import { createSnapshotRow } from '../../../../test/support/marketUpstream';
import { parseSnapshots } from './priceParsers';

test.each([1e308, 5e-324])('makes no quote from the price %d', (price) => {
  const body = { tickers: [createSnapshotRow('AAPL', price, 100)] };

  expect(parseSnapshots(body, new Date(0))).toMatchObject([{ symbol: 'AAPL', quote: null }]);
});
