import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import { commentSchema, createCommentSchema } from '../comments/comments.schemas.js';
import { createProcessComment, listProcessComments } from './process-comments.service.js';
import { approveStep, cancelProcess, reassignStep, rejectStep } from './process-steps.service.js';
import {
  decideStepSchema,
  listProcessesQuerySchema,
  processParamsSchema,
  processSchema,
  reassignStepSchema,
  startProcessSchema,
} from './processes.schemas.js';
import { getProcess, listProcesses, startProcess } from './processes.service.js';

export function addProcessRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listProcesses',
      method: 'get',
      path: '/domains/:domainId/processes',
      params: domainParamsSchema,
      query: listProcessesQuerySchema,
      status: 200,
      response: createPageSchema(processSchema),
    },
    ({ membership, query }) => listProcesses(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'startProcess',
      method: 'post',
      path: '/domains/:domainId/processes',
      params: domainParamsSchema,
      body: startProcessSchema,
      status: 201,
      response: processSchema,
    },
    ({ membership, body }) => startProcess(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getProcess',
      method: 'get',
      path: '/domains/:domainId/processes/:processId',
      params: processParamsSchema,
      status: 200,
      response: processSchema,
    },
    ({ membership, params }) => getProcess(membership, params.processId),
  );

  addRoute(
    router,
    {
      operationId: 'approveProcessStep',
      method: 'post',
      path: '/domains/:domainId/processes/:processId/approve',
      params: processParamsSchema,
      body: decideStepSchema,
      status: 200,
      response: processSchema,
    },
    ({ membership, params, body }) => approveStep(membership, params.processId, body),
  );

  addRoute(
    router,
    {
      operationId: 'rejectProcessStep',
      method: 'post',
      path: '/domains/:domainId/processes/:processId/reject',
      params: processParamsSchema,
      body: decideStepSchema,
      status: 200,
      response: processSchema,
    },
    ({ membership, params, body }) => rejectStep(membership, params.processId, body),
  );

  addRoute(
    router,
    {
      operationId: 'cancelProcess',
      method: 'post',
      path: '/domains/:domainId/processes/:processId/cancel',
      params: processParamsSchema,
      status: 200,
      response: processSchema,
    },
    ({ membership, params }) => cancelProcess(membership, params.processId),
  );

  addRoute(
    router,
    {
      operationId: 'reassignProcessStep',
      method: 'post',
      path: '/domains/:domainId/processes/:processId/reassign',
      params: processParamsSchema,
      body: reassignStepSchema,
      status: 200,
      response: processSchema,
    },
    ({ membership, params, body }) => reassignStep(membership, params.processId, body),
  );

  addRoute(
    router,
    {
      operationId: 'listProcessComments',
      method: 'get',
      path: '/domains/:domainId/processes/:processId/comments',
      params: processParamsSchema,
      query: pageQuerySchema,
      status: 200,
      response: createPageSchema(commentSchema),
    },
    ({ membership, params, query }) => listProcessComments(membership, params.processId, query),
  );

  addRoute(
    router,
    {
      operationId: 'createProcessComment',
      method: 'post',
      path: '/domains/:domainId/processes/:processId/comments',
      params: processParamsSchema,
      body: createCommentSchema,
      status: 201,
      response: commentSchema,
    },
    ({ membership, params, body }) => createProcessComment(membership, params.processId, body),
  );
}
