import { openMore } from '../../support/open-more';
import { pressButton, pressControl } from '../../support/render-app';

it("shares last month's claims as a CSV file", async () => {
  const { services } = await openMore({ role: 'admin' });
  await pressButton(/^Reimbursements/);
  await pressButton('Export as CSV');

  await pressControl('radio', 'Last month');
  await pressButton('Share CSV file');

  expect(services.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^file:/),
    'claims-2026-12-01-2026-12-31.csv',
  );
});
