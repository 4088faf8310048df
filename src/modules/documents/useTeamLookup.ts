import { t } from 'i18next';
import { useMemo } from 'react';
import { useDomainScope } from '../../api/scope';
import { useDirectory } from '../../contexts/domain';

interface TeamLookup {
  ownTeamIds: string[];
  formatTeamNames: (teamIds: string[]) => string;
  /** "Everyone", or "Field team only". */
  describeAccess: (requiredTeamIds: string[]) => string;
}

export function useTeamLookup(): TeamLookup {
  const { userId } = useDomainScope();
  const { teams } = useDirectory();
  return useMemo(() => {
    const getNames = (teamIds: string[]): string[] =>
      teams.filter((team) => teamIds.includes(team.id)).map((team) => team.name);
    return {
      ownTeamIds: teams
        .filter((team) => [...team.managerIds, ...team.memberIds].includes(userId))
        .map((team) => team.id),
      formatTeamNames: (teamIds) => getNames(teamIds).join(', '),
      describeAccess: (teamIds) =>
        teamIds.length === 0
          ? t('folders.access.everyone')
          : t('folders.access.teamsOnly', {
              teamNames: getNames(teamIds).join(t('folders.access.teamSeparator')),
            }),
    };
  }, [teams, userId]);
}
