import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  listMembersQuerySchema,
  memberParamsSchema,
  memberSchema,
  updateMemberSchema,
} from './members.schemas.js';
import {
  getMember,
  listMembers,
  removeMember,
  restoreMember,
  updateMemberRole,
} from './members.service.js';

export function addMemberRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listMembers',
      method: 'get',
      path: '/domains/:domainId/members',
      params: domainParamsSchema,
      query: listMembersQuerySchema,
      status: 200,
      response: createPageSchema(memberSchema),
    },
    ({ membership, query }) => listMembers(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'getMember',
      method: 'get',
      path: '/domains/:domainId/members/:userId',
      params: memberParamsSchema,
      status: 200,
      response: memberSchema,
    },
    ({ membership, params }) => getMember(membership, params.userId),
  );

  addRoute(
    router,
    {
      operationId: 'updateMemberRole',
      method: 'patch',
      path: '/domains/:domainId/members/:userId',
      params: memberParamsSchema,
      body: updateMemberSchema,
      status: 200,
      response: memberSchema,
    },
    ({ membership, params, body }) => updateMemberRole(membership, params.userId, body.role),
  );

  addRoute(
    router,
    {
      operationId: 'removeMember',
      method: 'delete',
      path: '/domains/:domainId/members/:userId',
      params: memberParamsSchema,
      status: 204,
    },
    ({ membership, params }) => removeMember(membership, params.userId),
  );

  addRoute(
    router,
    {
      operationId: 'restoreMember',
      method: 'post',
      path: '/domains/:domainId/members/:userId/restore',
      params: memberParamsSchema,
      status: 200,
      response: memberSchema,
    },
    ({ membership, params }) => restoreMember(membership, params.userId),
  );
}
