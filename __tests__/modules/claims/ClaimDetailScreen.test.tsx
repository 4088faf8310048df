import { screen } from '@testing-library/react-native';
import { buildClaim, buildSubmittedClaim } from '../../factories/claims';
import { respondWithError } from '../../support/fake-api';
import { openClaims } from '../../support/open-claims';
import { fillField, pressButton, setOnline } from '../../support/render-app';

const REJECTED_CLAIM = buildSubmittedClaim({
  status: 'rejected',
  reviewerId: 'jon',
  reviewedAt: '2027-01-09T09:00:00.000Z',
  reviewNote: 'Claim your own meal only.',
});

async function openClaim(claim, routes) {
  const app = await openClaims([claim], { routes });
  await pressButton(/Lunch on site/);
  return app;
}

it('does not submit a draft without a receipt', async () => {
  await openClaim(buildClaim({ receipts: [], receiptKeys: [] }));

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('says why a claim without a reviewer waits', async () => {
  await openClaim(buildSubmittedClaim({ hasReviewer: false }));

  expect(screen.getByText(/^Nobody can approve this yet/)).toBeOnTheScreen();
});

it('adds an offline withdrawal to the history at once', async () => {
  await openClaim(buildSubmittedClaim());
  await setOnline(false);

  await pressButton('Withdraw');

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
});

it("shows the reviewer's reason for a rejection", async () => {
  await openClaim(REJECTED_CLAIM);

  expect(screen.getByText('Reason: Claim your own meal only.')).toBeOnTheScreen();
});

it('revises a rejected claim as a new draft with its receipts', async () => {
  const { api } = await openClaim(REJECTED_CLAIM);
  await pressButton('Revise');

  await pressButton('Save draft');

  expect(api.getRequests('POST /domains/*/claims')[0].body).toMatchObject({
    id: expect.not.stringMatching('claim-1'),
    receiptKeys: ['key-1'],
    isSubmitted: false,
  });
});

it('opens the revision once it is saved', async () => {
  await openClaim(REJECTED_CLAIM);
  await setOnline(false);
  await pressButton('Revise');

  await pressButton('Save draft');

  expect(screen.getByText('Only you can see this draft')).toBeOnTheScreen();
});

it('removes a deleted draft from the list', async () => {
  await openClaim(buildClaim());

  await pressButton('Delete draft');

  expect(screen.getByText('No claims yet')).toBeOnTheScreen();
});

it('holds back a submission whose edit is rejected', async () => {
  const { api } = await openClaim(buildClaim(), {
    'PATCH /domains/*/claims/*': respondWithError(422, 'validation_failed'),
  });
  await setOnline(false);
  await pressButton('Edit');
  await fillField('Amount', '12');
  await pressButton('Save draft');
  await pressButton('Submit');

  await setOnline(true);

  expect(api.getRequests('PATCH /domains/*/claims/*')).toHaveLength(1);
  expect(api.getRequests('POST /domains/*/claims/*/submit')).toEqual([]);
});
