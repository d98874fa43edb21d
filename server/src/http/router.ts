import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** A Fastify instance whose request and reply types come from each route's zod schemas. */
export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  // Module augmentation needs interfaces.
  /* eslint-disable @typescript-eslint/consistent-type-definitions */
  interface FastifyRequest {
    /** The signed-in user; empty on a public route. */
    userId: string;
    sessionTokenHash: string;
  }
  interface FastifyContextConfig {
    /** Every route needs a bearer token unless it sets this. */
    isPublic?: boolean;
  }
  /* eslint-enable @typescript-eslint/consistent-type-definitions */
}
