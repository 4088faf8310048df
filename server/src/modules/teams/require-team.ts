import { Transaction } from 'sequelize';
import { Team } from '../../database/models/team.js';
import { ApiError } from '../../http/errors.js';

/** Returns a team that a request body names, or throws 422. The lock prevents its deletion. */
export async function requireTeam(domainId: string, teamId: string): Promise<Team> {
  const team = await Team.findOne({
    where: { domainId, id: teamId },
    lock: Transaction.LOCK.KEY_SHARE,
  });
  if (!team) {
    throw new ApiError(422, 'team_unknown', `Team ${teamId} is not in domain ${domainId}`);
  }
  return team;
}
