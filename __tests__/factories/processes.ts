export function buildField(fields) {
  return { key: 'item', label: 'Item', type: 'text', required: true, options: [], ...fields };
}

export function buildTemplate(fields) {
  return {
    id: 'template-1',
    domainId: 'norfield',
    name: 'Purchase request',
    description: null,
    icon: 'purchase',
    fields: [buildField()],
    steps: [
      { order: 1, name: 'Team lead', approverRole: 'manager', approverId: null },
      { order: 2, name: 'Finance', approverRole: 'admin', approverId: null },
    ],
    isArchived: false,
    createdAt: '2027-01-04T08:00:00.000Z',
    updatedAt: '2027-01-04T08:00:00.000Z',
    permissions: { canEdit: false },
    ...fields,
  };
}

export function buildProcess({ permissions, ...fields } = {}) {
  const { id: templateId, description, isArchived, ...copiedFields } = buildTemplate();
  return {
    ...copiedFields,
    id: 'process-1',
    templateId,
    data: { item: 'Ladder' },
    history: [],
    currentStep: 1,
    status: 'running',
    startedBy: 'jon',
    commentCount: 0,
    waitingSince: copiedFields.createdAt,
    permissions: { canDecide: false, canCancel: false, canReassign: false, ...permissions },
    ...fields,
  };
}
