import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { LIMITS } from '../limits.js';
import { errorSchema } from './errors.js';
import { IDEMPOTENCY_KEY_PATTERN } from './idempotency.js';
import { isIdempotentWrite, type ApiRouter, type Route } from './route.js';

const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z.string().regex(IDEMPOTENCY_KEY_PATTERN).optional(),
});

const limitsSchema = z.object(
  Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)])),
);

function buildOperation({ definition, isPublic }: Route): ZodOpenApiOperationObject {
  const { operationId, params, query, body, status, response, openApi } = definition;
  return {
    operationId,
    security: isPublic ? [] : [{ bearerAuth: [] }],
    requestParams: {
      ...(params instanceof z.ZodObject && { path: params }),
      ...(query instanceof z.ZodObject && { query }),
      ...(!isPublic && isIdempotentWrite(definition) && { header: idempotencyHeaderSchema }),
    },
    requestBody: body && { required: true, content: { 'application/json': { schema: body } } },
    ...openApi,
    responses: {
      [status]: {
        description: 'Success',
        content: response && { 'application/json': { schema: response } },
      },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
      ...openApi?.responses,
    },
  };
}

export function buildOpenApiDocument(router: ApiRouter): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of router.routes) {
    const path = route.definition.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.definition.method]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Worklane API', version: '1.0.0' },
    components: {
      securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: { Limits: limitsSchema },
    },
    paths,
  });
}
