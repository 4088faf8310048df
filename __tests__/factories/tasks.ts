export function buildTask(fields) {
  return {
    id: 'task-1',
    domainId: 'norfield',
    title: 'Inspect boiler',
    description: null,
    assigneeId: 'maya',
    ticketId: null,
    creatorId: 'maya',
    dueAt: null,
    priority: 'normal',
    status: 'todo',
    checklist: [],
    attachments: [],
    commentCount: 0,
    completedAt: null,
    closedAt: null,
    createdAt: '2027-01-10T08:00:00.000Z',
    updatedAt: '2027-01-10T08:00:00.000Z',
    permissions: { canEdit: true, canDelete: true, canTake: false },
    ...fields,
  };
}
