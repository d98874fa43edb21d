import { sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '../database/database';
import { HttpError } from './httpError';
import type { Router } from './router';

/** Routes that describe the server itself. */
export function registerServiceRoutes(router: Router, database: Database): void {
  router.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'warn',
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await database.system.execute(sql`select 1`).catch(() => {
        throw new HttpError(503, 'database_unavailable', 'PostgreSQL is unreachable');
      });
      return { status: 'ok' as const };
    },
  );

  router.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () =>
    router.swagger(),
  );
}
