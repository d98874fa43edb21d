import type { EdgarRateLimiter } from './edgarRateLimiter';
import { FilingsAccessError } from './filingsProvider';

export type EdgarClientConfig = { userAgent: string; requestTimeoutMs: number };

/** Returns the parsed body of `url`, or null for a 404. Every error names the URL. */
type DocumentFetcher = <Result>(
  url: string,
  parseBody: (body: string) => Result,
) => Promise<Result | null>;

export function createDocumentFetcher(
  config: EdgarClientConfig,
  rateLimiter: EdgarRateLimiter,
): DocumentFetcher {
  return async (url, parseBody) => {
    await rateLimiter.acquirePermit();
    const { status, body } = await sendRequest(url, config);
    if (status === 404) return null;
    if (status === 403 || status === 429) {
      await rateLimiter.pauseRequests();
      throw new FilingsAccessError(`GET ${url} returned ${status}: ${describeRefusal(body)}`);
    }
    if (status !== 200) throw new Error(`GET ${url} returned ${status}`);
    try {
      return parseBody(body);
    } catch (cause) {
      throw new Error(`GET ${url} returned a malformed document: ${(cause as Error).message}`, {
        cause,
      });
    }
  };
}

async function sendRequest(
  url: string,
  { userAgent, requestTimeoutMs }: EdgarClientConfig,
): Promise<{ status: number; body: string }> {
  try {
    const response = await fetch(url, {
      headers: { 'user-agent': userAgent, 'accept-encoding': 'gzip, deflate' },
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw new Error(`GET ${url} failed: ${(cause as Error).message}`, { cause });
  }
}

function describeRefusal(body: string): string {
  return body.includes('Undeclared Automated Tool')
    ? 'check that EDGAR_USER_AGENT names your organization and a contact email address'
    : 'the request rate limit was exceeded';
}
