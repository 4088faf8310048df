import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildColleagueClaim } from '../../factories/claims';
import { buildProcess } from '../../factories/processes';
import { withholdResponse } from '../../support/fake-api';
import { openMore } from '../../support/open-more';
import { pressButton, renderApp, setOnline } from '../../support/render-app';

it("counts claims and process steps in the tab's badge", async () => {
  await renderApp({
    routes: {
      'GET /domains/*/claims': buildPage([buildColleagueClaim()]),
      'GET /domains/*/processes': buildPage([buildProcess({ permissions: { canDecide: true } })]),
    },
  });

  expect(screen.getByLabelText('More, 2 waiting for your approval')).toBeOnTheScreen();
});

it('removes a claim that is approved offline', async () => {
  await openMore({
    routes: {
      'GET /domains/*/claims': buildPage([buildColleagueClaim()]),
      'GET /domains/*/processes': buildPage([]),
    },
  });
  await setOnline(false);
  await pressButton(/^1 waiting for your approval/);

  await pressButton('Approve');
  await pressButton('Approve claim');

  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
});

it('holds back a process until the claims that may be older have loaded', async () => {
  const firstPage = buildPage(
    [buildColleagueClaim({ submittedAt: '2027-01-02T09:00:00.000Z' })],
    'page-2',
  );
  const process = buildProcess({
    waitingSince: '2027-01-10T09:00:00.000Z',
    permissions: { canDecide: true },
  });
  await openMore({
    routes: {
      'GET /domains/*/claims': ({ query }) => (query.cursor ? withholdResponse() : firstPage),
      'GET /domains/*/processes': buildPage([process]),
    },
  });

  await pressButton(/^\d\+ waiting for your approval/);

  expect(screen.getAllByRole('button', { name: 'Approve' })).toHaveLength(1);
});
