import { LONG_POLL_MS, type ChangeFeed } from '../../../domain/changes';
import type { Api } from '../../services/api';
import { getChanges } from '../../services/changes';
import { backoff, type Environment } from '../environment';

const LONGEST_REST_MS = 5_000;
/** In a busy company, changes are left to gather for this long between polls. */
export const GATHER_MS = 300;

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
  /** Ends the request or the rest that is under way. */
  private turn = new AbortController();
  private readonly askers: ((online: boolean) => void)[] = [];
  private probing = true;
  private stopped = false;

  constructor(
    private readonly api: Api,
    private readonly env: Environment,
    private readonly listener: Listener,
  ) {}

  async run(): Promise<void> {
    let failures = 0;
    while (!this.stopped) {
      const request = (this.turn = new AbortController());
      const { probing } = this;
      try {
        await (probing ? this.probe(request.signal) : this.poll(request.signal));
        this.probing = request.signal.aborted;
        if (!probing) failures = 0;
      } catch {
        this.probing = true;
        if (request.signal.aborted) continue;
        // A proxy may cut a long poll short, so only a failed probe counts as being offline.
        if (probing) this.setOnline(false);
        await this.rest(backoff(this.env.clock, failures++, LONGEST_REST_MS));
      }
    }
  }

  /** Checks afresh, right now. */
  wake(): void {
    this.turn.abort();
  }

  /** Whether the next check finds the server. */
  nextVerdict(): Promise<boolean> {
    return new Promise((resolve) => this.askers.push(resolve));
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
    // A browser's tabs share six connections, so one that is out of sight holds none open.
    if (this.env.device.siblings.isHidden()) {
      await this.rest(LONG_POLL_MS);
      return this.probe(signal);
    }
    const { cursor, changes, reset } = await getChanges(this.api, this.cursor, signal);
    this.cursor = cursor;
    this.listener.heard(reset ? undefined : changes);
    if (changes.length > 0) await this.rest(GATHER_MS);
  }

  private setOnline(online: boolean): void {
    for (const tell of this.askers.splice(0)) tell(online);
    if (this.online === online) return;
    this.online = online;
    this.listener.reachChanged(online);
  }

  private rest(ms: number): Promise<void> {
    const { signal } = this.turn;
    return new Promise((resolve) => {
      if (signal.aborted) return resolve();
      const cancel = this.env.clock.after(ms, resolve);
      signal.addEventListener('abort', () => {
        cancel();
        resolve();
      });
    });
  }
}
