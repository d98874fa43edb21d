import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { ServerSettings } from '../config/serverSettings';
import { handleError } from './errorHandler';
import { HttpError, NotFoundError } from './httpError';
import type { Router } from './router';
import { compileSerializer } from './serializers';

const BODY_LIMIT_BYTES = 100 * 1024;

/** Creates the Fastify instance with validation, error replies, rate limits and OpenAPI. */
export async function createRouter(
  logger: FastifyBaseLogger,
  settings: ServerSettings,
): Promise<Router> {
  const router = Fastify({
    loggerInstance: logger,
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    // With `setValidatorCompiler` instead, Fastify would still load Ajv and its own serializer.
    schemaController: {
      compilersFactory: {
        // The declared types of these factories admit only JSON Schema compilers.
        buildValidator: () => validatorCompiler as never,
        buildSerializer: () => compileSerializer as never,
      },
    },
  }).withTypeProvider<ZodTypeProvider>();
  acceptEmptyJsonBody(router);
  router.setErrorHandler(handleError);
  router.setNotFoundHandler((request) => {
    throw new NotFoundError(`No route matches ${request.method} ${request.url}`);
  });

  // iOS would otherwise write replies to its HTTP cache, where they outlive a sign-out.
  router.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await router.register(helmet);
  // A route opts in with `config: { rateLimit: { max } }`, counted per user or else per address.
  await router.register(rateLimit, {
    global: false,
    hook: 'preValidation',
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'rate_limited', `The limit is ${max} a minute. Try again in ${after}.`),
  });
  await router.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Keelson API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.isPublic ? [] : [{ bearerToken: [] }];
      return { schema: { ...schema, security }, url };
    },
  });
  return router;
}

/** Many HTTP clients send a JSON content type on a request that has no body. */
function acceptEmptyJsonBody(router: Router): void {
  const parseJson = router.getDefaultJsonParser('error', 'error');
  router.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}
