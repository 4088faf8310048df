import type { EventPrefill } from './event-form';

export type CalendarRoutes = {
  EventDetail: { eventId: string };
  /** Edits `eventId`, or creates an event that starts with the values in `prefill`. */
  EventForm: { eventId?: string; prefill?: EventPrefill };
};
