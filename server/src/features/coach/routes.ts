import { Readable } from 'node:stream';

import {
  chatThreadSchema,
  coachStatusSchema,
  consentInputSchema,
  messageInputSchema,
  messagePageSchema,
  retryInputSchema,
  starterQuestionSchema,
  threadInputSchema,
  threadPageSchema,
} from '@keelson/core/api/coach';
import { idParamsSchema } from '@keelson/core/api/common';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';
import type { StreamEvent } from './pipeline/answerRunner';

const NEW_THREADS_PER_MINUTE = 120;
const EVENT_STREAM_DESCRIPTION =
  'Replies with server-sent events: `delta` {text}, then `done` {message, thread} or `error` {code, message}.';

const EVENT_STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  // These two keep a reverse proxy from holding events back.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  // A connection kept alive after a stream that ends during shutdown would block the exit.
  connection: 'close',
};

const indexParameterSchema = z.coerce.number().int().min(0).max(1_000_000);

export function registerCoachRoutes(router: Router, services: Services): void {
  registerAccessRoutes(router, services);
  registerThreadRoutes(router, services);
  registerAnswerRoutes(router, services);
}

function registerAccessRoutes(router: Router, { coach }: Services): void {
  router.get('/coach/status', { schema: { response: { 200: coachStatusSchema } } }, (request) =>
    coach.getStatus(request.userId),
  );

  router.put(
    '/coach/consent',
    { schema: { body: consentInputSchema, response: { 200: coachStatusSchema } } },
    ({ userId, body }) => coach.saveConsent(userId, body.is_granted),
  );
}

function registerThreadRoutes(router: Router, { coach }: Services): void {
  router.get(
    '/coach/threads',
    {
      schema: {
        querystring: z.object({ offset: indexParameterSchema.default(0) }),
        response: { 200: threadPageSchema },
      },
    },
    ({ userId, query }) => coach.listThreads(userId, query.offset),
  );

  router.post(
    '/coach/threads',
    {
      config: { rateLimit: { max: NEW_THREADS_PER_MINUTE } },
      schema: { response: { 200: chatThreadSchema } },
    },
    (request) => coach.createThread(request.userId),
  );

  router.delete('/coach/threads', async (request, reply) => {
    await coach.deleteAllThreads(request.userId);
    return reply.status(204).send();
  });

  router.put(
    '/coach/threads/:id',
    {
      schema: {
        params: idParamsSchema,
        body: threadInputSchema,
        response: { 200: chatThreadSchema },
      },
    },
    ({ userId, params, body }) => coach.renameThread(userId, params.id, body.title),
  );

  router.delete(
    '/coach/threads/:id',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await coach.deleteThread(userId, params.id);
      return reply.status(204).send();
    },
  );

  router.get(
    '/coach/threads/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: z.object({ before: indexParameterSchema.optional() }),
        response: { 200: messagePageSchema },
      },
    },
    ({ userId, params, query }) => coach.listMessages(userId, params.id, query.before),
  );
}

function registerAnswerRoutes(router: Router, { coach }: Services): void {
  // An answer outlives its connection, so closing the HTTP server alone would not wait for it.
  router.addHook('preClose', () => coach.drainAttempts());

  router.get(
    '/coach/starter-questions',
    { schema: { response: { 200: z.array(starterQuestionSchema) } } },
    (request) => coach.listStarterQuestions(request.userId),
  );

  router.post(
    '/coach/threads/:id/messages',
    {
      schema: {
        description: EVENT_STREAM_DESCRIPTION,
        params: idParamsSchema,
        body: messageInputSchema,
      },
    },
    async ({ userId, params, body }, reply) =>
      sendEvents(reply, await coach.sendMessage(userId, params.id, body)),
  );

  router.post(
    '/coach/messages/:id/retry',
    {
      schema: {
        description: EVENT_STREAM_DESCRIPTION,
        params: idParamsSchema,
        body: retryInputSchema,
      },
    },
    async ({ userId, params, body }, reply) =>
      sendEvents(reply, await coach.retryAnswer(userId, params.id, body)),
  );

  router.post(
    '/coach/threads/:id/stop',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await coach.stopAnswer(userId, params.id);
      return reply.status(204).send();
    },
  );
}

function sendEvents(reply: FastifyReply, events: AsyncIterable<StreamEvent>): FastifyReply {
  return reply.headers(EVENT_STREAM_HEADERS).send(Readable.from(encodeEvents(events)));
}

async function* encodeEvents(events: AsyncIterable<StreamEvent>): AsyncGenerator<string> {
  for await (const item of events) {
    yield item.event === 'heartbeat'
      ? ': heartbeat\n\n'
      : `event: ${item.event}\ndata: ${JSON.stringify(item.data)}\n\n`;
  }
}
