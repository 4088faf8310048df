import { expect, it, vi } from 'vitest';
import { getSequelize } from '../../src/database/connection.js';
import { operations } from './support/operations.js';
import { createPopulatedDomain, createRecords } from './support/populated-domain.js';
import { sendOperation } from './support/requests.js';

const smallDomain = await createPopulatedDomain();
const largeDomain = await createPopulatedDomain();
await Promise.all([1, 2, 3, 4].map(() => createRecords(largeDomain.admin)));

async function countStatements(operation, { admin, examples }) {
  const query = vi.spyOn(getSequelize(), 'query').mockClear();
  await sendOperation(admin.rootClient, operation, examples).expect(200);
  return query.mock.calls.length;
}

it.each(operations.filter(({ method }) => method === 'get'))(
  '$operationId runs as many SQL statements for five records of each type as for one',
  async (operation) => {
    expect(await countStatements(operation, largeDomain)).toBe(
      await countStatements(operation, smallDomain),
    );
  },
);
