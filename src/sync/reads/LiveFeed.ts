import type { ChangeFeed } from '../../../domain/changes';
import type { Api } from '../../services/api';
import { getChanges } from '../../services/changes';
import { backoff, type Clock } from '../environment';

const LONGEST_REST_MS = 5_000;
/** In a busy company, changes are left to gather for this long between polls. */
const GATHER_MS = 300;

interface Listener {
  /** The server answered. Without `changes`, anything may have changed. */
  heard(changes?: ChangeFeed['changes']): void;
  reachChanged(online: boolean): void;
}

/**
 * Follows `/changes`. It is also the one judge of whether the server can be reached: the platform's
 * network status can stick on either answer, so that only ever prompts a check.
 */
export class LiveFeed {
  online = true;
  private cursor: number | undefined;
  private interrupt: (() => void) | null = null;
  private probing = true;
  private stopped = false;

  constructor(
    private readonly api: Api,
    private readonly clock: Clock,
    private readonly listener: Listener,
  ) {}

  async run(): Promise<void> {
    let failures = 0;
    while (!this.stopped) {
      const request = new AbortController();
      this.interrupt = () => request.abort();
      const { probing } = this;
      try {
        await (probing ? this.probe(request.signal) : this.poll(request.signal));
        this.probing = false;
        if (!probing) failures = 0;
      } catch {
        this.probing = true;
        if (request.signal.aborted) continue;
        // A proxy may cut a long poll short, so only a failed probe counts as being offline.
        if (probing) this.setOnline(false);
        await this.rest(backoff(this.clock, failures++, LONGEST_REST_MS));
      }
    }
  }

  /** Checks afresh, right now. */
  wake(): void {
    this.interrupt?.();
  }

  /** Another request got no answer: checks, unless a check is already under way or due. */
  doubt(): void {
    if (!this.probing) this.wake();
  }

  stop(): void {
    this.stopped = true;
    this.wake();
  }

  private async probe(signal: AbortSignal): Promise<void> {
    const { cursor } = await getChanges(this.api, undefined, signal);
    // What was read before the first cursor may already be out of date.
    this.listener.heard(this.cursor === undefined ? undefined : []);
    this.cursor ??= cursor;
    this.setOnline(true);
  }

  private async poll(signal: AbortSignal): Promise<void> {
    const { cursor, changes, reset } = await getChanges(this.api, this.cursor, signal);
    this.cursor = cursor;
    this.listener.heard(reset ? undefined : changes);
    if (changes.length > 0) await this.rest(GATHER_MS);
  }

  private setOnline(online: boolean): void {
    if (this.online === online) return;
    this.online = online;
    this.listener.reachChanged(online);
  }

  private rest(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.clock.after(ms, resolve);
      this.interrupt = () => {
        cancel();
        resolve();
      };
    });
  }
}
