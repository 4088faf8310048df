import '../../../src/i18n';
import {
  findClaimBlockedByTrip,
  queueClaimWithoutTrip,
} from '../../../src/api/claims/blocked-claims';
import {
  buildClaimCreate,
  buildClaimSubmit,
  buildClaimUpdate,
  getClaimFields,
} from '../../../src/api/claims/claim-writes';
import { queueWrite } from '../../../src/api/writes';
import { Outbox } from '../../../src/offline/outbox';
import { ScopedStorage } from '../../../src/offline/scoped-storage';
import { buildClaim } from '../../factories/claims';

const LINKED_CLAIM = buildClaim({ bookingId: 'booking-1' });

async function createScopeWithRejectedBooking() {
  const account = {
    outbox: new Outbox(new ScopedStorage('test/')),
    files: { getLocalFiles: () => [] },
  };
  const scope = { account, domainId: 'norfield', userId: 'maya' };
  const item = await queueWrite(scope, {
    op: 'booking.create',
    effect: 'create',
    record: { id: 'booking-1' },
  });
  await account.outbox.updateItem(item.id, { state: 'rejected' });
  return scope;
}

function getPendingItems({ account }) {
  return account.outbox.getItems().filter((item) => item.state === 'pending');
}

it('merges a blocked create, edit and submission into one create without the trip', async () => {
  const scope = await createScopeWithRejectedBooking();
  await queueWrite(
    scope,
    buildClaimCreate(scope, { ...getClaimFields(LINKED_CLAIM), id: 'claim-1', isSubmitted: false }),
  );
  await queueWrite(scope, buildClaimUpdate(LINKED_CLAIM, { amount: '12' }));
  await queueWrite(scope, buildClaimSubmit(LINKED_CLAIM));

  await queueClaimWithoutTrip(scope.account, findClaimBlockedByTrip(scope.account, 'claim-1'));

  expect(getPendingItems(scope)).toMatchObject([
    { op: 'claim.create', payload: { data: { amount: '12', bookingId: null, isSubmitted: true } } },
  ]);
});

it('sends the blocked edit and submission of a stored draft without the trip', async () => {
  const scope = await createScopeWithRejectedBooking();
  await queueWrite(scope, buildClaimSubmit(buildClaim(), { amount: '12', bookingId: 'booking-1' }));

  await queueClaimWithoutTrip(scope.account, findClaimBlockedByTrip(scope.account, 'claim-1'));

  expect(getPendingItems(scope)).toMatchObject([
    { op: 'claim.update', payload: { data: { amount: '12', bookingId: null } } },
    { op: 'claim.submit' },
  ]);
});

it('finds no claim when its own rejected edit blocks it', async () => {
  const scope = await createScopeWithRejectedBooking();
  const edit = await queueWrite(scope, buildClaimUpdate(LINKED_CLAIM, { amount: '12' }));
  await queueWrite(scope, buildClaimSubmit(LINKED_CLAIM));

  await scope.account.outbox.updateItem(edit.id, { state: 'rejected' });

  expect(findClaimBlockedByTrip(scope.account, 'claim-1')).toBeUndefined();
});
