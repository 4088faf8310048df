import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { summarySchema } from './summary.schemas.js';
import { getSummary } from './summary.service.js';

export function addSummaryRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'getSummary',
      method: 'get',
      path: '/domains/:domainId/summary',
      params: domainParamsSchema,
      status: 200,
      response: summarySchema,
    },
    ({ membership }) => getSummary(membership),
  );
}
