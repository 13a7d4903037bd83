import type { Account } from '../../domain/accounts/user';

export interface Session {
  id: string;
  userId: string;
  tokenHash: string;
  device: string;
  createdAt: string;
  lastUsedAt: string;
}

export interface HeldSession extends Pick<Session, 'id' | 'lastUsedAt'> {
  account: Account;
}

export interface SessionStore {
  findByToken(tokenHash: string): Promise<HeldSession | undefined>;
  listOf(userId: string): Promise<Session[]>;
  add(session: Session): Promise<void>;
  touch(id: string, lastUsedAt: string): Promise<void>;
  remove(id: string): Promise<void>;
  removeAllOf(userId: string, exceptId?: string): Promise<void>;
  removeUnusedSince(instant: string): Promise<void>;
  /** Differs after every `renewStamp`. A process's remembered sessions hold while it stays the same. */
  stamp(): Promise<string | undefined>;
  renewStamp(): Promise<void>;
}
