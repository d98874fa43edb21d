import type { ErrorReply } from '@keelson/core/api/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors';
import { HttpError, NotFoundError, ValidationError } from './httpError';

const BYTES_PER_KB = 1024;
const MAX_FIELD_ERROR_COUNT = 20;

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields } = convertToHttpError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply.status(statusCode).send({ code, message, fields } satisfies ErrorReply);
}

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message } of error.validation.slice(0, MAX_FIELD_ERROR_COUNT)) {
      const fieldPath = instancePath.slice(1).replaceAll('/', '.') || 'request';
      fields[fieldPath] ??= message ?? 'Invalid value';
    }
    return new ValidationError(fields);
  }
  if (error.statusCode === 413) {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    return new HttpError(413, 'body_too_large', `That is too large. The limit is ${limit}.`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500 && error.code?.startsWith('FST_')) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'database_unavailable', "We can't reach your data. Try again soon.");
  }
  // Services look a row up before they refer to it, so only a concurrent deletion gets here.
  if (isForeignKeyViolation(error)) return new NotFoundError('That no longer exists');
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / BYTES_PER_KB;
  return kilobytes < BYTES_PER_KB ? `${kilobytes} KB` : `${kilobytes / BYTES_PER_KB} MB`;
}
