import type { Source } from '../api/coach';

/** The screens that an answer may open. None of them changes anything by being opened. */
const APP_ROUTE_PATTERNS = [
  /^\/(?:portfolio|portfolio-analysis|import|research|markets|glossary|situation|settings)$/,
  /^\/(?:coach|community)(?:\?section=[a-z-]+)?$/,
  /^\/holding-editor(?:\?symbol=[\w.]+)?$/,
  /^\/(?:lessons|tracks|calculators|tickers|valuation|funds|settings)\/\w[\w.-]*$/,
];

export function isAppRoute(url: string): boolean {
  return APP_ROUTE_PATTERNS.some((pattern) => pattern.test(url));
}

/** A link in an answer opens only an app route or one of that answer's `sources`. */
export function isLinkAllowed(url: string, sources: readonly Source[]): boolean {
  if (isAppRoute(url)) return true;
  return /^https?:\/\//.test(url) && sources.some((source) => source.url === url);
}
