import { z } from 'zod';
import { executeStatement } from '../../database/connection.js';
import { addPublicRoute, type ApiRouter } from '../../http/route.js';

const healthSchema = z
  .object({ service: z.literal('worklane'), status: z.literal('ok') })
  .meta({ id: 'Health' });

export function addHealthRoutes(router: ApiRouter): void {
  addPublicRoute(
    router,
    {
      operationId: 'getHealth',
      method: 'get',
      path: '/health',
      status: 200,
      response: healthSchema,
    },
    async () => {
      await executeStatement('SELECT 1');
      return { service: 'worklane', status: 'ok' } as const;
    },
  );
}
