import { addSessionRoute, type ApiRouter } from '../../http/route.js';
import { changePasswordSchema, updateProfileSchema, userSchema } from './users.schemas.js';
import { changePassword, getUser, updateProfile } from './users.service.js';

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

  addSessionRoute(
    router,
    {
      operationId: 'updateProfile',
      method: 'patch',
      path: '/me',
      body: updateProfileSchema,
      status: 200,
      response: userSchema,
    },
    ({ session, body }) => updateProfile(session.userId, body),
  );

  addSessionRoute(
    router,
    {
      operationId: 'changePassword',
      method: 'put',
      path: '/me/password',
      body: changePasswordSchema,
      status: 204,
      hasOwnTransaction: true,
    },
    ({ session, body }) => changePassword(session, body),
  );
}
