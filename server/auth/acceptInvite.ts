import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Joining } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { invalidState } from '../errors';
import type { Parts } from '../parts';
import { redeemCode } from './challenges';
import { openSession } from './sessions';

export const acceptInvite = (parts: Parts, joining: Joining): Promise<SignedIn> =>
  redeemCode(parts, 'invite', joining, async (stores, { companyId, role }) => {
    const { email, name, password } = joining;
    // People often sign up by themselves before they find their invitation.
    const earlier = (await stores.users.findLogin(email))?.account;
    if (earlier?.companyId) throw invalidState('This address already belongs to a company.');

    const user = { id: earlier?.id ?? randomUUID(), companyId, email, name, role, active: true };
    const row = { ...user, passwordHash: await hash(password) };
    await (earlier ? stores.users.update(user.id, row) : stores.users.add(row));
    await stores.sessions.removeAllOf(user.id);
    const signedIn = await openSession(stores, user, parts.clock());
    await stores.changes.publish(companyId, [{ kind: 'user', id: user.id }]);
    return signedIn;
  });
