import { getDeviceLocale } from '../device/locale';
import type { ValueResult } from './query-state';
import { useValue } from './records';
import { buildRequest, type Schemas } from './request';
import { useDomainScope } from './scope';

export type TeamStats = Schemas['TeamStats'];
export type Summary = Schemas['Summary'];

/** Without `teamId`: everyone for an admin, and all of their teams for a manager. */
export function useTeamStats(teamId: string | undefined): ValueResult<TeamStats> {
  const { domainId } = useDomainScope();
  const { timeZone, weekStartsOn } = getDeviceLocale();
  return useValue(
    'teamStats',
    buildRequest('get', '/domains/{domainId}/team-stats', {
      path: { domainId },
      query: { teamId, timeZone, weekStartsOn },
    }),
  );
}

export function useSummary(): ValueResult<Summary> {
  const { domainId } = useDomainScope();
  return useValue(
    'summary',
    buildRequest('get', '/domains/{domainId}/summary', { path: { domainId } }),
  );
}
