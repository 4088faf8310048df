import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../dev/factories.js';
import { selectRows } from '../../../src/database/connection.js';
import { createDraftClaim, uploadReceipt } from '../../factories/claims.js';
import { createDocument, createFolder } from '../../factories/documents.js';
import { createEvent, EVENT_INPUT } from '../../factories/events.js';
import { createBooking } from '../../factories/fleet.js';
import { createMember, createTeam } from '../../factories/members.js';
import { createNotification } from '../../factories/notifications.js';
import { createProcess } from '../../factories/processes.js';
import { createTask } from '../../factories/tasks.js';
import { createTicket } from '../../factories/tickets.js';

/** Creates one record of every type, owned by `admin`. Returns their ids by request field name. */
export async function createRecords(admin) {
  const { domain, client } = admin;
  const colleague = await createMember({ domain, role: 'manager' });
  const { userId } = colleague;
  const storageKey = await uploadReceipt(admin);
  const [itemId, attachmentId, logId] = [randomUUID(), randomUUID(), randomUUID()];
  const task = await createTask({
    creator: admin,
    checklist: [{ id: itemId, text: 'Item', done: false }],
  });
  const folder = await createFolder(admin, { name: randomUUID() });
  const { id: processId, template } = await createProcess({ starter: admin, approvers: [admin] });
  const { id: bookingId, vehicleId } = await createBooking({ driver: admin });
  await client.post(`/tasks/${task.id}/attachments`, { id: attachmentId, storageKey }).expect(201);
  await client
    .post(`/vehicles/${vehicleId}/logs`, {
      id: logId,
      type: 'fuel',
      date: '2027-01-01',
      amount: '1',
      odometerKm: 1,
    })
    .expect(201);

  return {
    ...Object.fromEntries(
      [
        'userId',
        'assigneeId',
        'approverId',
        'attendeeIds',
        'managerIds',
        'memberIds',
        'previousManagerIds',
        'previousMemberIds',
      ].map((name) => [name, userId]),
    ),
    ...Object.fromEntries(
      ['storageKey', 'photoKey', 'receiptKey', 'receiptKeys'].map((name) => [name, storageKey]),
    ),
    domainId: domain.id,
    teamId: (await createTeam({ domain, managers: [admin], members: [colleague] })).id,
    taskId: task.id,
    itemId,
    attachmentId,
    folderId: folder.id,
    parentId: (await createFolder(admin, { name: randomUUID() })).id,
    documentId: (await createDocument(admin, { name: randomUUID() })).id,
    eventId: (await createEvent({ creator: admin, attendees: [admin] })).id,
    ticketId: (await createTicket({ creator: admin })).id,
    templateId: template.id,
    processId,
    vehicleId,
    bookingId,
    logId,
    claimId: (await createDraftClaim(admin)).id,
    notificationId: (await createNotification({ recipient: admin })).id,
  };
}

/** A domain with one record of every type, and an example value for each constrained request field. */
export async function createPopulatedDomain() {
  const admin = await createMember({ role: 'admin' });
  const examples = {
    ...(await createRecords(admin)),
    ...EVENT_INPUT,
    submittedAt: EVENT_INPUT.startAt,
    amount: '10.00',
    currency: 'EUR',
    plate: 'AB-123',
    q: 'test',
    code: admin.domain.inviteCode,
    email: admin.user.email,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    pushToken: `ExponentPushToken[${randomUUID()}]`,
  };
  return { admin, examples };
}

async function buildRelatedRowsQuery() {
  const tables = await selectRows(
    `SELECT table_name AS name, string_agg(format('%I = ANY($1)', column_name), ' OR ') AS condition
     FROM information_schema.columns WHERE table_schema = 'public' AND data_type = 'uuid' AND is_updatable = 'YES'
     GROUP BY table_name`,
  );
  const queries = tables.map(
    ({ name, condition }) => `SELECT ${name}::text AS content FROM ${name} WHERE ${condition}`,
  );
  return `${queries.join(' UNION ALL ')} ORDER BY content`;
}

const relatedRowsQuery = await buildRelatedRowsQuery();

/** Returns every row, of any table, that has a UUID column with one of the ids in `exampleSets`. */
export async function readRelatedRows(...exampleSets) {
  const ids = exampleSets.flatMap(Object.values).filter((value) => /^[0-9a-f-]{36}$/.test(value));
  return selectRows(relatedRowsQuery, [ids]);
}
