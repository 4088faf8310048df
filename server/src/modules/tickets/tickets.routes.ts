import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { createTicketComment, listTicketComments } from './ticket-comments.service.js';
import {
  createdTicketCommentSchema,
  createdTicketSchema,
  createTicketCommentSchema,
  createTicketSchema,
  listTicketsQuerySchema,
  ticketCommentSchema,
  ticketParamsSchema,
  ticketSchema,
  updateTicketSchema,
} from './tickets.schemas.js';
import { createTicket, findTicket, listTickets, updateTicket } from './tickets.service.js';

export function addTicketRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listTickets',
      method: 'get',
      path: '/domains/:domainId/tickets',
      params: domainParamsSchema,
      query: listTicketsQuerySchema,
      status: 200,
      response: createPageSchema(ticketSchema),
    },
    ({ membership, query }) => listTickets(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createTicket',
      method: 'post',
      path: '/domains/:domainId/tickets',
      params: domainParamsSchema,
      body: createTicketSchema,
      status: 201,
      response: createdTicketSchema,
    },
    ({ membership, body }) => createTicket(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getTicket',
      method: 'get',
      path: '/domains/:domainId/tickets/:ticketId',
      params: ticketParamsSchema,
      status: 200,
      response: ticketSchema,
    },
    ({ membership, params }) => findTicket(membership, params.ticketId),
  );

  addRoute(
    router,
    {
      operationId: 'updateTicket',
      method: 'patch',
      path: '/domains/:domainId/tickets/:ticketId',
      params: ticketParamsSchema,
      body: updateTicketSchema,
      status: 200,
      response: ticketSchema,
    },
    ({ membership, params, body }) => updateTicket(membership, params.ticketId, body),
  );

  addRoute(
    router,
    {
      operationId: 'listTicketComments',
      method: 'get',
      path: '/domains/:domainId/tickets/:ticketId/comments',
      params: ticketParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(ticketCommentSchema),
    },
    ({ membership, params, query }) => listTicketComments(membership, params.ticketId, query),
  );

  addRoute(
    router,
    {
      operationId: 'createTicketComment',
      method: 'post',
      path: '/domains/:domainId/tickets/:ticketId/comments',
      params: ticketParamsSchema,
      body: createTicketCommentSchema,
      status: 201,
      response: createdTicketCommentSchema,
    },
    ({ membership, params, body }) => createTicketComment(membership, params.ticketId, body),
  );
}
