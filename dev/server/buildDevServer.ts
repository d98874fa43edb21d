import cors from '@fastify/cors';
import { buildServer, type Server } from '@keelson/server/buildServer';
import type { ServerDependencies } from '@keelson/server/dependencies';

/** The production server plus CORS, which only the browser preview needs. */
export async function buildDevServer(dependencies: ServerDependencies): Promise<Server> {
  const server = await buildServer(dependencies);
  await server.router.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  return server;
}
