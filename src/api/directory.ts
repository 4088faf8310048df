import { useQuery } from '@tanstack/react-query';
import { compareNames } from '../utils/compare';
import { LIMITS } from './limits';
import { fetchAllPages } from './lists';
import { DIRECTORY_RESOURCE } from './query-keys';
import { buildValueResult, type ValueResult } from './query-state';
import { buildRequest, type Schemas } from './request';
import type { DomainScope } from './scope';

const DIRECTORY_POLL_INTERVAL_MS = 120_000;

export type Member = Schemas['Member'];
export type Team = Schemas['Team'];
export type Presence = Member['presence'];

/** A domain's people, including former members, and its teams; both sorted by name. */
export interface Directory {
  members: Member[];
  teams: Team[];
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
  return {
    members: members.sort((left, right) => compareNames(left.displayName, right.displayName)),
    teams: teams.sort((left, right) => compareNames(left.name, right.name)),
  };
}

export function useDirectoryQuery(scope: DomainScope): ValueResult<Directory> {
  return buildValueResult(
    useQuery({
      queryKey: [scope.domainId, DIRECTORY_RESOURCE],
      queryFn: () => fetchDirectory(scope),
      refetchInterval: DIRECTORY_POLL_INTERVAL_MS,
    }),
  );
}
