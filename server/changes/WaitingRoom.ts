import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '../../domain/accounts/user';
import { LONG_POLL_MS } from '../../domain/changes';
import type { Stores } from '../stores';
import { createNewsSlicer, hasVisibleChanges, noNews, readNews, type News } from './readChanges';
import { rowReader } from './rowReader';

// With many waiters, reads are spaced out and answers are sent in batches, so that a change heard
// by hundreds of devices does not delay other requests.
const ANSWER_BATCH_SIZE = 5;
const ANSWER_BATCH_DELAY_MS = 3;
const MAX_UNTHROTTLED_WAITERS = 25;
const READ_DELAY_PER_WAITER_MS = 0.5;
const MAX_READ_DELAY_MS = 200;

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
      await this.answerWaiters(present).catch((error: unknown) => {
        for (const waiter of present) waiter.fail(error);
      });
      if (present.length > MAX_UNTHROTTLED_WAITERS) {
        await sleep(Math.min(MAX_READ_DELAY_MS, present.length * READ_DELAY_PER_WAITER_MS));
      }
    }
    this.isLooking = false;
  }

  private async answerWaiters(waiters: Waiter[]): Promise<void> {
    const news = await readNews(this.stores, this.companyId, earliest(waiters));
    const sliceNews = createNewsSlicer(news);
    const readyWaiters: Waiter[] = [];
    for (const waiter of waiters) {
      if (hasVisibleChanges(waiter.user, sliceNews(waiter.since))) readyWaiters.push(waiter);
      else waiter.since = news.cursor;
    }

    const rowWaiters = readyWaiters.filter(({ wantsRows }) => wantsRows);
    const sliceNewsWithRows = createNewsSlicer(
      rowWaiters.length > 0 ? await this.withRows(news, earliest(rowWaiters)) : news,
    );
    const isThrottled = waiters.length > MAX_UNTHROTTLED_WAITERS;
    for (const [index, { answer, since, wantsRows }] of readyWaiters.entries()) {
      if (isThrottled && index % ANSWER_BATCH_SIZE === 0) await sleep(ANSWER_BATCH_DELAY_MS);
      answer(wantsRows ? sliceNewsWithRows(since) : sliceNews(since));
    }
  }
}

const earliest = (waiters: Waiter[]): number =>
  waiters.reduce((least, { since }) => Math.min(least, since), Infinity);
