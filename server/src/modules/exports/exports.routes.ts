import { z } from 'zod';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { streamCsv } from './csv-response.js';
import { exportQuerySchema } from './exports.schemas.js';
import { exportClaims, exportTrips } from './exports.service.js';

const CSV_RESPONSE = {
  responses: {
    200: { description: 'UTF-8 CSV with a BOM', content: { 'text/csv': { schema: z.string() } } },
  },
};

export function addExportRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'exportClaims',
      method: 'get',
      path: '/domains/:domainId/exports/claims',
      params: domainParamsSchema,
      query: exportQuerySchema,
      status: 200,
      openApi: CSV_RESPONSE,
    },
    async ({ membership, query, response }) =>
      streamCsv(response, query, await exportClaims(membership, query)),
  );

  addRoute(
    router,
    {
      operationId: 'exportTrips',
      method: 'get',
      path: '/domains/:domainId/exports/trips',
      params: domainParamsSchema,
      query: exportQuerySchema,
      status: 200,
      openApi: CSV_RESPONSE,
    },
    async ({ membership, query, response }) =>
      streamCsv(response, query, await exportTrips(membership, query)),
  );
}
