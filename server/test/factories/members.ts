import { insertDomain, insertUser } from '../../dev/factories.js';
import { Membership } from '../../src/database/models/membership.js';
import { Team } from '../../src/database/models/team.js';
import { startSession } from '../../src/modules/auth/auth.service.js';
import { createClient, services } from '../support/client.js';

/** A signed-in user. `rootClient` takes absolute paths. */
export async function createAccount({ displayName = 'Test User' } = {}) {
  const user = await insertUser(displayName);
  const { accessToken, refreshToken } = await startSession(user, services.config.jwtKey);
  return {
    user,
    userId: user.id,
    accessToken,
    refreshToken,
    rootClient: createClient({ accessToken }),
  };
}

/** A signed-in member of `domain`, or of a new one. `client` takes paths relative to the domain. */
export async function createMember({ domain, role = 'member', displayName } = {}) {
  const account = await createAccount({ displayName });
  const memberDomain = domain ?? (await insertDomain('Test Domain'));
  await Membership.create({ domainId: memberDomain.id, userId: account.userId, role });
  const client = createClient({
    accessToken: account.accessToken,
    pathPrefix: `/domains/${memberDomain.id}`,
  });
  return { ...account, domain: memberDomain, domainId: memberDomain.id, client };
}

export function createTeam({ domain, name = 'Test Team', managers = [], members = [] }) {
  return Team.create({
    domainId: domain.id,
    name,
    managerIds: managers.map((manager) => manager.userId),
    memberIds: members.map((member) => member.userId),
  });
}
