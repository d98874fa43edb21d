import { once } from 'node:events';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

type Http2Reply = { status: number; body: string };
type Http2Post = (path: string, headers: OutgoingHttpHeaders, body: string) => Promise<Http2Reply>;

/** APNs speaks only HTTP/2, which `fetch` does not, and asks providers to reuse a connection. */
export function createHttp2Client(baseUrl: string, timeoutMs: number): Http2Post {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      currentSession = connect(baseUrl);
      // Each open stream reports the same error to its own caller.
      currentSession.on('error', () => undefined);
      currentSession.unref();
    }
    return currentSession;
  }

  return async (path, headers, body) => {
    const session = getSession();
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
      stream.end(body);
      const [[replyHeaders], replyBody] = await Promise.all([
        once(stream, 'response', { signal }),
        text(stream),
      ]);
      return { status: Number(replyHeaders[':status']), body: replyBody };
    } catch (error) {
      // A connection that was dropped silently shows only as a timeout.
      session.destroy();
      throw error;
    }
  };
}
