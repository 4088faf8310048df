import { overlayPendingItems } from '../../src/offline/pending-overlay';
import { buildOutboxItem } from '../factories/outbox';

const RECORD = { id: 'record-1', title: 'Server', priority: 'high' };

it('sets only the patched fields', () => {
  const item = buildOutboxItem({
    baseRecord: { ...RECORD, priority: 'low' },
    patch: { title: 'Local' },
  });

  expect(overlayPendingItems([RECORD], [item])).toEqual([
    { id: 'record-1', title: 'Local', priority: 'high', syncState: 'pending' },
  ]);
});

it("replaces only the element with the patch's key", () => {
  const jon = { userId: 'jon', response: 'declined' };
  const element = { userId: 'maya', response: 'accepted' };
  const event = { ...RECORD, attendees: [jon, { userId: 'maya', response: 'pending' }] };
  const item = buildOutboxItem({
    elementPatch: { field: 'attendees', keyField: 'userId', element },
  });

  expect(overlayPendingItems([event], [item])[0].attendees).toEqual([jon, element]);
});

it('lists a create once when the server already has it', () => {
  expect(overlayPendingItems([RECORD], [buildOutboxItem({ effect: 'create' })])).toHaveLength(1);
});

it('hides a record with a pending delete', () => {
  expect(overlayPendingItems([RECORD], [buildOutboxItem({ effect: 'delete' })])).toEqual([]);
});

it('keeps a rejected create visible and marked', () => {
  expect(
    overlayPendingItems([], [buildOutboxItem({ effect: 'create', state: 'rejected' })]),
  ).toEqual([{ id: 'record-1', syncState: 'rejected' }]);
});

it.each(['update', 'delete'])("shows the server's values after a rejected %s", (effect) => {
  const item = buildOutboxItem({ effect, state: 'rejected', patch: { title: 'Local' } });

  expect(overlayPendingItems([RECORD], [item])).toEqual([{ ...RECORD, syncState: 'rejected' }]);
});

it.each(['create', 'update', 'delete'])(
  'gives the same result when a %s is applied twice',
  (effect) => {
    const items = [buildOutboxItem({ effect, patch: { title: 'Local' } })];
    const firstResult = overlayPendingItems([RECORD], items);

    expect(overlayPendingItems(firstResult, items)).toEqual(firstResult);
  },
);

it('keeps the identity of other records', () => {
  expect(overlayPendingItems([RECORD], [buildOutboxItem({ recordId: 'record-2' })])[0]).toBe(
    RECORD,
  );
});
