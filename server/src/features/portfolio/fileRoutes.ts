import {
  importColumnsSchema,
  importInputSchema,
  importOptionsSchema,
  importPreviewSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@keelson/core/api/holdingImport';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Router } from '../../http/router';
import { decodeCsv, parseCsv } from './csv/csvRows';
import { describeColumns } from './csv/csvSections';
import { formatHoldingsCsv } from './csv/holdingsExport';
import type { PortfolioService } from './service';

const fileSchema = z.string('Send the file as text/csv');

export function registerFileRoutes(router: Router, portfolio: PortfolioService): void {
  router.addContentTypeParser<Buffer>(
    'text/csv',
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, body: Buffer) => decodeCsv(body),
  );

  router.post(
    '/holdings/import/preview',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        consumes: ['text/csv'],
        querystring: importOptionsSchema,
        body: fileSchema,
        response: { 200: importPreviewSchema },
      },
    },
    ({ userId, body, query }) => portfolio.previewImport(userId, body, query),
  );

  router.post(
    '/holdings/import/columns',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: { consumes: ['text/csv'], body: fileSchema, response: { 200: importColumnsSchema } },
    },
    ({ body }) => describeColumns(parseCsv(body).rows),
  );

  router.post(
    '/holdings/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: { body: importInputSchema, response: { 200: importResultSchema } },
    },
    ({ userId, body }) => portfolio.applyImport(userId, body.rows),
  );

  router.get(
    '/holdings/export',
    { schema: { produces: ['text/csv'], response: { 200: z.string() } } },
    async ({ userId }, reply) => {
      const { holdings } = await portfolio.getPortfolio(userId);
      return reply.type('text/csv; charset=utf-8').send(formatHoldingsCsv(holdings));
    },
  );
}
