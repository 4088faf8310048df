export type TicketRoutes = {
  TicketDetail: { ticketId: string };
  /** Edits `ticketId`, or creates a ticket. */
  TicketForm: { ticketId?: string };
};
