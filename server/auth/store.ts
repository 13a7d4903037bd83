import type { Role } from '../../domain/permissions';

/** What the right code earns. */
export type Grant =
  | { purpose: 'signup'; name: string; passwordHash: string }
  | { purpose: 'invite'; companyId: string; role: Role }
  | { purpose: 'reset' };

export type Purpose = Grant['purpose'];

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
  /** By address. */
  invitationsOf(companyId: string): Promise<Challenge[]>;
  add(challenge: Challenge): Promise<void>;
  update(id: string, changes: Partial<Challenge>): Promise<void>;
  remove(ids: string[]): Promise<void>;
  expiredBy(instant: string, limit: number): Promise<Challenge[]>;
}
