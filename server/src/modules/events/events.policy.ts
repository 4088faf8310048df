import { literal, Op, type WhereOptions } from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import type { EventRow } from '../../database/models/calendar-event.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isManagerOrAdmin } from '../domains/domains.policy.js';

/** The events that the caller can see: those they created or attend, and their teams' events. */
export function buildEventScope({
  domainId,
  userId,
  teamIds,
}: CallerMembership): WhereOptions<EventRow> {
  const attendedEventIds = literal(
    `(SELECT event_id FROM event_attendees WHERE user_id = ${escapeValue(userId)})`,
  );
  return {
    domainId,
    [Op.or]: [{ creatorId: userId }, { teamId: teamIds }, { id: { [Op.in]: attendedEventIds } }],
  };
}

/** Whether the caller can edit and delete `event`, which must be within `buildEventScope`. */
export function canManageEvent(membership: CallerMembership, event: EventRow): boolean {
  return event.creatorId === membership.userId || isManagerOrAdmin(membership);
}
