import openApiDocument from '../../../openapi.json';

/** Follows references, and takes the non-null branch of a nullable schema. */
export function resolveSchema(schema) {
  if (schema?.$ref) {
    return resolveSchema(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  return schema?.anyOf
    ? resolveSchema(schema.anyOf[0])
    : schema && { ...schema, type: [schema.type].flat()[0] };
}

function buildParameterSchema({ parameters = [] }, location) {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every operation of openapi.json. `schema` describes its request as `{ path, query, body }`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([pathTemplate, methods]) =>
  Object.entries(methods).map(([method, operation]) => {
    const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const properties = {
      path: buildParameterSchema(operation, 'path'),
      query: buildParameterSchema(operation, 'query'),
      ...(content && { body: content.schema }),
    };
    return {
      operationId: operation.operationId,
      method,
      pathTemplate,
      isPublic: operation.security.length === 0,
      isCreate: '201' in operation.responses,
      isMultipart: contentType === 'multipart/form-data',
      schema: { type: 'object', properties, required: Object.keys(properties) },
    };
  }),
);

/** Lists every field of a request at any depth, with its location, such as `body.steps.0.name`. */
export function listFields(unresolvedSchema, parentLocation) {
  const { properties = {}, items } = resolveSchema(unresolvedSchema);
  return Object.entries(items ? { 0: items } : properties).flatMap(([name, schema]) => {
    const location = parentLocation ? `${parentLocation}.${name}` : name;
    return [{ location, schema: resolveSchema(schema) }, ...listFields(schema, location)];
  });
}

/** The name of the field at `location`, or of the array that holds it. */
export function getFieldName(location) {
  return location.replace(/\.0$/, '').split('.').at(-1);
}
