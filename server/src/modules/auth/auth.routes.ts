import { addPublicRoute, type ApiRouter } from '../../http/route.js';
import { authenticationSchema, loginSchema, refreshTokenSchema } from './auth.schemas.js';
import { refreshSession, signInUser, signOutUser } from './auth.service.js';

export function addAuthRoutes(router: ApiRouter): void {
  addPublicRoute(
    router,
    {
      operationId: 'signIn',
      method: 'post',
      path: '/auth/login',
      body: loginSchema,
      status: 200,
      response: authenticationSchema,
    },
    ({ body, request, services }) =>
      signInUser(body, request.ip ?? 'unknown', services.config.jwtKey),
  );

  addPublicRoute(
    router,
    {
      operationId: 'refreshSession',
      method: 'post',
      path: '/auth/refresh',
      body: refreshTokenSchema,
      status: 200,
      response: authenticationSchema,
    },
    ({ body, services }) => refreshSession(body.refreshToken, services.config.jwtKey),
  );

  addPublicRoute(
    router,
    {
      operationId: 'signOut',
      method: 'post',
      path: '/auth/logout',
      body: refreshTokenSchema,
      status: 204,
    },
    ({ body }) => signOutUser(body.refreshToken),
  );
}
