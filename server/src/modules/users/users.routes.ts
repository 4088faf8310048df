import { addSessionRoute, type ApiRouter } from '../../http/route.js';
import { userSchema } from './users.schemas.js';
import { getUser } from './users.service.js';

export function addUserRoutes(router: ApiRouter): void {
  addSessionRoute(
    router,
    {
      operationId: 'getCurrentUser',
      method: 'get',
      path: '/me',
      status: 200,
      response: userSchema,
    },
    ({ session }) => getUser(session.userId),
  );
}
