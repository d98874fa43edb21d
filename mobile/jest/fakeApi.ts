import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

export type RecordedRequest = {
  /** The method and path, such as `GET /tickers/AAPL`. */
  endpoint: string;
  params: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
  signal: AbortSignal;
};

type Reply = { status: number; body: unknown };
type Stub = { endpoint: string; getReply: (request: RecordedRequest) => Promise<Reply> };
type ServerSentEvent = { event: string; data: unknown };

export const FAKE_API_URL = 'http://api.test';

let stubs: Stub[] = [];
let requests: RecordedRequest[] = [];

/**
 * Answers `endpoint`, such as `GET /tickers/:symbol`, with `body`, which may be a function of the
 * request. The newest stub wins. An endpoint without a stub answers 404.
 */
export function stubEndpoint(endpoint: string, body: unknown = null, status = 200) {
  addStub(endpoint, async (request) => ({
    status,
    body: typeof body === 'function' ? await body(request) : body,
  }));
}

export function failEndpoint(endpoint: string) {
  stubEndpoint(
    endpoint,
    { code: 'internal_error', message: 'Something went wrong on our side' },
    500,
  );
}

export function hangEndpoint(endpoint: string) {
  addStub(
    endpoint,
    ({ signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
}

export function disconnectEndpoint(endpoint: string) {
  addStub(endpoint, () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));
}

/** Streams `events`. An async generator can pause between events, or throw to drop the stream. */
export function stubEventStream(
  endpoint: string,
  events: Iterable<ServerSentEvent> | AsyncIterable<ServerSentEvent>,
) {
  stubEndpoint(endpoint, () => {
    const chunks = encodeEvents(events);
    return { getReader: () => ({ read: () => chunks.next() }) };
  });
}

export function getRequests(endpoint: string) {
  return requests.filter((request) => matchesEndpoint(request, endpoint));
}

export function resetFakeApi() {
  stubs = [];
  requests = [];
}

/** The axios adapter. */
export async function sendToFakeApi(config: InternalAxiosRequestConfig) {
  const [path, query] = (config.url ?? '').split('?');
  const isJson = String(config.headers['Content-Type']).includes('json') && config.data;
  const { status, body } = await answerRequest({
    endpoint: `${config.method?.toUpperCase()} ${path}`,
    params: { ...Object.fromEntries(new URLSearchParams(query)), ...config.params },
    body: isJson ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
    signal: config.signal as AbortSignal,
  });
  return { status, statusText: '', data: body, headers: {}, config };
}

/** Stands in for expo/fetch. */
export async function fetchFromFakeApi(
  url: string,
  options: Omit<RecordedRequest, 'body'> & { method: string; body: string },
) {
  const { status, body } = await answerRequest({
    endpoint: `${options.method} ${url.replace(FAKE_API_URL, '')}`,
    params: {},
    body: JSON.parse(options.body),
    headers: options.headers,
    signal: options.signal,
  });
  return { ok: status < 400, status, body, json: async () => body };
}

function addStub(endpoint: string, getReply: Stub['getReply']) {
  stubs.unshift({ endpoint, getReply });
}

async function answerRequest(request: RecordedRequest): Promise<Reply> {
  requests.push(request);
  const stub = stubs.find(({ endpoint }) => matchesEndpoint(request, endpoint));
  const message = `No stub matches ${request.endpoint}`;
  return stub ? stub.getReply(request) : { status: 404, body: { code: 'no_stub', message } };
}

function matchesEndpoint(request: RecordedRequest, endpoint: string) {
  return new RegExp(`^${endpoint.replace(/:\w+/g, '[^/]+')}$`).test(request.endpoint);
}

async function* encodeEvents(events: Iterable<ServerSentEvent> | AsyncIterable<ServerSentEvent>) {
  for await (const { event, data } of events) {
    yield new TextEncoder().encode(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  }
}
