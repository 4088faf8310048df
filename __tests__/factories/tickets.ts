export function buildTicket(fields) {
  return {
    id: 'ticket-1',
    domainId: 'norfield',
    number: 148,
    customerName: 'Pine Bakery',
    customerContact: null,
    subject: 'Oven hood',
    channel: 'phone',
    status: 'open',
    assigneeId: null,
    creatorId: 'jon',
    statusChangedAt: '2027-01-14T05:40:00.000Z',
    resolvedAt: null,
    createdAt: '2027-01-14T05:40:00.000Z',
    updatedAt: '2027-01-14T05:40:00.000Z',
    ...fields,
  };
}

export function buildTicketComment(fields) {
  return {
    id: 'comment-1',
    parentType: 'ticket',
    parentId: 'ticket-1',
    authorId: 'maya',
    body: 'We can come on Monday',
    internal: false,
    isFromCustomer: false,
    activity: null,
    createdAt: '2027-01-14T06:00:00.000Z',
    ...fields,
  };
}
