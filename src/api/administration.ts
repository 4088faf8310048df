import {
  buildDirectoryKey,
  sortDirectory,
  type Directory,
  type Member,
  type Team,
} from './directory';
import type { Role } from './domains';
import { DOMAINS_KEY } from './query-keys';
import { buildRequest, type ApiRequest, type Schemas } from './request';
import type { DomainScope } from './scope';

const MEMBER_PATH = '/domains/{domainId}/members/{userId}';
const TEAM_PATH = '/domains/{domainId}/teams/{teamId}';

/** Sends a write without the outbox, and applies its response to the cached directory. */
async function sendDirectoryWrite<Body>(
  { account: { client, queryClient }, domainId }: DomainScope,
  request: ApiRequest<Body>,
  applyResponse: (directory: Directory, response: Body) => Directory,
): Promise<Body> {
  try {
    const response = await client.sendRequest(request);
    queryClient.setQueryData<Directory>(
      buildDirectoryKey(domainId),
      (directory) => directory && sortDirectory(applyResponse(directory, response)),
    );
    return response;
  } finally {
    // A success can change assignees and the user's own permissions; a refusal implies stale data.
    void queryClient.invalidateQueries({ queryKey: DOMAINS_KEY });
    void queryClient.invalidateQueries({ queryKey: [domainId] });
  }
}

function upsertMember({ members, teams }: Directory, member: Member): Directory {
  return { members: [...members.filter(({ userId }) => userId !== member.userId), member], teams };
}

function upsertTeam({ members, teams }: Directory, team: Team): Directory {
  return { members, teams: [...teams.filter(({ id }) => id !== team.id), team] };
}

export function updateMemberRole(
  scope: DomainScope,
  { domainId, userId }: Member,
  role: Role,
): Promise<Member> {
  const request = buildRequest('patch', MEMBER_PATH, {
    path: { domainId, userId },
    body: { role },
  });
  return sendDirectoryWrite(scope, request, upsertMember);
}

export function removeMember(scope: DomainScope, member: Member): Promise<void> {
  const { domainId, userId } = member;
  const request = buildRequest('delete', MEMBER_PATH, { path: { domainId, userId } });
  return sendDirectoryWrite(scope, request, (directory) =>
    upsertMember(directory, { ...member, active: false, isRemoved: true }),
  );
}

export function restoreMember(scope: DomainScope, { domainId, userId }: Member): Promise<Member> {
  const request = buildRequest('post', `${MEMBER_PATH}/restore`, { path: { domainId, userId } });
  return sendDirectoryWrite(scope, request, upsertMember);
}

export function createTeam(scope: DomainScope, body: Schemas['CreateTeamInput']): Promise<Team> {
  const path = { domainId: scope.domainId };
  const request = buildRequest('post', '/domains/{domainId}/teams', { path, body });
  return sendDirectoryWrite(scope, request, upsertTeam);
}

export function updateTeam(
  scope: DomainScope,
  teamId: string,
  body: Schemas['UpdateTeamInput'],
): Promise<Team> {
  const path = { domainId: scope.domainId, teamId };
  return sendDirectoryWrite(scope, buildRequest('patch', TEAM_PATH, { path, body }), upsertTeam);
}

export function deleteTeam(scope: DomainScope, teamId: string): Promise<void> {
  const request = buildRequest('delete', TEAM_PATH, { path: { domainId: scope.domainId, teamId } });
  return sendDirectoryWrite(scope, request, ({ members, teams }) => ({
    members,
    teams: teams.filter(({ id }) => id !== teamId),
  }));
}
