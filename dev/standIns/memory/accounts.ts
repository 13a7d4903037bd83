import { accountSchema, teammateSchema } from '../../../domain/accounts/user';
import type { ChallengeStore, SessionStore } from '../../../server/auth/store';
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
  add: async (session) => sessions.put(session.id, session),
  touch: async (id, lastUsedAt) => sessions.patch(id, { lastUsedAt }),
  remove: async (id) => sessions.remove((row) => row.id === id),
  removeAllOf: async (userId) => sessions.remove((row) => row.userId === userId),
  removeUnusedSince: async (instant) => sessions.remove((row) => row.lastUsedAt < instant),
});

export const challengeStore = ({ challenges }: Tables): ChallengeStore => ({
  find: async (id) => challenges.get(id),
  listFor: async (email) => challenges.where((row) => row.email === email),
  add: async (challenge) => challenges.put(challenge.id, challenge),
  update: async (id, changes) => challenges.patch(id, changes),
  removeAllFor: async (email) => challenges.remove((row) => row.email === email),
  removeExpiredBy: async (instant) =>
    challenges.remove(({ expiresAt }) => expiresAt !== null && expiresAt < instant),
});
