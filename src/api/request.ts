import type { HttpRequest } from '../offline/outbox-item';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

/** A request as plain data. `responseBody` is never set; it only carries the response's type. */
export interface ApiRequest<ResponseBody> extends HttpRequest {
  responseBody?: ResponseBody;
}

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

type SuccessBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/** Builds a request whose path, parameters, body and response are checked against the OpenAPI file. */
export function buildRequest<
  Path extends keyof paths,
  Method extends HttpRequest['method'] & keyof paths[Path],
>(
  method: Method,
  pathTemplate: Path,
  options: ParameterOptions<paths[Path][Method]> & BodyOption<paths[Path][Method]>,
): ApiRequest<SuccessBody<paths[Path][Method]>> {
  const { path, query, body } = options as UntypedOptions;
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path?.[name] ?? ''),
  );
  return { method, url, params: query, data: body };
}
