export const approvals = {
  title: 'Approvals',
  waiting: '{{total}} waiting for your approval',
  claimCount_one: '1 claim',
  claimCount_other: '{{total}} claims',
  processCount_one: '1 process',
  processCount_other: '{{total}} processes',
  order: 'Oldest first',
  emptyTitle: 'Nothing to decide',
  emptyMessage: 'Claims and requests that need your decision appear here.',
};
