import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { getSessionToken } from '@/session/sessionStore';

import { trackRequest } from './activeRequests';
import { resolveApiUrl } from './apiClient';
import { createTransportError } from './apiError';
import { createAuthorizationHeaders, throwReplyError } from './authorization';

type EventStreamOptions = {
  /** Called once the server has accepted the request, before the first event. */
  onOpen?: () => void;
  onEvent: (event: EventSourceMessage) => void;
  signal?: AbortSignal;
};

/**
 * Posts `body` and calls `onEvent` for each server-sent event. Resolves when the server ends the
 * stream and rejects with an ApiError. It uses expo/fetch because axios cannot stream on a phone.
 */
export function postEventStream(
  path: string,
  body: unknown,
  options: EventStreamOptions,
): Promise<void> {
  const token = getSessionToken();
  return trackRequest(options.signal, async (signal) => {
    function throwTransportError(): never {
      throw createTransportError(signal.aborted ? 'aborted' : 'offline');
    }

    const response = await fetch(resolveApiUrl(path), {
      method: 'POST',
      headers: {
        ...createAuthorizationHeaders(token),
        Accept: 'text/event-stream',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      signal,
    }).catch(throwTransportError);
    if (!response.ok || !response.body) {
      throwReplyError(response.status, await response.json().catch(() => null), token);
    }
    options.onOpen?.();

    const parser = createParser({ onEvent: options.onEvent });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    while (!signal.aborted) {
      const { done, value } = await reader.read().catch(throwTransportError);
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
    throwTransportError();
  });
}
