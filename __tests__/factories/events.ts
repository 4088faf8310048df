/** 13:00–14:00 in Berlin on the tests' current day, with an open invitation for `maya`. */
export function buildEvent(fields) {
  return {
    id: 'event-1',
    domainId: 'norfield',
    teamId: null,
    title: 'Supplier review',
    startAt: '2027-01-14T12:00:00.000Z',
    endAt: '2027-01-14T13:00:00.000Z',
    allDay: false,
    startDate: null,
    endDate: null,
    location: null,
    reminderMin: null,
    ticketId: null,
    creatorId: 'jon',
    attendees: [
      { userId: 'jon', response: 'accepted' },
      { userId: 'maya', response: 'pending' },
    ],
    createdAt: '2027-01-10T08:00:00.000Z',
    updatedAt: '2027-01-10T08:00:00.000Z',
    permissions: { canEdit: true, canDelete: true },
    ...fields,
  };
}
