import { Membership, ROLES, type Role } from '../../src/database/models/membership.js';
import { Team } from '../../src/database/models/team.js';
import type { Presence } from '../../src/database/models/user.js';
import type { FileStorage } from '../../src/storage/file-storage.js';
import { insertDomain, insertUser } from '../factories.js';

export const EMPTY_DOMAIN_INVITE_CODE = 'WELCOME7';

export type PersonKey =
  | 'anna'
  | 'maya'
  | 'priya'
  | 'jon'
  | 'tomas'
  | 'ewa'
  | 'liam'
  | 'sofia'
  | 'kenji'
  | 'grace'
  | 'omar'
  | 'helen';

/** What each module's demo data refers to. */
export interface DemoCompany {
  fileStorage: FileStorage;
  norfieldId: string;
  brightwellId: string;
  userIds: Record<PersonKey, string>;
  teamIds: { field: string; office: string; dispatch: string };
}

async function seedUser(
  displayName: string,
  email: string,
  presence: Presence = 'available',
): Promise<string> {
  const user = await insertUser(displayName, email);
  await user.update({ presence });
  return user.id;
}

async function seedDomain(
  name: string,
  inviteCode: string,
  userIdsByRole: Record<Role, string[]>,
): Promise<string> {
  const { id: domainId } = await insertDomain(name, inviteCode);
  for (const role of ROLES) {
    await Membership.bulkCreate(userIdsByRole[role].map((userId) => ({ domainId, userId, role })));
  }
  return domainId;
}

async function seedTeam(
  domainId: string,
  name: string,
  managerId: string,
  memberIds: string[],
): Promise<string> {
  const team = await Team.create({ domainId, name, managerIds: [managerId], memberIds });
  return team.id;
}

export async function seedCompany(fileStorage: FileStorage): Promise<DemoCompany> {
  const userIds = {
    anna: await seedUser('Anna Berg', 'anna@norfield.example'),
    maya: await seedUser('Maya Okafor', 'maya@norfield.example'),
    priya: await seedUser('Priya Nair', 'priya@norfield.example'),
    jon: await seedUser('Jon Lindqvist', 'jon@norfield.example', 'busy'),
    tomas: await seedUser('Tomás Silva', 'tomas@norfield.example', 'away'),
    ewa: await seedUser('Ewa Wójcik', 'ewa@norfield.example', 'off'),
    liam: await seedUser("Liam O'Connor", 'liam@norfield.example'),
    sofia: await seedUser('Sofia Marchetti', 'sofia@norfield.example', 'busy'),
    kenji: await seedUser('Kenji Watanabe', 'kenji@norfield.example'),
    grace: await seedUser('Grace Adeyemi', 'grace@brightwell.example'),
    omar: await seedUser('Omar Haddad', 'omar@brightwell.example', 'busy'),
    helen: await seedUser('Helen Marsh', 'helen@fernhill.example'),
  };
  await seedUser('Noor Rahman', 'noor@newcomer.example');
  const { anna, maya, priya, jon, tomas, ewa, liam, sofia, kenji, grace, omar, helen } = userIds;

  const norfieldId = await seedDomain('Norfield Services', 'NORFIELD', {
    admin: [anna],
    manager: [maya, priya],
    member: [jon, tomas, ewa, liam, sofia, kenji],
  });
  const brightwellId = await seedDomain('Brightwell Logistics', 'BRIGHT42', {
    admin: [grace],
    manager: [omar],
    member: [maya, anna],
  });
  await seedDomain('Fernhill Studio', EMPTY_DOMAIN_INVITE_CODE, {
    admin: [helen],
    manager: [],
    member: [],
  });

  const teamIds = {
    field: await seedTeam(norfieldId, 'Field team', maya, [jon, priya, tomas, ewa]),
    office: await seedTeam(norfieldId, 'Office', priya, [liam, sofia, kenji]),
    dispatch: await seedTeam(brightwellId, 'Dispatch', omar, [maya, anna]),
  };
  return { fileStorage, norfieldId, brightwellId, userIds, teamIds };
}
