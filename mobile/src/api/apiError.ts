import { errorReplySchema, type ErrorReply } from '@keelson/core/api/common';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** What every failed request rejects with. `message` is written for the user. */
export class ApiError extends Error {
  /** The server's error code, or `offline`, `timeout` or `aborted` when no reply arrived. */
  readonly code: string;
  /** The HTTP status, or null when no reply arrived. */
  readonly status: number | null;
  /** Validation messages by field path. */
  readonly fields: Record<string, string>;

  constructor(reply: ErrorReply, status: number | null = null) {
    super(reply.message);
    this.name = 'ApiError';
    this.code = reply.code;
    this.status = status;
    this.fields = reply.fields ?? {};
  }

  get isOffline(): boolean {
    return this.code === 'offline';
  }
}

/** `body` may be anything, since a proxy in front of the API writes its own error pages. */
export function createReplyError(status: number, body: unknown): ApiError {
  const reply = errorReplySchema.safeParse(body).data;
  return new ApiError(reply ?? { code: 'unexpected', message: UNEXPECTED_ERROR_MESSAGE }, status);
}

const TRANSPORT_ERROR_MESSAGES = {
  offline: 'Can’t reach Keelson. Check your connection.',
  timeout: 'Keelson took too long to answer. Try again.',
  aborted: 'The request was cancelled.',
};

export function createTransportError(code: keyof typeof TRANSPORT_ERROR_MESSAGES): ApiError {
  return new ApiError({ code, message: TRANSPORT_ERROR_MESSAGES[code] });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** Returns text for the user; never the message of an internal error. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
