import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { searchQuerySchema, searchResultsSchema } from './search.schemas.js';
import { searchDomain } from './search.service.js';

export function addSearchRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'searchDomain',
      method: 'get',
      path: '/domains/:domainId/search',
      params: domainParamsSchema,
      query: searchQuerySchema,
      status: 200,
      response: searchResultsSchema,
    },
    ({ membership, query }) => searchDomain(membership, query),
  );
}
