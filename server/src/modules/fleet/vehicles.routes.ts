import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  createVehicleSchema,
  listVehiclesQuerySchema,
  updateVehicleSchema,
  vehicleParamsSchema,
  vehicleSchema,
} from './vehicles.schemas.js';
import { createVehicle, getVehicle, listVehicles, updateVehicle } from './vehicles.service.js';

export function addVehicleRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listVehicles',
      method: 'get',
      path: '/domains/:domainId/vehicles',
      params: domainParamsSchema,
      query: listVehiclesQuerySchema,
      status: 200,
      response: createPageSchema(vehicleSchema),
    },
    ({ membership, query }) => listVehicles(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createVehicle',
      method: 'post',
      path: '/domains/:domainId/vehicles',
      params: domainParamsSchema,
      body: createVehicleSchema,
      status: 201,
      response: vehicleSchema,
    },
    ({ membership, body }) => createVehicle(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getVehicle',
      method: 'get',
      path: '/domains/:domainId/vehicles/:vehicleId',
      params: vehicleParamsSchema,
      status: 200,
      response: vehicleSchema,
    },
    ({ membership, params }) => getVehicle(membership, params.vehicleId),
  );

  addRoute(
    router,
    {
      operationId: 'updateVehicle',
      method: 'patch',
      path: '/domains/:domainId/vehicles/:vehicleId',
      params: vehicleParamsSchema,
      body: updateVehicleSchema,
      status: 200,
      response: vehicleSchema,
    },
    ({ membership, params, body }) => updateVehicle(membership, params.vehicleId, body),
  );
}
