import type { Teammate } from '../../../domain/accounts/user';
import type { Api } from '../../services/api';
import type { Environment } from '../environment';
import { ifPossible } from '../failure';
import { ReadCache } from '../reads/ReadCache';
import { folderOf } from '../storage/layout';
import { sizeOf, type SendQueue } from './backlog';
import { Courier } from './Courier';
import { Outbox } from './Outbox';
import { Uploads } from './Uploads';
import { Worker } from './Worker';

/** Nothing is sent until its worker is started. */
export interface LeftQueue extends SendQueue {
  person: Teammate;
}

/** What people who can no longer sign in left unsent on this device, for an admin to send. */
export class LeftWork {
  private readonly queues = new Map<string, LeftQueue>();
  private team: readonly Teammate[] | undefined;

  constructor(
    private readonly env: Environment,
    private readonly api: Api,
    private readonly changed: () => void,
  ) {}

  get all(): LeftQueue[] {
    return [...this.queues.values()].filter((queue) => sizeOf(queue) > 0);
  }

  /** Call it after every change. */
  keepUp(team: readonly Teammate[] | undefined): void {
    if (team !== this.team)
      this.holdOnly(team?.filter((each) => each.signsIn && !each.active) ?? []);
    this.team = team;
    for (const { worker } of this.queues.values()) worker.sendWhatIsDue();
  }

  stop(): void {
    this.holdOnly([]);
  }

  private holdOnly(leavers: Teammate[]): void {
    for (const [id, { worker }] of this.queues) {
      if (!leavers.some((person) => person.id === id) && this.queues.delete(id)) worker.stop();
    }
    for (const person of leavers) {
      if (!this.queues.has(person.id)) this.queues.set(person.id, this.open(person));
    }
  }

  private open(person: Teammate): LeftQueue {
    const { env, changed } = this;
    const { device, clock } = env;
    const locker = { device, folder: folderOf(person.id), changed };
    const outbox = new Outbox(locker);
    const uploads = new Uploads(locker);
    // The replies are what this person could read, so they are not kept.
    const cache = new ReadCache(env, locker.folder, changed);
    cache.disk.close();
    const courier = new Courier({
      ...{ clock, cache, outbox, uploads },
      api: { ...this.api, sentFor: person.id },
      onReceipt: (batch) => outbox.remove(batch.map(({ id }) => id)),
    });
    void ifPossible(Promise.all([outbox.shelf.scan(), uploads.scan()]));
    return { person, outbox, uploads, worker: new Worker(locker, clock, outbox, uploads, courier) };
  }
}
