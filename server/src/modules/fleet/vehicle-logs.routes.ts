import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import {
  createVehicleLogSchema,
  updateVehicleLogSchema,
  vehicleLogParamsSchema,
  vehicleLogSchema,
} from './vehicle-logs.schemas.js';
import {
  createVehicleLog,
  deleteVehicleLog,
  getVehicleLog,
  listVehicleLogs,
  updateVehicleLog,
} from './vehicle-logs.service.js';
import { vehicleParamsSchema } from './vehicles.schemas.js';

export function addVehicleLogRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listVehicleLogs',
      method: 'get',
      path: '/domains/:domainId/vehicles/:vehicleId/logs',
      params: vehicleParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(vehicleLogSchema),
    },
    ({ membership, params, query }) => listVehicleLogs(membership, params.vehicleId, query),
  );

  addRoute(
    router,
    {
      operationId: 'createVehicleLog',
      method: 'post',
      path: '/domains/:domainId/vehicles/:vehicleId/logs',
      params: vehicleParamsSchema,
      body: createVehicleLogSchema,
      status: 201,
      response: vehicleLogSchema,
    },
    ({ membership, params, body }) => createVehicleLog(membership, params.vehicleId, body),
  );

  addRoute(
    router,
    {
      operationId: 'getVehicleLog',
      method: 'get',
      path: '/domains/:domainId/vehicles/:vehicleId/logs/:logId',
      params: vehicleLogParamsSchema,
      status: 200,
      response: vehicleLogSchema,
    },
    ({ membership, params }) => getVehicleLog(membership, params),
  );

  addRoute(
    router,
    {
      operationId: 'updateVehicleLog',
      method: 'patch',
      path: '/domains/:domainId/vehicles/:vehicleId/logs/:logId',
      params: vehicleLogParamsSchema,
      body: updateVehicleLogSchema,
      status: 200,
      response: vehicleLogSchema,
    },
    ({ membership, params, body }) => updateVehicleLog(membership, params, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteVehicleLog',
      method: 'delete',
      path: '/domains/:domainId/vehicles/:vehicleId/logs/:logId',
      params: vehicleLogParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteVehicleLog(membership, params),
  );
}
