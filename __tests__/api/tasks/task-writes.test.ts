import { buildTaskUpdate } from '../../../src/api/tasks/task-writes';
import { omitOverwrittenFields } from '../../../src/offline/overwritten-edits';
import { buildTask } from '../../factories/tasks';

function buildUpdateItem(changes, occurredAt) {
  const { request, patch } = buildTaskUpdate(buildTask(), changes, occurredAt);
  return { payload: request, patch };
}

it("keeps a rejected completion's occurredAt when a later edit changes the title", () => {
  const completedAt = '2027-01-08T15:00:00.000Z';
  const completion = buildUpdateItem({ status: 'done' }, completedAt);
  const titleEdit = buildUpdateItem({ title: 'Renamed' }, '2027-01-11T09:00:00.000Z');

  const remainingItem = omitOverwrittenFields(completion, titleEdit);

  expect(remainingItem.payload.data).toEqual({ status: 'done', occurredAt: completedAt });
});
