import type { ServerResponse } from 'node:http';

import { createHttpMarketData } from '@keelson/server/providers/market-data/httpMarketData';
import { onTestFinished } from 'vitest';

import { createFakeClock, DEFAULT_TEST_TIME } from '../fakes/fakeClock';
import { sendJson, startLocalHttpServer } from './localHttpServer';

/** A JSON body, or a function that returns one or writes the response itself. */
type Reply = object | ((url: URL, response: ServerResponse) => unknown);

export const SNAPSHOT_PATH = '/v2/snapshot/locale/us/markets/stocks/tickers';
export const GROUPED_PATH = '/v2/aggs/grouped/locale/us/market/stocks';
export const TICKERS_PATH = '/v3/reference/tickers';

/**
 * Starts a market-data server for one test, with the real adapter pointed at it. `replies` is keyed
 * by path, or by prefix with a trailing `*`, and may be changed later. Other paths get a plain 404.
 */
export async function startMarketUpstream(replies: Record<string, Reply>, timeoutMs = 30_000) {
  const server = await startLocalHttpServer(({ url }, response) => {
    const key = Object.keys(replies).find((path) =>
      path.endsWith('*') ? url.pathname.startsWith(path.slice(0, -1)) : url.pathname === path,
    );
    if (key === undefined) return response.writeHead(404).end('404 page not found');
    const reply = replies[key];
    const body = typeof reply === 'function' ? reply(url, response) : reply;
    if (body && !response.headersSent) sendJson(response, body);
  });
  onTestFinished(server.stop);

  const clock = createFakeClock();
  return {
    ...server,
    replies,
    clock,
    adapter: createHttpMarketData({ baseUrl: server.url, apiKey: 'test-key', timeoutMs }, clock),
    listPaths: () => server.requests.map(({ url }) => url.pathname),
  };
}

export function replyWithError(statusCode: number): Reply {
  const body =
    statusCode === 403
      ? { status: 'NOT_AUTHORIZED', message: 'Upgrade your plan' }
      : { status: 'ERROR', error: 'Refused' };
  return (_url, response) => sendJson(response, body, statusCode);
}

export function createSnapshotRow(ticker: string, close: number, previousClose: number) {
  const updated = close === 0 ? 0 : Date.parse(DEFAULT_TEST_TIME) * 1e6;
  return { ticker, day: { c: close, v: close && 1e6 }, prevDay: { c: previousClose }, updated };
}
