import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../factories/claims';
import { respondWithError } from '../../support/fake-api';
import { openClaims } from '../../support/open-claims';
import { fillField, pressButton, pressControl } from '../../support/render-app';

const CREATE_ROUTE = 'POST /domains/*/claims';

async function fillNewClaim(routes) {
  const app = await openClaims([], { routes });
  await pressButton('New claim');
  await fillField('Amount', '42.80');
  await pressControl('radio', 'Meals');
  await fillField('Description', 'Lunch on site');
  return app;
}

it('submits a new claim with its uploaded receipt in one request', async () => {
  const { api } = await fillNewClaim();
  await pressButton('Add a receipt');
  await pressButton('Take a photo');

  await pressButton('Submit for approval');

  expect(api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    amount: '42.8',
    receiptKeys: ['uploaded-key'],
    isSubmitted: true,
  });
});

it('saves a draft without a receipt after a blocked submission', async () => {
  const { api } = await fillNewClaim();
  await pressButton('Submit for approval');

  await pressButton('Save draft');

  expect(api.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { isSubmitted: false } }]);
});

it("shows the server's refusal in the form", async () => {
  await fillNewClaim({ [CREATE_ROUTE]: respondWithError(422, 'trip_unknown') });

  await pressButton('Save draft');

  expect(screen.getByText('The linked trip is not one of your trips.')).toBeOnTheScreen();
});

it('sends only the changed fields with the submission of a draft', async () => {
  const { api } = await openClaims([buildClaim()]);
  await pressButton(/Lunch on site/);
  await pressButton('Edit');
  await fillField('Description', 'Dinner');

  await pressButton('Submit for approval');

  expect(api.getRequests('POST /domains/*/claims/*/submit')[0].body).toEqual({
    description: 'Dinner',
  });
});
