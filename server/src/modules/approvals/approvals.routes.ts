import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { approvalSchema } from './approvals.schemas.js';
import { listApprovals } from './approvals.service.js';

export function addApprovalRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listApprovals',
      method: 'get',
      path: '/domains/:domainId/approvals',
      params: domainParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(approvalSchema),
    },
    ({ membership, query }) => listApprovals(membership, query),
  );
}
