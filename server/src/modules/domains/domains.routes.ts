import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, addSessionRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { leaveDomain } from '../members/memberships.service.js';
import { domainSchema, joinDomainSchema, updateDomainSchema } from './domains.schemas.js';
import {
  getDomain,
  joinDomain,
  listDomains,
  regenerateInviteCode,
  updateDomain,
} from './domains.service.js';

export function addDomainRoutes(router: ApiRouter): void {
  addSessionRoute(
    router,
    {
      operationId: 'listDomains',
      method: 'get',
      path: '/domains',
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(domainSchema),
    },
    ({ session, query }) => listDomains(session.userId, query),
  );

  addSessionRoute(
    router,
    {
      operationId: 'joinDomain',
      method: 'post',
      path: '/domains/join',
      body: joinDomainSchema,
      status: 200,
      response: domainSchema,
      hasOwnTransaction: true,
    },
    ({ session, body }) => joinDomain(session.userId, body.code),
  );

  addRoute(
    router,
    {
      operationId: 'getDomain',
      method: 'get',
      path: '/domains/:domainId',
      params: domainParamsSchema,
      status: 200,
      response: domainSchema,
    },
    ({ membership }) => getDomain(membership),
  );

  addRoute(
    router,
    {
      operationId: 'updateDomain',
      method: 'patch',
      path: '/domains/:domainId',
      params: domainParamsSchema,
      body: updateDomainSchema,
      status: 200,
      response: domainSchema,
    },
    ({ membership, body }) => updateDomain(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'regenerateInviteCode',
      method: 'post',
      path: '/domains/:domainId/invite-code',
      params: domainParamsSchema,
      status: 200,
      response: domainSchema,
    },
    ({ membership }) => regenerateInviteCode(membership),
  );

  addRoute(
    router,
    {
      operationId: 'leaveDomain',
      method: 'post',
      path: '/domains/:domainId/leave',
      params: domainParamsSchema,
      status: 204,
    },
    ({ membership }) => leaveDomain(membership),
  );
}
