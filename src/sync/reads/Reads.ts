import type { ChangeFeed } from '../../../domain/changes';
import type { Api } from '../../services/api';
import { Unreachable } from '../../services/errors';
import type { Clock } from '../environment';
import { failureOf, isFinal, type Failure } from '../failure';
import type { Outbox } from '../outbox/Outbox';
import type { Uploads } from '../outbox/Uploads';
import { paced } from './paced';
import type { ReadCache } from './ReadCache';

export type Change = ChangeFeed['changes'][number];

export interface Sources {
  api: Api;
  cache: ReadCache;
  clock: Clock;
  outbox: Outbox;
  uploads: Uploads;
}

/** A way to fill one part of the cache. */
export interface Read {
  key: string;
  staleAfter(change: Change): boolean;
  /** If true it follows every change. Other reads slow down while changes keep coming. */
  isEager?(sources: Sources): boolean;
  fetch(sources: Sources): Promise<void>;
  fetchMore?(sources: Sources): Promise<void>;
}

type Step = 'fetch' | 'fetchMore';

interface Watched {
  read: Read;
  watchers: number;
  hasRun: boolean;
  todo: Set<Step>;
  doing: Step | null;
  done: Promise<void>;
  failure: Failure | null;
  runPaced(): void;
}

/** Keeps fresh whatever someone is watching. Each read has at most one request under way. */
export class Reads {
  private readonly watched = new Map<string, Watched>();

  constructor(
    private readonly sources: Sources,
    private readonly changed: () => void,
  ) {}

  /** With `isDeferred`, the first fetch waits for a refresh or for another watcher. */
  watch(read: Read, { isDeferred = false } = {}): () => void {
    const watched: Watched = this.watched.get(read.key) ?? {
      read,
      watchers: 0,
      hasRun: false,
      todo: new Set(),
      doing: null,
      done: Promise.resolve(),
      failure: null,
      runPaced: paced(this.sources.clock, () => void this.run(read.key)),
    };
    this.watched.set(read.key, watched);
    watched.watchers += 1;
    if (!isDeferred && (!watched.hasRun || watched.failure)) void this.run(read.key);
    return () => {
      if (--watched.watchers === 0) this.watched.delete(read.key);
    };
  }

  failureOf(key: string): Failure | null {
    return this.watched.get(key)?.failure ?? null;
  }

  isFetchingMore(key: string): boolean {
    const watched = this.watched.get(key);
    return watched?.doing === 'fetchMore' || Boolean(watched?.todo.has('fetchMore'));
  }

  /** Resolves once the cache has the answer or the read has failed. */
  async run(key: string, step: Step = 'fetch'): Promise<void> {
    const watched = this.watched.get(key);
    if (!watched) return;
    watched.hasRun = true;
    watched.todo.add(step);
    if (!watched.doing) watched.done = this.work(watched);
    this.changed();
    await watched.done;
  }

  async refresh(changes?: readonly Change[]): Promise<void> {
    await this.runWhere(({ read }) => !changes || changes.some(read.staleAfter));
  }

  /** Like `refresh`, for changes that others made. */
  follow(changes: readonly Change[]): void {
    for (const { read, runPaced } of this.watched.values()) {
      if (!changes.some(read.staleAfter)) continue;
      if (read.isEager?.(this.sources)) void this.run(read.key);
      else runPaced();
    }
  }

  async retryFailed(): Promise<void> {
    await this.runWhere(({ failure, doing }) => !doing && failure !== null && !isFinal(failure));
  }

  private runWhere(wanted: (watched: Watched) => boolean): Promise<unknown> {
    const chosen = [...this.watched.values()].filter(wanted);
    return Promise.all(chosen.map(({ read }) => this.run(read.key)));
  }

  private async work(watched: Watched): Promise<void> {
    // A set's iterator also visits what is added on the way.
    for (const step of watched.todo) {
      watched.todo.delete(step);
      watched.doing = step;
      try {
        if (!this.sources.api.token) throw new Unreachable();
        await watched.read[step]?.(this.sources);
        watched.failure = null;
      } catch (error) {
        watched.failure = failureOf(error);
      }
    }
    watched.doing = null;
    this.changed();
  }
}
