import { PDF_CONTENT } from '../../factories/files.js';
import { getFieldName, resolveSchema } from './operations.js';

function buildValue(unresolvedSchema, location, examples, overrides) {
  const {
    type,
    properties = {},
    required = [],
    items,
    enum: choices,
    format,
  } = resolveSchema(unresolvedSchema);
  const isOverridden = (childLocation) =>
    Object.keys(overrides).some((key) => `${key}.`.startsWith(`${childLocation}.`));
  if (location in overrides) {
    return overrides[location];
  }
  if (type === 'array') {
    return [buildValue(items, `${location}.0`, examples, overrides)];
  }
  if (type === 'object') {
    const children = Object.entries(properties).map(([name, schema]) => ({
      name,
      schema,
      childLocation: location ? `${location}.${name}` : name,
    }));
    return Object.fromEntries(
      children
        .filter(({ name, childLocation }) => required.includes(name) || isOverridden(childLocation))
        .map(({ name, schema, childLocation }) => [
          name,
          buildValue(schema, childLocation, examples, overrides),
        ]),
    );
  }
  return (
    choices?.[0] ??
    examples[getFieldName(location)] ??
    { date: '2027-03-01', string: 'Example text', integer: 1, boolean: true }[format ?? type]
  );
}

/**
 * Sends the smallest valid request of an operation. `examples` holds values by field name, and
 * `overrides` replaces values by location.
 */
export function sendOperation(client, operation, examples, overrides = {}) {
  const { path, query, body } = buildValue(operation.schema, '', examples, overrides);
  const encodeValue = (value) => encodeURIComponent(`${value}`.toWellFormed());
  const url = operation.pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeValue(path[name]),
  );
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  const request = client[operation.method](`${url}?${queryString}`);
  return operation.isMultipart
    ? request
        .field({ domainId: `${body?.domainId}`, name: `${body?.name}` })
        .attach('file', PDF_CONTENT, 'upload')
    : request.type('json').send(JSON.stringify(body));
}
