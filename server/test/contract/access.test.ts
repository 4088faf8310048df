import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createClient } from '../support/client.js';
import { getFieldName, listFields, operations } from './support/operations.js';
import { createPopulatedDomain, readRelatedRows } from './support/populated-domain.js';
import { sendOperation } from './support/requests.js';

// `id` is the client's id for a new record, and refers to nothing.
const references = operations.flatMap((operation) =>
  listFields(operation.schema)
    .filter(({ location, schema }) => schema.format === 'uuid' && getFieldName(location) !== 'id')
    .map(({ location }) => ({ ...operation, location })),
);
const domainOperations = operations.filter(({ pathTemplate }) =>
  /^\/(domains\/\{domainId\}|files)/.test(pathTemplate),
);

const ownDomain = await createPopulatedDomain();
const otherDomain = await createPopulatedDomain();
const leftDomain = await createPopulatedDomain();
await createMember({ domain: leftDomain.admin.domain, role: 'admin' });
await leftDomain.admin.client.post('/leave').expect(204);

/** Sends a request, and fails if it changed any row of the three domains. */
async function sendWithoutEffect(request) {
  const readRows = () =>
    readRelatedRows(ownDomain.examples, otherDomain.examples, leftDomain.examples);
  const previousRows = await readRows();
  const response = await request;
  expect(await readRows()).toEqual(previousRows);
  return response;
}

function sendWithForeignId(reference) {
  const foreignId = otherDomain.examples[getFieldName(reference.location)];
  expect(foreignId, `createRecords() must return an id for ${reference.location}`).toBeDefined();
  return sendWithoutEffect(
    sendOperation(ownDomain.admin.rootClient, reference, ownDomain.examples, {
      [reference.location]: foreignId,
    }),
  );
}

it('has no public operations besides health and the session routes', () => {
  const publicIds = operations
    .filter(({ isPublic }) => isPublic)
    .map(({ operationId }) => operationId);

  expect(publicIds.sort()).toEqual(['getHealth', 'refreshSession', 'signIn', 'signOut']);
});

describe('without a token', () => {
  it.each(operations.filter(({ isPublic }) => !isPublic))(
    '$operationId returns 401',
    async (operation) => {
      const response = await sendWithoutEffect(
        sendOperation(createClient(), operation, ownDomain.examples),
      );

      expect(response.status).toBe(401);
    },
  );
});

describe.each([
  ["another domain's admin", otherDomain.admin, ownDomain],
  ['the former admin who created the records', leftDomain.admin, leftDomain],
])('for %s', (_description, caller, { examples }) => {
  it.each(domainOperations)('$operationId is refused', async (operation) => {
    const response = await sendWithoutEffect(sendOperation(caller.rootClient, operation, examples));

    expect(response.body.code).toMatch(/^(membership_required|not_found)$/);
  });
});

describe("with another domain's id", () => {
  const isFilter = ({ location }) => location.startsWith('query.');
  // The client chooses these ids, and they have a meaning only within the task in the same path.
  const isTaskElement = ({ location }) => ['path.itemId', 'path.attachmentId'].includes(location);
  // These ids are only compared with an edited list, and are never looked up or stored.
  const isPreviousValue = ({ location }) => location.startsWith('body.previous');

  it.each(
    references.filter(
      (reference) =>
        !isFilter(reference) && !isTaskElement(reference) && !isPreviousValue(reference),
    ),
  )('$operationId refuses $location', async (reference) => {
    const response = await sendWithForeignId(reference);

    expect(response.body.code).toMatch(/^(membership_required|not_found|\w+_unknown)$/);
  });

  it.each(references.filter(isPreviousValue))(
    '$operationId ignores $location',
    async (reference) => {
      expect((await sendWithForeignId(reference)).status).toBe(200);
    },
  );

  it.each(references.filter(isFilter))(
    '$operationId returns no data for $location',
    async (reference) => {
      const response = await sendWithForeignId(reference);

      expect(response.body).toBeOneOf([
        { items: [], nextCursor: null },
        expect.objectContaining({ code: 'not_found' }),
      ]);
    },
  );
});
