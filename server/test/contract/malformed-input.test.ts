import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listFields, operations } from './support/operations.js';
import { createPopulatedDomain } from './support/populated-domain.js';
import { sendOperation } from './support/requests.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS ?? 3);

const malformedValues = fc.oneof(
  fc.constantFrom(
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    1e308,
    [],
    [null],
    {},
    'a\0b',
    '',
    ' ',
    '\ud800',
    "%_\\'$1",
    '__proto__',
    'NaN',
    '1e5',
    '99999999999.99',
    '0000-01-01',
    '2027-02-30',
    '9999-12-31T23:59:59-23:59',
    '2999-12-31T23:59:59.999-23:59',
    '1900-01-01T00:00:00+23:59',
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function buildOverLimitValue({ maxLength, maxItems, maximum }) {
  return (
    (maxLength && 'a'.repeat(maxLength + 1)) ??
    (maxItems && Array(maxItems + 1).fill('a')) ??
    (maximum && maximum + 1)
  );
}

const overLimitCases = operations.flatMap((operation) =>
  listFields(operation.schema)
    .map(({ location, schema }) => ({ ...operation, location, value: buildOverLimitValue(schema) }))
    .filter(({ value }) => value !== undefined),
);

const sharedDomain = await createPopulatedDomain();

it.each(overLimitCases)(
  '$operationId returns 422 when $location exceeds its limit',
  async ({ location, value, ...operation }) => {
    const response = await sendOperation(
      sharedDomain.admin.rootClient,
      operation,
      sharedDomain.examples,
      { [location]: value },
    );

    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('Too big') },
    });
  },
);

// A generated value can happen to be valid, so the property is that the server never fails.
it.each(operations)(
  '$operationId answers malformed input without a server error',
  async (operation) => {
    // Any other operation can remove a record, or change its status.
    const { admin, examples } =
      operation.method === 'get' || operation.isCreate
        ? sharedDomain
        : await createPopulatedDomain();
    const locations = listFields(operation.schema)
      .map(({ location }) => location)
      .filter((location) => !['path', 'query'].includes(location));

    const property = fc.asyncProperty(
      fc.constantFrom('query.unknown', ...locations),
      malformedValues,
      async (location, value) => {
        const response = await sendOperation(admin.rootClient, operation, examples, {
          [location]: value,
        });

        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 1 + locations.length * RUNS_PER_FIELD });
  },
);
