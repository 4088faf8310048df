import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildWrite, openOutbox } from '../factories/outbox';

async function openOutboxWithRejectedCreate() {
  const outbox = await openOutbox();
  const rejectedItem = await outbox.addWrite(buildWrite({ effect: 'create' }));
  await outbox.updateItem(rejectedItem.id, { state: 'rejected' });
  return { outbox, rejectedItem };
}

function buildEdit(patch) {
  return buildWrite({ patch, payload: { method: 'patch', url: '/record-1', data: patch } });
}

function failStorageCall(method, completedCallCount) {
  const storageMock = AsyncStorage[method];
  for (let index = 0; index < completedCallCount; index++) {
    storageMock.mockImplementationOnce(storageMock.getMockImplementation());
  }
  storageMock.mockRejectedValueOnce(new Error('The process was killed'));
}

it('restores items in order after the clock was set back', async () => {
  const outbox = await openOutbox();
  await outbox.addWrite(buildWrite({ title: 'First' }));
  jest.setSystemTime(0);
  await outbox.addWrite(buildWrite({ title: 'Second' }));

  expect((await openOutbox()).getItems()).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

it('does not queue a write that cannot be persisted', async () => {
  const outbox = await openOutbox();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(outbox.addWrite(buildWrite())).rejects.toMatchObject({
    failure: { code: 'storage_failed' },
  });
  expect(outbox.getItems()).toEqual([]);
});

it.each([
  ['an edit of the same record', {}, 'blocked'],
  [
    'a write that refers to the record',
    { recordId: 'comment-1', referencedIds: ['record-1'] },
    'blocked',
  ],
  ['an unrelated write', { recordId: 'record-2' }, 'pending'],
])('after a rejected create, sets the state of %s', async (_description, fields, expectedState) => {
  const { outbox } = await openOutboxWithRejectedCreate();

  await outbox.addWrite(buildWrite(fields));

  expect(outbox.getItems()[1].state).toBe(expectedState);
});

it.each([
  [false, 'pending'],
  [true, 'blocked'],
])(
  'after a rejected edit, a write with requiresEarlierWrites %s is %s',
  async (requiresEarlierWrites, expectedState) => {
    const outbox = await openOutbox();
    const firstItem = await outbox.addWrite(buildWrite());
    await outbox.addWrite(buildWrite({ requiresEarlierWrites }));

    await outbox.updateItem(firstItem.id, { state: 'rejected' });

    expect(outbox.getItems()[1].state).toBe(expectedState);
  },
);

it('discards dependent items with their dependency', async () => {
  const { outbox, rejectedItem } = await openOutboxWithRejectedCreate();
  await outbox.addWrite(buildWrite());

  await outbox.discardItems([rejectedItem.id]);

  expect((await openOutbox()).getItems()).toEqual([]);
});

it('unblocks dependents, in order, when a rejected create is replaced', async () => {
  const { outbox } = await openOutboxWithRejectedCreate();
  await outbox.addWrite(buildWrite({ title: 'Edit' }));

  await outbox.addWrite(buildWrite({ effect: 'create', title: 'Corrected' }));

  expect(outbox.getItems()).toMatchObject([
    { title: 'Corrected', state: 'pending' },
    { title: 'Edit', state: 'pending' },
  ]);
});

it('drops the edits that a replacing create supersedes', async () => {
  const { outbox } = await openOutboxWithRejectedCreate();
  await outbox.addWrite(buildWrite());

  await outbox.addWrite(buildWrite({ effect: 'create', supersededOps: ['task.update'] }));

  expect(outbox.getItems()).toMatchObject([{ op: 'task.create' }]);
});

it('replaces a rejected create with the delete of its record', async () => {
  const { outbox } = await openOutboxWithRejectedCreate();

  await outbox.addWrite(buildWrite({ effect: 'delete' }));

  expect(outbox.getItems()).toMatchObject([{ effect: 'delete', state: 'pending' }]);
});

it.each([
  ['before', 'setItem', 1, ['Title', 'Edit']],
  ['after', 'removeItem', 0, ['Corrected']],
])(
  'loses and repeats no edit after a restart just %s a replacing create is stored',
  async (_description, method, completedCallCount, expectedTitles) => {
    const { outbox } = await openOutboxWithRejectedCreate();
    await outbox.addWrite(buildWrite({ title: 'Edit' }));
    failStorageCall(method, completedCallCount);

    await Promise.allSettled([
      outbox.addWrite(
        buildWrite({ effect: 'create', title: 'Corrected', supersededOps: ['task.update'] }),
      ),
    ]);

    expect((await openOutbox()).getItems().map((item) => item.title)).toEqual(expectedTitles);
  },
);

it.each([
  [{ priority: 'urgent' }, []],
  [{ priority: 'urgent', title: 'New' }, [{ title: 'New' }]],
])(
  'removes a priority that was set later from the rejected edit %j',
  async (patch, expectedBodies) => {
    const outbox = await openOutbox();
    const rejectedItem = await outbox.addWrite(buildEdit(patch));
    await outbox.updateItem(rejectedItem.id, { state: 'rejected' });

    await outbox.completeItem(await outbox.addWrite(buildEdit({ priority: 'low' })));

    expect(outbox.getItems().map((item) => item.payload.data)).toEqual(expectedBodies);
  },
);
