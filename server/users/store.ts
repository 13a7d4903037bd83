import type { Account, Teammate } from '../../domain/accounts/user';

/** A helper, who never signs in, has neither address nor password. */
export interface UserRow extends Omit<Account, 'email'> {
  email: string | null;
  passwordHash: string | null;
}

export interface UserStore {
  findLogin(email: string): Promise<{ account: Account; passwordHash: string } | undefined>;
  /** The whole staff, by name. */
  list(companyId: string): Promise<Teammate[]>;
  add(user: UserRow): Promise<void>;
  update(id: string, changes: Partial<UserRow>): Promise<void>;
}
