import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { teamStatsQuerySchema, teamStatsSchema } from './team-stats.schemas.js';
import { getTeamStats } from './team-stats.service.js';

export function addTeamStatsRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'getTeamStats',
      method: 'get',
      path: '/domains/:domainId/team-stats',
      params: domainParamsSchema,
      query: teamStatsQuerySchema,
      status: 200,
      response: teamStatsSchema,
    },
    ({ membership, query }) => getTeamStats(membership, query),
  );
}
