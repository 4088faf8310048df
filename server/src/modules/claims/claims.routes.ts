import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { getClaimTotals, listClaims } from './claim-lists.service.js';
import { decideClaim, markClaimPaid } from './claim-reviews.service.js';
import {
  claimDecisionSchema,
  claimParamsSchema,
  claimSchema,
  claimTotalsQuerySchema,
  claimTotalsSchema,
  createClaimSchema,
  listClaimsQuerySchema,
  updateClaimSchema,
} from './claims.schemas.js';
import {
  createClaim,
  deleteClaim,
  getClaim,
  submitClaim,
  updateClaim,
  withdrawClaim,
} from './claims.service.js';

export function addClaimRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listClaims',
      method: 'get',
      path: '/domains/:domainId/claims',
      params: domainParamsSchema,
      query: listClaimsQuerySchema,
      status: 200,
      response: createPageSchema(claimSchema),
    },
    ({ membership, query }) => listClaims(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'getClaimTotals',
      method: 'get',
      path: '/domains/:domainId/claim-totals',
      params: domainParamsSchema,
      query: claimTotalsQuerySchema,
      status: 200,
      response: claimTotalsSchema,
    },
    ({ membership, query }) => getClaimTotals(membership, query.filter),
  );

  addRoute(
    router,
    {
      operationId: 'createClaim',
      method: 'post',
      path: '/domains/:domainId/claims',
      params: domainParamsSchema,
      body: createClaimSchema,
      status: 201,
      response: claimSchema,
    },
    ({ membership, body }) => createClaim(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getClaim',
      method: 'get',
      path: '/domains/:domainId/claims/:claimId',
      params: claimParamsSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params }) => getClaim(membership, params.claimId),
  );

  addRoute(
    router,
    {
      operationId: 'updateClaim',
      method: 'patch',
      path: '/domains/:domainId/claims/:claimId',
      params: claimParamsSchema,
      body: updateClaimSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params, body }) => updateClaim(membership, params.claimId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteClaim',
      method: 'delete',
      path: '/domains/:domainId/claims/:claimId',
      params: claimParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteClaim(membership, params.claimId),
  );

  addRoute(
    router,
    {
      operationId: 'submitClaim',
      method: 'post',
      path: '/domains/:domainId/claims/:claimId/submit',
      params: claimParamsSchema,
      body: updateClaimSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params, body }) => submitClaim(membership, params.claimId, body),
  );

  addRoute(
    router,
    {
      operationId: 'withdrawClaim',
      method: 'post',
      path: '/domains/:domainId/claims/:claimId/withdraw',
      params: claimParamsSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params }) => withdrawClaim(membership, params.claimId),
  );

  addRoute(
    router,
    {
      operationId: 'approveClaim',
      method: 'post',
      path: '/domains/:domainId/claims/:claimId/approve',
      params: claimParamsSchema,
      body: claimDecisionSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params, body }) => decideClaim(membership, params.claimId, 'approved', body),
  );

  addRoute(
    router,
    {
      operationId: 'rejectClaim',
      method: 'post',
      path: '/domains/:domainId/claims/:claimId/reject',
      params: claimParamsSchema,
      body: claimDecisionSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params, body }) => decideClaim(membership, params.claimId, 'rejected', body),
  );

  addRoute(
    router,
    {
      operationId: 'markClaimPaid',
      method: 'post',
      path: '/domains/:domainId/claims/:claimId/mark-paid',
      params: claimParamsSchema,
      status: 200,
      response: claimSchema,
    },
    ({ membership, params }) => markClaimPaid(membership, params.claimId),
  );
}
