export const csvExport = {
  title: 'Export',
  open: 'Export as CSV',
  types: { claims: 'Claims', trips: 'Trip log' },
  hints: {
    claims: 'Every submitted claim with an expense date in this period, with its status.',
    trips: 'Every trip that ended in this period, with its driver and distance.',
  },
  content: 'What to export',
  period: 'Period',
  lastMonth: 'Last month',
  thisMonth: 'This month',
  from: 'From',
  to: 'To',
  rangeInvalid: 'The last day cannot be before the first.',
  submit: 'Share CSV file',
};
