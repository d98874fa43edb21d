/** An error that reaches the app as `{code, message, fields}`. `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also the reply for another user's ID, so that its existence is not revealed. */
export class NotFoundError extends HttpError {
  constructor(message: string, code = 'not_found') {
    super(404, code, message);
  }
}

export class ValidationError extends HttpError {
  constructor(fields: Record<string, string>) {
    super(400, 'invalid_request', Object.values(fields)[0] ?? 'Check what you entered', fields);
  }
}
