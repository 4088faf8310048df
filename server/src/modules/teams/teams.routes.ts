import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  createTeamSchema,
  teamParamsSchema,
  teamSchema,
  updateTeamSchema,
} from './teams.schemas.js';
import { createTeam, deleteTeam, findTeam, listTeams, updateTeam } from './teams.service.js';

export function addTeamRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listTeams',
      method: 'get',
      path: '/domains/:domainId/teams',
      params: domainParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(teamSchema),
    },
    ({ membership, query }) => listTeams(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createTeam',
      method: 'post',
      path: '/domains/:domainId/teams',
      params: domainParamsSchema,
      body: createTeamSchema,
      status: 201,
      response: teamSchema,
    },
    ({ membership, body }) => createTeam(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getTeam',
      method: 'get',
      path: '/domains/:domainId/teams/:teamId',
      params: teamParamsSchema,
      status: 200,
      response: teamSchema,
    },
    ({ membership, params }) => findTeam(membership, params.teamId),
  );

  addRoute(
    router,
    {
      operationId: 'updateTeam',
      method: 'patch',
      path: '/domains/:domainId/teams/:teamId',
      params: teamParamsSchema,
      body: updateTeamSchema,
      status: 200,
      response: teamSchema,
    },
    ({ membership, params, body }) => updateTeam(membership, params.teamId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteTeam',
      method: 'delete',
      path: '/domains/:domainId/teams/:teamId',
      params: teamParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteTeam(membership, params.teamId),
  );
}
