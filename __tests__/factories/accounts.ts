export const SERVER_URL = 'https://api.worklane.test';

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildUser(fields) {
  return {
    id: 'maya',
    email: 'maya@worklane.test',
    displayName: 'Maya Okafor',
    photoKey: null,
    presence: 'available',
    ...fields,
  };
}

export function buildAuthentication(user = buildUser()) {
  const claims = { sub: user.id, iat: 0, exp: 900, jti: crypto.randomUUID() };
  return {
    user,
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: `refresh-${user.id}`,
  };
}

export function buildDomain({ role = 'member', ...fields } = {}) {
  const isManager = role !== 'member';
  return {
    id: 'norfield',
    name: 'Norfield Services',
    defaultCurrency: 'EUR',
    createdAt: '2026-01-01T00:00:00.000Z',
    role,
    unreadCount: 0,
    permissions: {
      canAdminister: role === 'admin',
      canAssignTasks: isManager,
      canReviewClaims: isManager,
      canViewTeamStats: isManager,
    },
    ...fields,
  };
}

export function buildMember(fields) {
  const { id, ...profile } = buildUser();
  return {
    ...profile,
    userId: id,
    domainId: 'norfield',
    role: 'member',
    active: true,
    isRemoved: false,
    joinedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}
