import { hash, randomBytes } from 'node:crypto';
import { can } from '../../domain/permissions';
import { notAllowed, Refusal } from '../errors';
import type { Parts } from '../parts';
import type { View } from '../writes/work';

// A browser saves straight to disk only what it fetches by a plain link, which carries no header.
// The link holds a ticket, since the session's token would live on in the browser's history.

const TICKET_LIFE_MS = 60_000;

export async function issueTicket({ stores, user }: View, now: Date): Promise<{ ticket: string }> {
  const ticket = randomBytes(32).toString('base64url');
  await stores.exportTickets.put({
    userId: user.id,
    companyId: user.companyId,
    ticketHash: hash('sha256', ticket),
    expiresAt: new Date(now.getTime() + TICKET_LIFE_MS).toISOString(),
  });
  return { ticket };
}

export async function redeemTicket(
  { database: { stores }, clock }: Parts,
  ticket: string,
): Promise<View> {
  const issued = await stores.exportTickets.take(hash('sha256', ticket));
  if (!issued || issued.expiresAt < clock().toISOString()) {
    throw new Refusal(
      'unauthorized',
      'This link is used up. Start the download again in Settings.',
    );
  }
  const { companyId, userId } = issued;
  const user = (await stores.users.list(companyId)).find(({ id }) => id === userId);
  if (!user?.active || !user.email || !can(user, 'manageCompany')) throw notAllowed();
  return { stores, user: { ...user, email: user.email } };
}
