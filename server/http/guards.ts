import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { hasCompany } from '../../domain/accounts/user';
import { can, type Permission } from '../../domain/permissions';
import { resumeSession } from '../auth/sessions';
import { notAllowed } from '../errors';
import { acknowledgeRepeat } from '../writes/acknowledgeRepeat';
import { personSentFor } from '../users/sentFor';
import { viewOf, type Env } from './router';

async function admitSignedIn(c: Context<Env>): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const { id, account } = await resumeSession(c.get('parts'), token);
  c.set('sessionId', id);
  c.set('account', account);
}

export async function admitStaff(c: Context<Env>): Promise<void> {
  await admitSignedIn(c);
  const account = c.get('account');
  if (!hasCompany(account)) throw notAllowed();
  c.set('user', account);
  const leaverId = c.req.header('Sent-For');
  if (leaverId) {
    c.set('user', await personSentFor(viewOf(c), leaverId, c.req.path));
    c.set('sender', account);
  }
}

const guard = (admit: (c: Context<Env>) => Promise<void>, permission?: Permission) => ({
  security: [{ session: [] }],
  middleware: createMiddleware<Env>(async (c, next) => {
    await admit(c);
    if (!permission || can(c.get('user'), permission)) return next();
    const acknowledgement = await acknowledgeRepeat(c);
    if (!acknowledgement) throw notAllowed();
    return acknowledgement;
  }),
});

/** Anyone with a session, even before they have a company. */
export const forSignedIn = guard(admitSignedIn);

/** Members of a company: all of them, or those with a permission. */
export const forStaff = (permission?: Permission) => guard(admitStaff, permission);
