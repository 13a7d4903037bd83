import { setTimeout as pause } from 'node:timers/promises';
import type { User } from '../../domain/accounts/user';
import { LONG_POLL_MS } from '../../domain/changes';
import type { Stores } from '../stores';
import { feedFor, newsAfter, noNews, readNews, type News } from './readChanges';
import { rowReader } from './rowReader';

// Answers go out a few at a time, with a pause that grows with the crowd, so that one change
// heard by hundreds of devices leaves room for everyone's other requests.
const ANSWERED_AT_ONCE = 25;
const WAITERS_PER_MS_OF_PAUSE = 10;
const LONGEST_PAUSE_MS = 35;

export interface Poll {
  user: User;
  since: number;
  wantsRows: boolean;
}

interface Waiter extends Poll {
  answer(news: News): void;
  fail(error: unknown): void;
}

/** One company's long polls. However many there are, they share one read of what changed. */
export class WaitingRoom {
  /** The longest waiting first. */
  private readonly waiters = new Set<Waiter>();
  private readonly withRows: ReturnType<typeof rowReader>;
  private isDue = false;
  private isLooking = false;

  constructor(
    private readonly stores: Stores,
    private readonly companyId: string,
  ) {
    this.withRows = rowReader(stores, companyId);
  }

  /** Resolves once there is news that the caller may read, the caller is gone or time is up. */
  wait(poll: Poll, gone: AbortSignal): Promise<News> {
    return new Promise((resolve, reject) => {
      const leaving =
        <Outcome>(settle: (outcome: Outcome) => void) =>
        (outcome: Outcome) => {
          clearTimeout(timer);
          this.waiters.delete(waiter);
          settle(outcome);
        };
      const waiter: Waiter = { ...poll, answer: leaving(resolve), fail: leaving(reject) };
      const giveUp = () => waiter.answer(noNews(waiter.since));
      const timer = setTimeout(giveUp, LONG_POLL_MS);
      gone.addEventListener('abort', giveUp);
      this.waiters.add(waiter);
      this.look();
    });
  }

  look(): void {
    this.isDue = true;
    if (!this.isLooking) void this.keepLooking();
  }

  empty(): void {
    for (const waiter of this.waiters) waiter.answer(noNews(waiter.since));
  }

  private async keepLooking(): Promise<void> {
    this.isLooking = true;
    while (this.isDue && this.waiters.size > 0) {
      this.isDue = false;
      const present = [...this.waiters];
      await this.answerSome(present).catch((error: unknown) => {
        for (const waiter of present) waiter.fail(error);
      });
      const pauseMs = Math.min(LONGEST_PAUSE_MS, present.length / WAITERS_PER_MS_OF_PAUSE);
      if (present.length > ANSWERED_AT_ONCE) await pause(pauseMs);
    }
    this.isLooking = false;
  }

  private async answerSome(present: Waiter[]): Promise<void> {
    const news = await readNews(this.stores, this.companyId, earliest(present));
    const concerned: Waiter[] = [];
    for (const waiter of present) {
      const { changes, reset, cursor } = feedFor(waiter.user, newsAfter(waiter.since, news));
      if (reset || changes.length > 0) concerned.push(waiter);
      else waiter.since = cursor;
    }
    if (concerned.length > ANSWERED_AT_ONCE) this.isDue = true;

    const turn = concerned.slice(0, ANSWERED_AT_ONCE);
    const wantRows = turn.filter(({ wantsRows }) => wantsRows);
    const full = wantRows.length > 0 ? await this.withRows(news, earliest(wantRows)) : news;
    for (const { answer, since, wantsRows } of turn) {
      answer(newsAfter(since, wantsRows ? full : news));
    }
  }
}

const earliest = (waiters: Waiter[]): number =>
  waiters.reduce((least, { since }) => Math.min(least, since), Infinity);
