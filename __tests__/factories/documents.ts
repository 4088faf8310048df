export function buildFolder(fields) {
  return {
    id: 'plans',
    domainId: 'norfield',
    parentId: null,
    name: 'Plans',
    teamId: null,
    ownerId: 'maya',
    documentCount: 0,
    createdAt: '2027-01-01T09:00:00.000Z',
    permissions: { canEdit: true, canDelete: true },
    ...fields,
  };
}

export function buildDocument(fields) {
  return {
    id: 'document-1',
    domainId: 'norfield',
    folderId: null,
    name: 'plan.pdf',
    ownerId: 'maya',
    currentVersion: 1,
    storageKey: 'key-1',
    mime: 'application/pdf',
    sizeBytes: 2048,
    sharedTeamIds: [],
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    permissions: { canEdit: true, canDelete: true, canAddVersion: true },
    ...fields,
  };
}
