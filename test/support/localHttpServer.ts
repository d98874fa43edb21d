import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type RecordedRequest = {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
};

/** A handler that never ends `response` models an upstream that hangs. */
type RequestHandler = (request: RecordedRequest, response: ServerResponse) => unknown;

export type LocalHttpServer = {
  url: string;
  requests: RecordedRequest[];
  stop: () => Promise<void>;
};

/** Starts a loopback server that stands in for an upstream and records its requests. */
export async function startLocalHttpServer(
  handleRequest: RequestHandler,
): Promise<LocalHttpServer> {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method ?? 'GET',
      url: new URL(message.url ?? '/', `http://${message.headers.host}`),
      headers: message.headers,
      body: await text(message).catch(() => ''),
    };
    requests.push(request);
    await handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function sendJson(response: ServerResponse, body: unknown, statusCode = 200): void {
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
