import type { ApiRouter } from './http/route.js';
import { addAuthRoutes } from './modules/auth/auth.routes.js';
import { addDocumentRoutes } from './modules/documents/documents.routes.js';
import { addFolderRoutes } from './modules/documents/folders.routes.js';
import { addDomainRoutes } from './modules/domains/domains.routes.js';
import { addEventRoutes } from './modules/events/events.routes.js';
import { addFileRoutes } from './modules/files/files.routes.js';
import { addBookingRoutes } from './modules/fleet/bookings.routes.js';
import { addVehicleLogRoutes } from './modules/fleet/vehicle-logs.routes.js';
import { addVehicleRoutes } from './modules/fleet/vehicles.routes.js';
import { addHealthRoutes } from './modules/health/health.routes.js';
import { addMemberRoutes } from './modules/members/members.routes.js';
import { addProcessTemplateRoutes } from './modules/processes/process-templates.routes.js';
import { addProcessRoutes } from './modules/processes/processes.routes.js';
import { addTaskRoutes } from './modules/tasks/tasks.routes.js';
import { addTeamRoutes } from './modules/teams/teams.routes.js';
import { addUserRoutes } from './modules/users/users.routes.js';

export function createApiRouter(): ApiRouter {
  const router: ApiRouter = { routes: [] };
  addAuthRoutes(router);
  addDocumentRoutes(router);
  addFolderRoutes(router);
  addDomainRoutes(router);
  addEventRoutes(router);
  addFileRoutes(router);
  addBookingRoutes(router);
  addVehicleLogRoutes(router);
  addVehicleRoutes(router);
  addHealthRoutes(router);
  addMemberRoutes(router);
  addProcessTemplateRoutes(router);
  addProcessRoutes(router);
  addTaskRoutes(router);
  addTeamRoutes(router);
  addUserRoutes(router);
  return router;
}
