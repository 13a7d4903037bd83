import { randomUUID } from 'node:crypto';
import type { Joining } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { audit } from '../audit/audit';
import { invalidState } from '../errors';
import type { Caller } from '../http/caller';
import type { Parts } from '../parts';
import { redeemCode } from './challenges';
import { hashNewPassword } from './passwords';
import { openSession } from './sessions';

export async function acceptInvite(parts: Parts, joining: Joining & Caller): Promise<SignedIn> {
  const { email, name, password, userAgent } = joining;
  const passwordHash = await hashNewPassword(password);

  return redeemCode(parts, 'invite', joining, async (stores, { companyId, role }) => {
    // People often sign up by themselves before they find their invitation.
    const earlier = (await stores.users.findLogin(email))?.account;
    if (earlier?.companyId) throw invalidState('inAnotherCompany');

    const { id = randomUUID(), language = null } = earlier ?? {};
    const user = { id, companyId, email, name, role, active: true, language };
    const row = { ...user, passwordHash };
    await (earlier ? stores.users.update(id, row) : stores.users.add(row));
    if (earlier) await stores.sessions.removeAllOf(id);

    const now = parts.clock();
    const signedIn = await openSession(stores, user, now, userAgent);
    await audit({ stores, user, now: now.toISOString() }, { type: 'joined', role });
    await stores.changes.publish(companyId, [{ kind: 'user', id }]);
    return signedIn;
  });
}
