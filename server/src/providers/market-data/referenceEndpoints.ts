import type { Listing, MarketDataProvider } from './marketDataProvider';
import { parseCusipMatch, parseListings, parseProfile } from './referenceParsers';
import {
  hasUpstreamStatus,
  type PagingProgress,
  startPaging,
  type UpstreamClient,
} from './upstreamClient';

const TICKERS_PATH = '/v3/reference/tickers';
const ACTIVE_STOCKS_QUERY = { market: 'stocks', active: true };

/** SVG is left out because it can hold scripts. */
const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const MAX_LOGO_BYTE_COUNT = 200 * 1024;

type ReferenceEndpoints = Pick<
  MarketDataProvider,
  'fetchListings' | 'searchListings' | 'fetchProfile' | 'fetchSymbolByCusip' | 'fetchLogo'
>;

export function createReferenceEndpoints(client: UpstreamClient): ReferenceEndpoints {
  // The list has more pages than the free plan allows in a minute, so a 429 keeps those read.
  let interruptedDownload: PagingProgress<Listing> | null = null;

  return {
    async fetchListings() {
      const progress =
        interruptedDownload ??
        startPaging<Listing>(TICKERS_PATH, { ...ACTIVE_STOCKS_QUERY, limit: 1000 });
      interruptedDownload = null;
      try {
        return (await client.readPages(progress, parseListings)) ?? [];
      } catch (error) {
        if (hasUpstreamStatus(error, 429)) interruptedDownload = progress;
        throw error;
      }
    },

    async searchListings(query) {
      const body = await client.getJson(TICKERS_PATH, {
        ...ACTIVE_STOCKS_QUERY,
        search: query,
        limit: 50,
      });
      return parseListings(body).filter(({ symbol, name }) =>
        `${symbol} ${name}`.toLowerCase().includes(query.toLowerCase()),
      );
    },

    async fetchProfile(symbol) {
      const profile = parseProfile(
        await client.getJson(`${TICKERS_PATH}/${encodeURIComponent(symbol)}`),
      );
      return profile?.symbol === symbol ? profile : null;
    },

    fetchSymbolByCusip: async (cusip) =>
      parseCusipMatch(await client.getJson(TICKERS_PATH, { cusip })),

    async fetchLogo(logoPath) {
      const response = await client.getResponse(logoPath);
      if (!response) return null;
      const bytes = Buffer.from(await response.arrayBuffer());
      const contentType = response.headers.get('content-type')?.split(';')[0] ?? '';
      const isUsable =
        LOGO_CONTENT_TYPES.includes(contentType) && bytes.length <= MAX_LOGO_BYTE_COUNT;
      return isUsable ? { content_type: contentType, base64: bytes.toString('base64') } : null;
    },
  };
}
