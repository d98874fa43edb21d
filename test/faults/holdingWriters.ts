import { type HttpClient } from '../cluster/httpClient';

export const ONE_SHARE = { symbol: 'AAPL', quantity: '1', avg_cost: '100' };

/** Adds one share at a time on `writerCount` connections, each until its first failure. */
export function startWriters(user: HttpClient, writerCount: number) {
  let acknowledgedCount = 0;
  async function addSharesUntilFailure() {
    while (true) {
      const response = await user.post('/holdings', ONE_SHARE).catch(() => null);
      if (!response || response.status >= 300) return response;
      acknowledgedCount += 1;
    }
  }
  return {
    getAcknowledgedCount: () => acknowledgedCount,
    /** The last response of each writer; null for a broken connection. */
    failures: Promise.all(Array.from({ length: writerCount }, addSharesUntilFailure)),
  };
}

export async function getHeldQuantity(user: HttpClient) {
  const [portfolio] = (await user.get('/portfolios')).body;
  return Number(portfolio.holdings[0].quantity);
}
