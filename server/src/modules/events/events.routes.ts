import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  createEventSchema,
  eventParamsSchema,
  eventSchema,
  listEventsQuerySchema,
  respondToEventSchema,
  updateEventSchema,
} from './events.schemas.js';
import {
  createEvent,
  deleteEvent,
  getEvent,
  listEvents,
  respondToEvent,
  updateEvent,
} from './events.service.js';

export function addEventRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listEvents',
      method: 'get',
      path: '/domains/:domainId/events',
      params: domainParamsSchema,
      query: listEventsQuerySchema,
      status: 200,
      response: createPageSchema(eventSchema),
    },
    ({ membership, query }) => listEvents(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createEvent',
      method: 'post',
      path: '/domains/:domainId/events',
      params: domainParamsSchema,
      body: createEventSchema,
      status: 201,
      response: eventSchema,
    },
    ({ membership, body }) => createEvent(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getEvent',
      method: 'get',
      path: '/domains/:domainId/events/:eventId',
      params: eventParamsSchema,
      status: 200,
      response: eventSchema,
    },
    ({ membership, params }) => getEvent(membership, params.eventId),
  );

  addRoute(
    router,
    {
      operationId: 'updateEvent',
      method: 'patch',
      path: '/domains/:domainId/events/:eventId',
      params: eventParamsSchema,
      body: updateEventSchema,
      status: 200,
      response: eventSchema,
    },
    ({ membership, params, body }) => updateEvent(membership, params.eventId, body),
  );

  addRoute(
    router,
    {
      operationId: 'deleteEvent',
      method: 'delete',
      path: '/domains/:domainId/events/:eventId',
      params: eventParamsSchema,
      status: 204,
    },
    ({ membership, params }) => deleteEvent(membership, params.eventId),
  );

  addRoute(
    router,
    {
      operationId: 'respondToEvent',
      method: 'put',
      path: '/domains/:domainId/events/:eventId/response',
      params: eventParamsSchema,
      body: respondToEventSchema,
      status: 200,
      response: eventSchema,
    },
    ({ membership, params, body }) => respondToEvent(membership, params.eventId, body),
  );
}
