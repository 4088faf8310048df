import { createPageSchema } from '../../http/pagination.js';
import { addRoute, type ApiRouter } from '../../http/route.js';
import { domainParamsSchema } from '../../http/schemas.js';
import {
  createTemplateSchema,
  listTemplatesQuerySchema,
  templateParamsSchema,
  templateSchema,
  updateTemplateSchema,
} from './process-templates.schemas.js';
import {
  createTemplate,
  getTemplate,
  listTemplates,
  updateTemplate,
} from './process-templates.service.js';

export function addProcessTemplateRoutes(router: ApiRouter): void {
  addRoute(
    router,
    {
      operationId: 'listProcessTemplates',
      method: 'get',
      path: '/domains/:domainId/process-templates',
      params: domainParamsSchema,
      query: listTemplatesQuerySchema,
      status: 200,
      response: createPageSchema(templateSchema),
    },
    ({ membership, query }) => listTemplates(membership, query),
  );

  addRoute(
    router,
    {
      operationId: 'createProcessTemplate',
      method: 'post',
      path: '/domains/:domainId/process-templates',
      params: domainParamsSchema,
      body: createTemplateSchema,
      status: 201,
      response: templateSchema,
    },
    ({ membership, body }) => createTemplate(membership, body),
  );

  addRoute(
    router,
    {
      operationId: 'getProcessTemplate',
      method: 'get',
      path: '/domains/:domainId/process-templates/:templateId',
      params: templateParamsSchema,
      status: 200,
      response: templateSchema,
    },
    ({ membership, params }) => getTemplate(membership, params.templateId),
  );

  addRoute(
    router,
    {
      operationId: 'updateProcessTemplate',
      method: 'patch',
      path: '/domains/:domainId/process-templates/:templateId',
      params: templateParamsSchema,
      body: updateTemplateSchema,
      status: 200,
      response: templateSchema,
    },
    ({ membership, params, body }) => updateTemplate(membership, params.templateId, body),
  );
}
