import { request as sendRequest, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';

import { pick } from 'es-toolkit';

import { type RecordedRequest, sendJson, startLocalHttpServer } from '../support/localHttpServer';

const FAULT_HANDLERS = {
  hang: () => {},
  connection_reset: (response) => response.destroy(),
  http_401: (response) => sendJson(response, { error: 'Unauthorized' }, 401),
  http_429: (response) => sendJson(response, { error: 'Too many requests' }, 429),
  http_500: (response) => sendJson(response, { error: 'Internal error' }, 500),
  html_body: (response) => response.end('<html><body>\0Down for maintenance</body></html>'),
  truncated_json: (response) => response.end('{"status":"OK","results":[{"c":1'),
  unrelated_json: (response) => sendJson(response, { message: 'Welcome', items: [1, null] }),
} satisfies Record<string, (response: ServerResponse) => unknown>;

type UpstreamFault = keyof typeof FAULT_HANDLERS;
export const UPSTREAM_FAULTS = Object.keys(FAULT_HANDLERS) as UpstreamFault[];

export type UpstreamProxy = Awaited<ReturnType<typeof startUpstreamProxy>>;

/** Forwards HTTP requests to the loopback server at `targetUrl`, except during a fault. */
export async function startUpstreamProxy(targetUrl: string) {
  let activeFault: UpstreamFault | null = null;
  const faultedResponses: ServerResponse[] = [];
  const server = await startLocalHttpServer((request, response) => {
    if (!activeFault) return forwardRequest(targetUrl, request, response);
    faultedResponses.push(response);
    FAULT_HANDLERS[activeFault](response);
  });

  return {
    ...server,
    getFaultedRequestCount: () => faultedResponses.length,
    startFault(fault: UpstreamFault) {
      activeFault = fault;
    },
    /** Also drops the connections that still hang, as a restart of the upstream would. */
    endFault() {
      activeFault = null;
      for (const response of faultedResponses.splice(0)) {
        if (!response.writableEnded) response.destroy();
      }
    },
  };
}

function forwardRequest(
  targetUrl: string,
  { method, url, body }: RecordedRequest,
  response: ServerResponse,
): void {
  sendRequest(targetUrl + url.pathname + url.search, { method, agent: false }, (reply) => {
    response.writeHead(reply.statusCode ?? 502, pick(reply.headers, ['content-type']));
    pipeline(reply, response, () => {});
  })
    .on('error', () => response.destroy())
    .end(body);
}
