import type { DomainScope } from './scope';
import { prefetchClaims } from './claims/claim-queries';
import { prefetchDocuments } from './documents/document-queries';
import { prefetchFolders } from './documents/folder-queries';
import { prefetchCalendarBookings, prefetchEvents } from './events/event-queries';
import { prefetchFleet } from './fleet/fleet-prefetch';
import { prefetchNotifications } from './notifications/notification-queries';
import { prefetchProcesses } from './processes/process-queries';
import { prefetchProcessTemplates } from './processes/template-queries';
import { prefetchTasks } from './tasks/task-queries';
import { prefetchTickets } from './tickets/ticket-queries';

/** Caches what the user is likely to need offline in a domain. */
export async function prefetchWorkingSet(scope: DomainScope): Promise<void> {
  await Promise.all([
    prefetchTasks(scope),
    prefetchDocuments(scope),
    prefetchTickets(scope),
    prefetchEvents(scope),
    prefetchCalendarBookings(scope),
    prefetchProcesses(scope),
    prefetchProcessTemplates(scope),
    prefetchFleet(scope),
    prefetchClaims(scope),
    prefetchNotifications(scope),
    prefetchFolders(scope),
  ]);
}
