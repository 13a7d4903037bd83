import type { User } from '../../domain/accounts/user';
import type { RecordKind } from '../../domain/changes';
import type { Parts } from '../parts';
import type { Stores, Transaction } from '../stores';

/** What a use case that only reads is given. */
export interface View {
  stores: Stores;
  user: User;
}

/** One transaction on one company's records. */
export interface CompanyWork {
  stores: Transaction;
  companyId: string;
  now: string;
  /** Waits for other writers of this record, so that what is read next stays true. */
  hold(recordId: string): Promise<void>;
  /** Names a record in the change feed. */
  changed(kind: RecordKind, id: string): void;
}

/** What a use case that writes for a person is given. */
export interface Work extends CompanyWork {
  user: User;
}

export function transact<Result>(
  { database, clock }: Pick<Parts, 'database' | 'clock'>,
  companyId: string,
  act: (work: CompanyWork) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (stores) => {
    const changes = new Map<string, { kind: RecordKind; id: string }>();
    const result = await act({
      stores,
      companyId,
      now: clock().toISOString(),
      hold: (recordId) => stores.lock(`${companyId} ${recordId}`),
      changed: (kind, id) => changes.set(`${kind} ${id}`, { kind, id }),
    });
    // Last, because it locks the company's counter until the commit.
    if (changes.size > 0) await stores.changes.publish(companyId, [...changes.values()]);
    return result;
  });
}

export const transactAs = <Result>(
  parts: Pick<Parts, 'database' | 'clock'>,
  user: User,
  act: (work: Work) => Promise<Result>,
): Promise<Result> => transact(parts, user.companyId, (work) => act({ ...work, user }));
