import type { ApprovalRoutes } from '../modules/approvals/routes';
import type { CalendarRoutes } from '../modules/calendar/routes';
import type { ClaimRoutes } from '../modules/claims/routes';
import type { DocumentRoutes } from '../modules/documents/routes';
import type { DomainRoutes } from '../modules/domains/routes';
import type { ExportRoutes } from '../modules/exports/routes';
import type { FileRoutes } from '../modules/files/routes';
import type { FleetRoutes } from '../modules/fleet/routes';
import type { NotificationRoutes } from '../modules/notifications/routes';
import type { PeopleRoutes } from '../modules/people/routes';
import type { ProcessRoutes } from '../modules/processes/routes';
import type { SearchRoutes } from '../modules/search/routes';
import type { SettingsRoutes } from '../modules/settings/routes';
import type { TaskRoutes } from '../modules/tasks/routes';
import type { TeamRoutes } from '../modules/team/routes';
import type { TicketRoutes } from '../modules/tickets/routes';

export type StackRoutes = { Home: undefined; UnsentChanges: undefined } & ApprovalRoutes &
  CalendarRoutes &
  ClaimRoutes &
  DocumentRoutes &
  DomainRoutes &
  ExportRoutes &
  FileRoutes &
  FleetRoutes &
  NotificationRoutes &
  PeopleRoutes &
  ProcessRoutes &
  SearchRoutes &
  SettingsRoutes &
  TaskRoutes &
  TeamRoutes &
  TicketRoutes;
