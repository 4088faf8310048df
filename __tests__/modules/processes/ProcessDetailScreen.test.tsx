import { screen } from '@testing-library/react-native';
import { buildProcess } from '../../factories/processes';
import { respondWithError } from '../../support/fake-api';
import { openProcesses } from '../../support/open-processes';
import { advanceTime, fillField, pressButton, setOnline } from '../../support/render-app';

const PROCESS_ROUTE = 'GET /domains/*/processes/process-1';
const APPROVE_ROUTE = 'POST /domains/*/processes/process-1/approve';

async function openProcess(permissions) {
  const process = buildProcess({ permissions });
  const app = await openProcesses('All', { processes: [process] });
  app.api.setRoutes({ [PROCESS_ROUTE]: process });
  await pressButton(/Purchase request/);
  return app;
}

it('offers no decision to someone who is not the current approver', async () => {
  await openProcess({ canDecide: false });

  expect(screen.getByText(/^Waiting for a manager/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Approve|Reject)$/ })).toBeNull();
});

it('asks for a reason before it sends a rejection', async () => {
  const { api } = await openProcess({ canDecide: true });

  await pressButton('Reject');
  await pressButton('Reject request');

  expect(screen.getByText('Say why you are rejecting this.')).toBeOnTheScreen();
  expect(api.getRequests('POST /domains/*/processes/*/reject')).toEqual([]);
});

it('shows the next step after an approval made offline', async () => {
  await openProcess({ canDecide: true });
  await setOnline(false);

  await pressButton('Approve');
  await pressButton('Approve step');

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

it('names the step that was current when the prompt opened', async () => {
  const { api } = await openProcess({ canDecide: true });
  await pressButton('Approve');
  await fillField('Comment (optional)', 'Go ahead');
  api.setRoutes({
    [PROCESS_ROUTE]: buildProcess({ currentStep: 2, permissions: { canDecide: true } }),
  });
  await advanceTime(31_000);
  await screen.findByText('Step 2 of 2', { includeHiddenElements: true });

  await pressButton('Approve step');

  expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([
    { body: { expectedStep: 1, comment: 'Go ahead' } },
  ]);
});

it('says why a late approval was refused', async () => {
  const { api } = await openProcess({ canDecide: true });
  api.setRoutes({ [APPROVE_ROUTE]: respondWithError(409, 'stale_decision') });

  await pressButton('Approve');
  await pressButton('Approve step');

  expect(screen.getByText(/decided in the meantime/)).toBeOnTheScreen();
});

it.each([
  [true, 'Cancelled'],
  [false, 'Step 1 of 2'],
])(
  'after a cancellation whose confirmation is %s, shows "%s"',
  async (isConfirmed, expectedText) => {
    const { services } = await openProcess({ canCancel: true });
    services.showConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('More actions');
    await pressButton('Cancel request');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
