import { LONG_POLL_MS } from '../../domain/changes';
import type { Database } from '../stores';

interface Waiter {
  companyId: string;
  wake(): void;
}

/** Holds long polls until their company changes. */
export class ChangeWatch {
  private readonly waiters = new Set<Waiter>();
  private closed = false;

  constructor(private readonly database: Database) {
    database.onChange((companyId) => this.wake(companyId));
  }

  /** Resolves once the company's counter is not `since`, the caller is gone or time is up. */
  async untilPast(companyId: string, since: number, gone: AbortSignal): Promise<void> {
    const waiter: Waiter = { companyId, wake: () => undefined };
    const woken = new Promise<void>((resolve) => (waiter.wake = resolve));
    // Listening starts before the read, or a commit between the two would be slept through.
    this.waiters.add(waiter);
    const timer = setTimeout(waiter.wake, LONG_POLL_MS);
    gone.addEventListener('abort', waiter.wake);
    try {
      const counter = await this.database.stores.changes.counter(companyId);
      if (counter === since && !this.closed) await woken;
    } finally {
      clearTimeout(timer);
      this.waiters.delete(waiter);
    }
  }

  close(): void {
    this.closed = true;
    this.wake(null);
  }

  private wake(companyId: string | null): void {
    for (const waiter of this.waiters) {
      if (companyId === null || waiter.companyId === companyId) waiter.wake();
    }
  }
}
