export interface ExportTicket {
  userId: string;
  companyId: string;
  ticketHash: string;
  expiresAt: string;
}

export interface ExportTicketStore {
  /** In place of the user's last one. */
  put(ticket: ExportTicket): Promise<void>;
  /** Finds it and removes it, as one step. */
  take(ticketHash: string): Promise<ExportTicket | undefined>;
}
