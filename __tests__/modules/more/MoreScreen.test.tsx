import { screen } from '@testing-library/react-native';
import { openMore } from '../../support/open-more';

it.each(['2 running', '5 of 8 available', '€184.20 owed to you', '3 overdue tasks'])(
  'shows the summary "%s"',
  async (expectedText) => {
    const claimTotals = {
      awaitingApproval: [],
      awaitingPayment: [{ amount: '184.20', currency: 'EUR' }],
    };
    const summary = {
      runningProcessCount: 2,
      vehicleCount: 8,
      availableVehicleCount: 5,
      overdueTeamTaskCount: 3,
      claimTotals,
    };

    await openMore({ routes: { 'GET /domains/*/summary': summary } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
