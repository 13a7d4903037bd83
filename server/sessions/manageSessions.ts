import type { DeviceSession } from '../../domain/accounts/session';
import type { Teammate } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import { audit } from '../audit/audit';
import { oldestLiveUse } from '../auth/sessions';
import { found, notAllowed } from '../errors';
import type { View, Work } from '../writes/work';

/** People manage their own sessions, and an admin anyone's. */
async function ownerOfSessions({ stores, user }: View, id: string): Promise<Teammate> {
  const team = await stores.users.list(user.companyId);
  const owner = found(
    team.find((person) => person.id === id),
    'user',
  );
  if (id !== user.id && !can(user, 'manageCompany')) throw notAllowed();
  return owner;
}

export async function listSessions(
  view: View,
  userId: string,
  currentId: string,
  now: Date,
): Promise<DeviceSession[]> {
  await ownerOfSessions(view, userId);
  return (await view.stores.sessions.listOf(userId))
    .filter(({ lastUsedAt }) => lastUsedAt >= oldestLiveUse(now))
    .map(({ id, device, createdAt, lastUsedAt }) => ({
      id,
      device,
      createdAt,
      lastUsedAt,
      current: id === currentId,
    }))
    .sort(
      (a, b) => Number(b.current) - Number(a.current) || b.lastUsedAt.localeCompare(a.lastUsedAt),
    );
}

export async function endSession(work: Work, userId: string, sessionId: string): Promise<void> {
  const { name } = await ownerOfSessions(work, userId);
  const sessions = await work.stores.sessions.listOf(userId);
  found(
    sessions.find(({ id }) => id === sessionId),
    'session',
  );

  await work.stores.sessions.remove(sessionId);
  if (userId !== work.user.id) await audit(work, { type: 'signedOut', name });
  // Wakes the device's long poll, so that it learns now and clears its screen.
  work.changed('user', userId);
}
