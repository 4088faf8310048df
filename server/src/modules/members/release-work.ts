import { removeFromUpcomingEvents } from '../events/event-attendees.service.js';
import { cancelUserReservations } from '../fleet/bookings.service.js';
import { unassignOpenTasks } from '../tasks/tasks.service.js';
import { unassignOpenTickets } from '../tickets/tickets.service.js';

/** Frees the open work of someone whose membership has ended. History keeps their name. */
export async function releaseOpenWork(domainId: string, userId: string): Promise<void> {
  await removeFromUpcomingEvents(domainId, userId);
  await cancelUserReservations(domainId, userId);
  await unassignOpenTasks(domainId, userId);
  await unassignOpenTickets(domainId, userId);
}
