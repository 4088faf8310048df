import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { Op } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { Task } from '../../database/models/task.js';
import { Team } from '../../database/models/team.js';
import { OPEN_TICKET_CONDITION } from '../../database/models/ticket.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, requireRecord } from '../../http/errors.js';
import { getDomainPermissions, isAdmin } from '../domains/domains.policy.js';
import { buildOverdueCondition } from '../tasks/task-status.js';
import { canViewTeam } from './team-stats.policy.js';
import type { TeamStats, TeamStatsQuery } from './team-stats.schemas.js';

const WEEK_OFFSETS = [3, 2, 1, 0];

// Each subquery reads only an index. Each completed task yields its week's index in $weekStarts.
const MEMBER_COUNTS_QUERY = `
  SELECT users.id AS "userId", display_name AS "displayName", presence, open_tasks.*, completed_tasks.*,
         (SELECT count(*)::int FROM tickets
          WHERE domain_id = $domainId AND assignee_id = users.id AND status = ANY($openTicketStatuses)
         ) AS "openTicketCount"
  FROM memberships
  JOIN users ON users.id = memberships.user_id,
  LATERAL (SELECT count(*)::int AS "openTaskCount",
                  count(*) FILTER (WHERE due_sort_at < $now)::int AS "overdueTaskCount"
           FROM tasks
           WHERE domain_id = $domainId AND assignee_id = users.id AND closed_at IS NULL) AS open_tasks,
  LATERAL (SELECT COALESCE(array_agg(width_bucket(closed_at, $weekStarts::timestamptz[]) - 1), '{}')
                    AS "completionWeekIndexes"
           FROM tasks
           WHERE domain_id = $domainId AND assignee_id = users.id AND status = 'done'
             AND closed_at >= ($weekStarts::timestamptz[])[1]) AS completed_tasks
  WHERE memberships.domain_id = $domainId AND active AND ($userIds::uuid[] IS NULL OR users.id = ANY($userIds))
  ORDER BY display_name COLLATE "und-x-icu", users.id`;

type MemberCounts = Omit<TeamStats['members'][number], 'completedThisWeekCount'> & {
  completionWeekIndexes: number[];
};

interface DashboardScope {
  viewableTeamIds: string[];
  /** Null selects every member. */
  userIds: string[] | null;
}

async function findDashboardScope(
  membership: CallerMembership,
  teamId?: string,
): Promise<DashboardScope> {
  assertAllowed(getDomainPermissions(membership).canViewTeamStats, 'view team statistics');
  const teams = await Team.findAll({ where: { domainId: membership.domainId }, raw: true });
  const viewableTeams = teams.filter((team) => canViewTeam(membership, team));
  const selectedTeams = teamId
    ? [
        requireRecord(
          teams.find(({ id }) => id === teamId),
          `Team ${teamId}`,
        ),
      ]
    : viewableTeams;
  assertAllowed(
    selectedTeams.every((team) => viewableTeams.includes(team)),
    `view the statistics of team ${teamId}`,
  );

  const isEveryone = !teamId && isAdmin(membership);
  return {
    viewableTeamIds: viewableTeams.map(({ id }) => id),
    userIds: isEveryone
      ? null
      : selectedTeams.flatMap(({ managerIds, memberIds }) => [...managerIds, ...memberIds]),
  };
}

function countCompletions(member: MemberCounts, weekIndex: number): number {
  return member.completionWeekIndexes.filter((index) => index === weekIndex).length;
}

export async function getTeamStats(
  membership: CallerMembership,
  { teamId, timeZone, weekStartsOn }: TeamStatsQuery,
): Promise<TeamStats> {
  const { viewableTeamIds, userIds } = await findDashboardScope(membership, teamId);
  const now = new Date();
  const weekStarts = WEEK_OFFSETS.map((offset) =>
    startOfWeek(subWeeks(new TZDate(now, timeZone), offset), { weekStartsOn }),
  );
  const rows = await selectRows<MemberCounts>(MEMBER_COUNTS_QUERY, {
    domainId: membership.domainId,
    userIds,
    now,
    weekStarts: weekStarts.map((weekStart) => weekStart.toISOString()),
    openTicketStatuses: OPEN_TICKET_CONDITION.status,
  });

  const members = rows.map((row) => ({
    ...row,
    completedThisWeekCount: countCompletions(row, weekStarts.length - 1),
  }));
  const sumCounts = (getCount: (member: (typeof members)[number]) => number): number =>
    members.reduce((sum, member) => sum + getCount(member), 0);
  return {
    viewableTeamIds,
    members,
    weeks: weekStarts.map((weekStart, weekIndex) => ({
      startDate: format(weekStart, 'yyyy-MM-dd'),
      completedCount: sumCounts((member) => countCompletions(member, weekIndex)),
    })),
    totals: {
      openTaskCount: sumCounts((member) => member.openTaskCount),
      overdueTaskCount: sumCounts((member) => member.overdueTaskCount),
      completedThisWeekCount: sumCounts((member) => member.completedThisWeekCount),
      openTicketCount: sumCounts((member) => member.openTicketCount),
    },
  };
}

/** The dashboard's `totals.overdueTaskCount`, without computing its other figures. */
export async function countOverdueTeamTasks(membership: CallerMembership): Promise<number> {
  const { userIds } = await findDashboardScope(membership);
  return Task.count({
    where: {
      ...buildOverdueCondition(),
      domainId: membership.domainId,
      assigneeId: userIds ?? { [Op.ne]: null },
    },
  });
}
