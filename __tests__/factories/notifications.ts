export function buildNotification(fields) {
  return {
    id: 'notification-1',
    domainId: 'norfield',
    actorId: 'jon',
    type: 'task_assigned',
    recordType: 'task',
    recordId: 'task-1',
    title: 'Inspect boiler',
    readAt: null,
    createdAt: '2027-01-14T08:00:00.000Z',
    ...fields,
  };
}

export function buildNotificationSettings(fields) {
  return {
    id: 'maya',
    tasks: true,
    calendar: true,
    tickets: true,
    documents: true,
    processes: true,
    fleet: true,
    claims: true,
    ...fields,
  };
}
