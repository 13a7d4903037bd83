import { accountSchema, teammateSchema } from '../../../domain/accounts/user';
import type { ChallengeStore } from '../../../server/auth/store';
import type { SessionStore } from '../../../server/sessions/store';
import type { UserStore } from '../../../server/users/store';
import type { Tables } from './tables';

export const userStore = ({ users }: Tables): UserStore => ({
  async findLogin(email) {
    const [user] = users.where((row) => row.email === email);
    if (!user?.passwordHash) return undefined;
    return { account: accountSchema.parse(user), passwordHash: user.passwordHash };
  },
  list: async (companyId) =>
    users
      .where((row) => row.companyId === companyId)
      .map((row) => teammateSchema.parse({ ...row, signsIn: row.email !== null }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  add: async (user) => users.put(user.id, user),
  update: async (id, changes) => users.patch(id, changes),
});

export const sessionStore = ({ sessions, users }: Tables): SessionStore => ({
  async findByToken(tokenHash) {
    const [session] = sessions.where((row) => row.tokenHash === tokenHash);
    return session && { ...session, account: accountSchema.parse(users.at(session.userId)) };
  },
  listOf: async (userId) => sessions.where((row) => row.userId === userId),
  add: async (session) => sessions.put(session.id, session),
  touch: async (id, lastUsedAt) => sessions.patch(id, { lastUsedAt }),
  remove: async (id) => sessions.remove((row) => row.id === id),
  removeAllOf: async (userId, exceptId) =>
    sessions.remove((row) => row.userId === userId && row.id !== exceptId),
  removeUnusedSince: async (instant) => sessions.remove((row) => row.lastUsedAt < instant),
  // No other process remembers these sessions.
  stamp: async () => undefined,
  renewStamp: async () => undefined,
});

export const challengeStore = ({ challenges }: Tables): ChallengeStore => ({
  find: async (id) => challenges.get(id),
  listFor: async (email) => challenges.where((row) => row.email === email),
  invitationsOf: async (companyId) =>
    challenges
      .where(({ grant }) => grant.purpose === 'invite' && grant.companyId === companyId)
      .sort((a, b) => a.email.localeCompare(b.email)),
  add: async (challenge) => challenges.put(challenge.id, challenge),
  update: async (id, changes) => challenges.patch(id, changes),
  remove: async (ids) => challenges.remove((row) => ids.includes(row.id)),
  expiredBy: async (instant, limit) =>
    challenges.where(({ expiresAt }) => expiresAt !== null && expiresAt < instant).slice(0, limit),
});
