import type { Account } from '../../domain/accounts/user';
import type { Role } from '../../domain/permissions';

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  lastUsedAt: string;
}

export interface SessionStore {
  findByToken(
    tokenHash: string,
  ): Promise<{ id: string; lastUsedAt: string; account: Account } | undefined>;
  add(session: Session): Promise<void>;
  touch(id: string, lastUsedAt: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeAllOf(userId: string): Promise<void>;
  removeUnusedSince(instant: string): Promise<void>;
}

/** What the right code earns. */
export type Grant =
  | { purpose: 'signup'; name: string; passwordHash: string }
  | { purpose: 'invite'; companyId: string; role: Role }
  | { purpose: 'reset'; userId: string };

/** A request to prove an e-mail address. It gets its code, and its expiry, as the mail leaves. */
export interface Challenge {
  id: string;
  email: string;
  grant: Grant;
  codeHash: string | null;
  expiresAt: string | null;
  wrongTries: number;
}

export interface ChallengeStore {
  find(id: string): Promise<Challenge | undefined>;
  listFor(email: string): Promise<Challenge[]>;
  add(challenge: Challenge): Promise<void>;
  update(id: string, changes: Partial<Challenge>): Promise<void>;
  removeAllFor(email: string): Promise<void>;
  removeExpiredBy(instant: string): Promise<void>;
}
