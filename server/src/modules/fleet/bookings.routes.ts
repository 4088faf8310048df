import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  bookingParamsSchema,
  bookingSchema,
  createBookingSchema,
  endTripSchema,
  listBookingsQuerySchema,
  startTripSchema,
  updateBookingSchema,
} from './bookings.schemas.js';
import {
  cancelBooking,
  createBooking,
  getBooking,
  listBookings,
  updateBooking,
} from './bookings.service.js';
import { endTrip, startTrip } from './trips.service.js';

export function addBookingRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listBookings',
      method: 'get',
      path: '/domains/:domainId/bookings',
      params: domainParamsSchema,
      query: listBookingsQuerySchema,
      status: 200,
      response: createPageSchema(bookingSchema),
    },
    ({ membership, query }) => listBookings(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createBooking',
      method: 'post',
      path: '/domains/:domainId/bookings',
      params: domainParamsSchema,
      body: createBookingSchema,
      status: 201,
      response: bookingSchema,
    },
    ({ membership, body }) => createBooking(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getBooking',
      method: 'get',
      path: '/domains/:domainId/bookings/:bookingId',
      params: bookingParamsSchema,
      status: 200,
      response: bookingSchema,
    },
    ({ membership, params }) => getBooking(membership, params.bookingId),
  );

  addRoute(
    router,
    {
      operationId: 'updateBooking',
      method: 'patch',
      path: '/domains/:domainId/bookings/:bookingId',
      params: bookingParamsSchema,
      body: updateBookingSchema,
      status: 200,
      response: bookingSchema,
    },
    ({ membership, params, body }) => updateBooking(membership, params.bookingId, body),
  );

  addRoute(
    router,
    {
      operationId: 'cancelBooking',
      method: 'post',
      path: '/domains/:domainId/bookings/:bookingId/cancel',
      params: bookingParamsSchema,
      status: 200,
      response: bookingSchema,
    },
    ({ membership, params }) => cancelBooking(membership, params.bookingId),
  );

  addRoute(
    router,
    {
      operationId: 'startTrip',
      method: 'post',
      path: '/domains/:domainId/bookings/:bookingId/start',
      params: bookingParamsSchema,
      body: startTripSchema,
      status: 200,
      response: bookingSchema,
    },
    ({ membership, params, body }) => startTrip(membership, params.bookingId, body),
  );

  addRoute(
    router,
    {
      operationId: 'endTrip',
      method: 'post',
      path: '/domains/:domainId/bookings/:bookingId/end',
      params: bookingParamsSchema,
      body: endTripSchema,
      status: 200,
      response: bookingSchema,
    },
    ({ membership, params, body }) => endTrip(membership, params.bookingId, body),
  );
}
