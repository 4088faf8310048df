import { Outbox } from '../../src/offline/outbox';
import { ScopedStorage } from '../../src/offline/scoped-storage';

export function buildWrite({ recordId = 'record-1', effect = 'update', ...fields } = {}) {
  return {
    op: `task.${effect}`,
    payload: { method: 'post', url: `/${recordId}/${effect}` },
    title: 'Title',
    domainId: 'norfield',
    resourceType: 'task',
    effect,
    baseRecord: { id: recordId },
    patch: {},
    localFiles: [],
    ...fields,
  };
}

export function buildOutboxItem({ recordId = 'record-1', ...fields } = {}) {
  return {
    ...buildWrite({ recordId }),
    id: 'item-1',
    recordId,
    state: 'pending',
    dependencyIds: [],
    ...fields,
  };
}

/** Opens the outbox in the test's storage, as a launch of the app does. */
export async function openOutbox() {
  const outbox = new Outbox(new ScopedStorage('test/'));
  await outbox.restoreItems();
  return outbox;
}
