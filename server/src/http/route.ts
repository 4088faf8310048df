import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import { retryOnDeadlock } from '../database/deadlock-retry.js';
import type { Services } from '../services.js';
import type { CallerSession } from './access-token.js';
import { authenticateMember, authenticateUser, type CallerMembership } from './authentication.js';
import { createValidationError } from './errors.js';
import { runIdempotently } from './idempotency.js';

/** One declaration gives a route's validation, handler types, response fields and OpenAPI entry. */
export interface RouteDefinition<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  status: 200 | 201 | 204;
  response?: z.ZodType<Result>;
  /**
   * Runs a write without the automatic transaction and idempotency record. It is for handlers that
   * receive secrets, apply a rate limit or stream; they call `runInTransaction` themselves.
   */
  hasOwnTransaction?: true;
  /** Replaces parts of the OpenAPI entry, for a request or response that isn't JSON. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

export interface HttpContext {
  request: Request;
  response: Response;
  services: Services;
}

export interface Route {
  definition: RouteDefinition;
  isPublic: boolean;
  handleRequest: (context: HttpContext) => Promise<void>;
}

export interface ApiRouter {
  routes: Route[];
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

type RouteHandler<Context, Result> = (context: HttpContext & Context) => Promise<NoInfer<Result>>;

export function isIdempotentWrite(definition: RouteDefinition): boolean {
  return definition.method !== 'get' && !definition.hasOwnTransaction;
}

function createInputParser<Params, Query, Body>(
  definition: RouteDefinition<Params, Query, Body>,
): (request: Request) => RouteInput<Params, Query, Body> {
  const { params = z.unknown(), query = z.unknown(), body = z.unknown() } = definition;
  const inputSchema = z.compile(z.object({ params, query, body }));
  return (request) => {
    const result = inputSchema.safeParse({
      params: request.params,
      query: request.query,
      body: (request.body as unknown) ?? {},
    });
    if (!result.success) {
      throw createValidationError(
        result.error.issues.map(({ path, message }) => ({
          path: path.slice(1).join('.') || 'body',
          message,
        })),
      );
    }
    // A part without a schema has the type parameter `unknown`, which matches `z.unknown()`.
    return result.data as RouteInput<Params, Query, Body>;
  };
}

// Many routes share a response schema, so each one is compiled once, on first use.
const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

function serializeResult({ response }: RouteDefinition, result: unknown): string | null {
  if (!response) {
    return null;
  }
  const schema = compiledSchemas.get(response) ?? z.compile(response);
  compiledSchemas.set(response, schema);
  return JSON.stringify(schema.parse(result));
}

function sendResponse(response: Response, status: number, responseBody: string | null): void {
  // A handler that streams has already written its response.
  if (!response.headersSent) {
    response.status(status).set('Cache-Control', 'no-store').type('json').send(responseBody);
  }
}

async function respondAsUser(
  { request, response }: HttpContext,
  definition: RouteDefinition,
  userId: string,
  callHandler: () => Promise<unknown>,
): Promise<void> {
  const createResponseBody = async (): Promise<string | null> =>
    serializeResult(definition, await callHandler());
  const responseBody = isIdempotentWrite(definition)
    ? await retryOnDeadlock(() => runIdempotently(request, userId, createResponseBody))
    : await createResponseBody();
  sendResponse(response, definition.status, responseBody);
}

/** Adds a route under `/domains/:domainId`, for active members of that domain. */
export function addRoute<Params, Query, Body, Result>(
  router: ApiRouter,
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body> & { membership: CallerMembership }, Result>,
): void {
  const parseInput = createInputParser(definition);
  async function handleRequest(context: HttpContext): Promise<void> {
    const { request, services } = context;
    const membership = await authenticateMember(request, services.config.jwtKey);
    const input = parseInput(request);
    await respondAsUser(context, definition, membership.userId, () =>
      handler({ ...context, ...input, membership }),
    );
  }
  router.routes.push({ definition, isPublic: false, handleRequest });
}

/** Adds a route for any signed-in user. */
export function addSessionRoute<Params, Query, Body, Result>(
  router: ApiRouter,
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body> & { session: CallerSession }, Result>,
): void {
  const parseInput = createInputParser(definition);
  async function handleRequest(context: HttpContext): Promise<void> {
    const session = await authenticateUser(context.request, context.services.config.jwtKey);
    const input = parseInput(context.request);
    await respondAsUser(context, definition, session.userId, () =>
      handler({ ...context, ...input, session }),
    );
  }
  router.routes.push({ definition, isPublic: false, handleRequest });
}

/** Adds a route that needs no token. It gets no automatic transaction or idempotency record. */
export function addPublicRoute<Params, Query, Body, Result>(
  router: ApiRouter,
  definition: RouteDefinition<Params, Query, Body, Result>,
  handler: RouteHandler<RouteInput<Params, Query, Body>, Result>,
): void {
  const parseInput = createInputParser(definition);
  async function handleRequest(context: HttpContext): Promise<void> {
    const result = await handler({ ...context, ...parseInput(context.request) });
    sendResponse(context.response, definition.status, serializeResult(definition, result));
  }
  router.routes.push({ definition, isPublic: true, handleRequest });
}
