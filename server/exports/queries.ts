import { eq } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { exportTickets } from '../db/schema/exports';
import type { ExportTicketStore } from './store';

export const exportTicketQueries = (db: Db): ExportTicketStore => ({
  async put(ticket) {
    await db
      .insert(exportTickets)
      .values(ticket)
      .onConflictDoUpdate({ target: exportTickets.userId, set: ticket });
  },
  take: (ticketHash) =>
    first(db.delete(exportTickets).where(eq(exportTickets.ticketHash, ticketHash)).returning()),
});
