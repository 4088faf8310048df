export type CalendarRoutes = {
  EventDetail: { eventId: string };
};
