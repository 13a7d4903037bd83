import type { HeldSession, SessionStore } from './store';

/** How long a look at the stamp is trusted, counted from before the query left. */
export const LEASE_MS = 100;

/** Bounds the memory's size, and lets an edit made by hand in the database take effect. */
const FORGET_ALL_MS = 60_000;

/**
 * Sessions that this process has seen. Instead of a query for each request, one look at the stamp
 * vouches for all of them for the length of a lease.
 */
export class SessionMemory {
  private known = new Map<string, HeldSession>();
  private knownSince = 0;
  private stamp: string | undefined;
  private confirmedAt = -Infinity;
  private doubtedAt = -Infinity;
  private latestLook = { startedAt: -Infinity, done: Promise.resolve() };

  constructor(private readonly store: SessionStore) {}

  async find(tokenHash: string): Promise<HeldSession | undefined> {
    const now = performance.now();
    const freshEnough = Math.max(now - LEASE_MS, this.doubtedAt);
    // Renewed at half time, so that on a busy server no request waits for it.
    if (this.latestLook.startedAt <= Math.max(now - LEASE_MS / 2, freshEnough)) {
      this.latestLook = { startedAt: now, done: this.look(now) };
    }
    if (this.confirmedAt <= freshEnough) await this.latestLook.done;
    if (this.confirmedAt <= freshEnough) return this.store.findByToken(tokenHash);

    // Taken before the query: what is read across a change must not get into the next map.
    const { known } = this;
    const session = known.get(tokenHash) ?? (await this.store.findByToken(tokenHash));
    if (session) known.set(tokenHash, session);
    return session;
  }

  /** Ends the lease early. */
  doubt(): void {
    this.doubtedAt = performance.now();
  }

  /** A look that fails renews nothing, which sends every request to the database. */
  private async look(startedAt: number): Promise<void> {
    const [read] = await Promise.allSettled([this.store.stamp()]);
    if (read.status === 'rejected') return;
    if (read.value !== this.stamp || startedAt - this.knownSince > FORGET_ALL_MS) {
      this.known = new Map();
      this.knownSince = startedAt;
      this.stamp = read.value;
    }
    this.confirmedAt = Math.max(this.confirmedAt, startedAt);
  }
}
