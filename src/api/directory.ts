import { useIsFetching, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { compareNames } from '../utils/compare';
import { useRequiredContext } from '../utils/required-context';
import { LIMITS } from './limits';
import { fetchAllPages } from './lists';
import { CurrentUserContext, type User } from './profile';
import { DIRECTORY_RESOURCE } from './query-keys';
import { buildValueResult, type ValueResult } from './query-state';
import { buildRequest, type Schemas } from './request';
import { useDomainScope, useIsOnline, type DomainScope } from './scope';

const DIRECTORY_POLL_INTERVAL_MS = 120_000;

export type Member = Schemas['Member'];
export type Team = Schemas['Team'];
export type Presence = Member['presence'];

/** A domain's people, including former members, and its teams; both sorted by name. */
export interface Directory {
  members: Member[];
  teams: Team[];
}

export function buildDirectoryKey(domainId: string): QueryKey {
  return [domainId, DIRECTORY_RESOURCE];
}

export function sortDirectory({ members, teams }: Directory): Directory {
  return {
    members: [...members].sort((left, right) => compareNames(left.displayName, right.displayName)),
    teams: [...teams].sort((left, right) => compareNames(left.name, right.name)),
  };
}

async function fetchDirectory({ account, domainId }: DomainScope): Promise<Directory> {
  const path = { domainId };
  const limit = LIMITS.pageSize;
  const [members, teams] = await Promise.all([
    fetchAllPages(
      account.client,
      buildRequest('get', '/domains/{domainId}/members', {
        path,
        query: { limit, includeInactive: 'true' },
      }),
    ),
    fetchAllPages(
      account.client,
      buildRequest('get', '/domains/{domainId}/teams', { path, query: { limit } }),
    ),
  ]);
  return sortDirectory({ members, teams });
}

function overlayProfile({ members, teams }: Directory, user: User): Directory {
  const { id, displayName, photoKey, presence } = user;
  return {
    members: members.map((member) =>
      member.userId === id ? { ...member, displayName, photoKey, presence } : member,
    ),
    teams,
  };
}

/** Reads the directory. The user's own entry shows their current profile, including unsent changes. */
export function useDirectoryQuery(scope: DomainScope): ValueResult<Directory> {
  const user = useRequiredContext(CurrentUserContext, 'CurrentUserContext');
  const { data, error, refetch } = useQuery({
    queryKey: buildDirectoryKey(scope.domainId),
    queryFn: () => fetchDirectory(scope),
    refetchInterval: DIRECTORY_POLL_INTERVAL_MS,
  });
  const directory = useMemo(() => data && overlayProfile(data, user), [data, user]);
  return buildValueResult({ data: directory, error, refetch });
}

/** Reads one current or former member from the directory. */
export function useMember(userId: string): ValueResult<Member> {
  const scope = useDomainScope();
  const isOnline = useIsOnline();
  const isFetching = useIsFetching({ queryKey: buildDirectoryKey(scope.domainId) }) > 0;
  const { data: directory, ...queryState } = useDirectoryQuery(scope);
  const result = {
    ...queryState,
    data: directory?.members.find((member) => member.userId === userId),
  };
  if (result.data || !directory) {
    return result;
  }
  // The cached directory lacks anyone who joined after it was fetched.
  if (!isOnline) {
    return { ...result, status: 'offline' };
  }
  return { ...result, status: isFetching ? 'loading' : 'missing' };
}
