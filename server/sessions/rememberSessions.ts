import { setTimeout as pause } from 'node:timers/promises';
import type { Database, Stores, Transaction } from '../stores';
import { LEASE_MS, SessionMemory } from './SessionMemory';

type AccessChange = (stores: Stores) => Promise<void>;

/** Routes every write that changes what a token is good for through `apply`. */
const divert = <All extends Stores>(
  all: All,
  apply: (change: AccessChange) => Promise<void>,
): All => ({
  ...all,
  users: { ...all.users, update: (...args) => apply(({ users }) => users.update(...args)) },
  sessions: {
    ...all.sessions,
    remove: (id) => apply(({ sessions }) => sessions.remove(id)),
    removeAllOf: (...args) => apply(({ sessions }) => sessions.removeAllOf(...args)),
  },
});

async function outlastLeases(): Promise<void> {
  const end = performance.now() + LEASE_MS;
  // A timer can fire a little early.
  while (performance.now() < end) await pause(end - performance.now());
}

/**
 * Answers session look-ups from memory, and still ends access at once in every process: a change
 * renews the stamp as it commits, and does not return until every older lease has run out.
 */
export function rememberSessions(database: Database): Database {
  const memory = new SessionMemory(database.stores.sessions);

  async function transaction<Result>(work: (stores: Transaction) => Promise<Result>) {
    let changedAccess = false;
    const result = await database.transaction(async (stores) => {
      const outcome = await work(
        divert(stores, (change) => {
          changedAccess = true;
          return change(stores);
        }),
      );
      // Last, so that nothing else is waited for while the stamp's row is locked.
      if (changedAccess) await stores.sessions.renewStamp();
      return outcome;
    });
    if (changedAccess) await outlastLeases();
    return result;
  }

  const stores = divert(database.stores, transaction);
  stores.sessions.findByToken = (tokenHash) => memory.find(tokenHash);
  stores.changes = {
    ...stores.changes,
    // A long poll can read a change of role before the lease ends, and must not answer by the old role.
    since: (...args) => database.stores.changes.since(...args).finally(() => memory.doubt()),
  };
  return { ...database, stores, transaction };
}
