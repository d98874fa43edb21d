import * as z from 'zod';

import type { Clock } from '../../clock';
import { getField } from './replyFields';

const RATE_LIMIT_PAUSE_MS = 60_000;
const MAX_PAGE_COUNT = 100;
/** Every reply but the array of holidays has at least one of these. */
const REPLY_FIELDS = ['status', 'results', 'resultsCount', 'count', 'tickers', 'market'];

export type UpstreamSettings = { baseUrl: string; apiKey?: string; timeoutMs: number };
export type Query = Record<string, string | number | boolean>;

class MarketDataError extends Error {
  constructor(
    readonly upstreamStatus: number,
    message: string,
  ) {
    super(message);
  }
}

/** The rows of the pages read so far. Passing it again after a failure continues from there. */
export type PagingProgress<Row> = {
  rows: Row[];
  visitedPaths: Set<string>;
  nextPath: string | null;
};

export type UpstreamClient = {
  /** Null for a 404. */
  getResponse: (path: string) => Promise<Response | null>;
  /** Null for a 404. */
  getJson: (path: string, query?: Query) => Promise<unknown>;
  /** Null for a 404 on the first page. The upstream reports "no rows" with a 200. */
  readPages: <Row>(
    progress: PagingProgress<Row>,
    parseRows: (body: unknown) => Row[],
  ) => Promise<Row[] | null>;
};

const envelopeSchema = z
  .object({ status: z.string().nullish(), next_url: z.string().nullish() })
  .catch({});

export function createUpstreamClient(
  { baseUrl, apiKey, timeoutMs }: UpstreamSettings,
  clock: Clock,
): UpstreamClient {
  let pausedUntilMs = 0;

  async function getResponse(path: string): Promise<Response | null> {
    const [endpoint] = path.split('?');
    if (clock.now().getTime() < pausedUntilMs) {
      throw new MarketDataError(429, `GET ${endpoint} was not sent: paused after HTTP 429`);
    }
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
      // With 'error', Node's fetch stops observing `signal` once its Request is garbage-collected.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response;

    await response.body?.cancel();
    if (response.status === 404) return null;
    if (response.status === 429) pausedUntilMs = clock.now().getTime() + getPauseMs(response);
    const hint = response.status === 401 ? '; check MARKET_DATA_KEY' : '';
    throw new MarketDataError(
      response.status,
      `GET ${endpoint} returned HTTP ${response.status}${hint}`,
    );
  }

  async function getJson(path: string, query?: Query): Promise<unknown> {
    const response = await getResponse(buildPath(path, query));
    if (!response) return null;
    const body = await response.json();
    if (!isContractReply(body)) {
      throw new MarketDataError(502, `GET ${path} returned JSON that is not a market-data reply`);
    }
    const { status } = envelopeSchema.parse(body);
    if (status === 'ERROR' || status === 'NOT_AUTHORIZED') {
      throw new MarketDataError(
        status === 'ERROR' ? 502 : 403,
        `GET ${path} returned the status ${status}`,
      );
    }
    return body;
  }

  return {
    getResponse,
    getJson,

    async readPages(progress, parseRows) {
      while (progress.nextPath !== null && !progress.visitedPaths.has(progress.nextPath)) {
        if (progress.visitedPaths.size === MAX_PAGE_COUNT) {
          throw new MarketDataError(
            502,
            `${progress.nextPath} is past the limit of ${MAX_PAGE_COUNT} pages`,
          );
        }
        const body = await getJson(progress.nextPath);
        if (body === null) {
          if (progress.visitedPaths.size === 0) return null;
          throw new MarketDataError(404, `the page ${progress.nextPath} is missing`);
        }
        const { next_url } = envelopeSchema.parse(body);
        progress.rows = progress.rows.concat(parseRows(body));
        progress.visitedPaths.add(progress.nextPath);
        progress.nextPath = next_url ? getPathAndQuery(next_url) : null;
      }
      return progress.rows;
    },
  };
}

export function startPaging<Row>(path: string, query: Query): PagingProgress<Row> {
  return { rows: [], visitedPaths: new Set(), nextPath: buildPath(path, query) };
}

/** Drops the host of an address in a reply, so that the key only ever goes to `baseUrl`. */
export function getPathAndQuery(url: string): string {
  const { pathname, search } = new URL(url, 'https://upstream.invalid');
  return `/${pathname.replace(/^\/+/, '')}${search}`;
}

export function hasUpstreamStatus(error: unknown, status: number): boolean {
  return error instanceof MarketDataError && error.upstreamStatus === status;
}

/** A `catch` handler that turns "outside the plan" into null, like an endpoint that is absent. */
export function ignoreForbidden(error: unknown): null {
  if (hasUpstreamStatus(error, 403)) return null;
  throw error;
}

/** Any other JSON, such as a gateway's, would parse as "no rows" and replace good cached data. */
function isContractReply(body: unknown): boolean {
  return Array.isArray(body) || REPLY_FIELDS.some((name) => getField(body, name) !== undefined);
}

function buildPath(path: string, query?: Query): string {
  if (!query) return path;
  const parameters = Object.entries(query).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return `${path}?${new URLSearchParams(parameters)}`;
}

function getPauseMs(response: Response): number {
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000;
  return retryAfterMs > 0 ? Math.min(retryAfterMs, 10 * RATE_LIMIT_PAUSE_MS) : RATE_LIMIT_PAUSE_MS;
}
