export type TicketRoutes = {
  TicketDetail: { ticketId: string };
};
