import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildColleagueClaim, buildSubmittedClaim } from '../../factories/claims';
import { respondWithError } from '../../support/fake-api';
import { openClaims } from '../../support/open-claims';
import { advanceTime, pressButton, pressControl } from '../../support/render-app';

const APPROVED_CLAIMS = [
  buildColleagueClaim({ id: 'taxi', description: 'Taxi', status: 'approved', amount: '23.00' }),
  buildColleagueClaim({ id: 'toner', description: 'Toner', status: 'approved', amount: '46.15' }),
  buildColleagueClaim({
    id: 'hotel',
    description: 'Hotel',
    status: 'approved',
    amount: '129.00',
    currency: 'GBP',
  }),
];

it('offers a first claim when there is none', async () => {
  await openClaims([]);

  expect(screen.getByText('No claims yet')).toBeOnTheScreen();
});

it('offers to try again when the list fails to load', async () => {
  await openClaims([], {
    routes: { 'GET /domains/*/claims': respondWithError(500, 'internal_error') },
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows a member no review queue', async () => {
  await openClaims([], { role: 'member' });

  expect(screen.queryByText('To review')).not.toBeOnTheScreen();
});

it("totals the user's own claims per currency", async () => {
  await openClaims([
    buildSubmittedClaim({ id: 'a', amount: '0.10' }),
    buildSubmittedClaim({ id: 'b', amount: '0.2' }),
    buildSubmittedClaim({ id: 'c', amount: '5', currency: 'GBP' }),
    buildColleagueClaim(),
  ]);

  expect(screen.getByText('€0.30 £5.00')).toBeOnTheScreen();
});

it('requires a reason for a rejection', async () => {
  await openClaims([buildColleagueClaim()]);
  await pressControl('radio', /^To review/);
  await pressButton('Reject');

  await pressButton('Reject claim');

  expect(screen.getByText('Say why you are rejecting this.')).toBeOnTheScreen();
});

it('approves the submission that the reviewer saw, although a newer one has arrived', async () => {
  const { api } = await openClaims([
    buildColleagueClaim({ submittedAt: '2027-01-08T13:00:00.000Z' }),
  ]);
  await pressControl('radio', /^To review/);
  await pressButton('Approve');
  api.setRoutes({
    'GET /domains/*/claims': buildPage([
      buildColleagueClaim({ submittedAt: '2027-01-09T08:00:00.000Z' }),
    ]),
  });
  await advanceTime(31_000);

  await pressButton('Approve claim');

  expect(api.getRequests('POST /domains/*/claims/*/approve')[0].body.submittedAt).toBe(
    '2027-01-08T13:00:00.000Z',
  );
});

it('does not move an open prompt to the claim that takes over its row', async () => {
  const { api } = await openClaims([buildColleagueClaim({ id: 'taxi' })]);
  await pressControl('radio', /^To review/);
  await pressButton('Approve');
  api.setRoutes({
    'GET /domains/*/claims': buildPage([buildColleagueClaim({ id: 'hotel', amount: '129.00' })]),
  });

  await advanceTime(31_000);

  expect(screen.getByText('€129.00')).toBeOnTheScreen();
  expect(screen.queryByText('Approve €129.00 for Jon?')).not.toBeOnTheScreen();
});

it('shows the total of the selected claims per currency', async () => {
  await openClaims(APPROVED_CLAIMS, { role: 'admin' });
  await pressControl('radio', /^To pay/);

  await pressButton('Select all');

  expect(screen.getByText('€69.15 + £129.00')).toBeOnTheScreen();
});

it('marks only the selected claims as paid', async () => {
  const route = 'POST /domains/*/claims/*/mark-paid';
  const { api } = await openClaims(APPROVED_CLAIMS, {
    role: 'admin',
    routes: { [route]: buildColleagueClaim({ status: 'paid' }) },
  });
  await pressControl('radio', /^To pay/);
  await pressControl('checkbox', 'Select Hotel');
  await pressControl('checkbox', 'Select Taxi');

  await pressButton('Mark as paid');

  expect(api.getRequests(route).map((request) => request.route)).toEqual([
    'POST /domains/norfield/claims/hotel/mark-paid',
    'POST /domains/norfield/claims/taxi/mark-paid',
  ]);
});
