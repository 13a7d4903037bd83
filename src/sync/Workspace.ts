import type { User } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import type { Api } from '../services/api';
import { Editor } from './edits/Editor';
import { timestamp, type Environment } from './environment';
import { ifPossible } from './failure';
import { FieldLog } from './field/FieldLog';
import { jobCopySchema, type JobCopy } from './field/jobCopy';
import { OfflineJobs } from './field/OfflineJobs';
import { Thumbnails } from './field/Thumbnails';
import { Courier } from './outbox/Courier';
import { LeftWork } from './outbox/LeftWork';
import { Outbox } from './outbox/Outbox';
import { Uploads } from './outbox/Uploads';
import { Worker } from './outbox/Worker';
import { isSigned } from './outbox/write';
import { LiveFeed } from './reads/LiveFeed';
import { ReadCache } from './reads/ReadCache';
import { Reads, type Change } from './reads/Reads';
import { SUBJECTS } from './records';
import { Signal } from './Signal';
import { folderOf } from './storage/layout';
import { Shelf, type Locker } from './storage/Shelf';
import { Views } from './Views';

const LAST_CONTACT = 'lastContact';

/** One user's data on one device, and all that keeps it in step with the server. */
export class Workspace {
  readonly signal = new Signal();
  readonly api: Api;
  readonly locker: Locker;
  readonly cache: ReadCache;
  readonly outbox: Outbox;
  readonly uploads: Uploads;
  readonly copies: Shelf<JobCopy>;
  readonly reads: Reads;
  readonly views: Views;
  readonly editor: Editor;
  readonly fieldLog: FieldLog;
  readonly offlineJobs: OfflineJobs;
  readonly thumbnails: Thumbnails;
  readonly worker: Worker;
  readonly leftWork: LeftWork;
  readonly feed: LiveFeed;
  private readonly subscriptions: (() => void)[] = [];

  /** With no token in `api`, work is stored and shown but nothing is sent. */
  constructor(
    readonly env: Environment,
    readonly user: User,
    api: Api,
    private readonly onAccountChanged: () => void,
  ) {
    const { device, clock } = env;
    const changed = this.signal.raise;
    const locker = { device, folder: folderOf(user.id), changed };
    const cache = new ReadCache(env, locker.folder, changed);
    const outbox = new Outbox(locker);
    const uploads = new Uploads(locker);
    const copies = new Shelf(locker, 'jobs', jobCopySchema);
    this.api = { ...api, onUnreachable: () => this.feed.doubt() };
    const parts = { api: this.api, user, clock, cache, outbox, uploads, copies };

    this.locker = locker;
    this.cache = cache;
    this.outbox = outbox;
    this.uploads = uploads;
    this.copies = copies;
    this.reads = new Reads(parts, changed);
    this.views = new Views(user, cache, outbox, copies);
    this.editor = new Editor(env, outbox, this.views);
    this.fieldLog = new FieldLog(locker, clock, outbox, uploads);
    this.thumbnails = new Thumbnails(locker);
    const { reads, views, thumbnails } = this;
    this.offlineJobs = new OfflineJobs({ ...parts, reads, views, thumbnails });
    const courier = new Courier({
      ...parts,
      onReceipt: async (batch, receipt) => {
        await this.fieldLog.noteIfHeld(batch, receipt);
        outbox.markDelivered(batch);
        if (!receipt.job || batch.some(isSigned)) void this.offlineJobs.tidy();
      },
    });
    this.worker = new Worker(locker, clock, outbox, uploads, courier);
    this.leftWork = new LeftWork(env, this.api, changed);
    this.feed = new LiveFeed(api, env, {
      heard: (changes) => this.heard(changes),
      reachChanged: (online) => {
        if (online) this.worker.wake();
        changed();
      },
    });
  }

  /** When the server last answered. */
  get lastContactAt(): string | null {
    const at = this.cache.get('value', LAST_CONTACT);
    return typeof at === 'string' ? at : null;
  }

  /** Reads the disk and starts work. It never waits for the network. */
  async open(): Promise<void> {
    this.subscriptions.push(...this.stores.map((store) => store.follow()));
    await Promise.all([this.cache.load(), this.scan()]);
    if (!this.api.token) return;
    this.subscriptions.push(
      this.env.device.onWake(() => this.wake()),
      this.signal.subscribe(() => {
        this.worker.sendWhatIsDue();
        this.offlineJobs.keepUp();
        if (can(this.user, 'manageCompany')) this.leftWork.keepUp(this.views.shared.team);
      }),
    );
    void this.feed.run();
    this.worker.start();
    this.offlineJobs.keepUp();
  }

  /** Tries everything at once, including what a tab that has since died left behind. */
  wake(): void {
    this.feed.wake();
    for (const { worker } of [this, ...this.leftWork.all]) worker.wake();
    void ifPossible(this.scan());
  }

  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.feed.stop();
    this.worker.stop();
    this.leftWork.stop();
    await this.offlineJobs.stop();
    this.cache.disk.close();
  }

  async eraseWhatWasRead(): Promise<void> {
    await Promise.all([this.cache.disk.erase(), ifPossible(this.thumbnails.drop(() => true))]);
  }

  private get stores() {
    const { outbox, uploads, copies, fieldLog } = this;
    // Entries leave the outbox only after they are in a copy, so in this order none is missed.
    return [outbox.shelf, outbox.lineage.shelf, copies, uploads, fieldLog.heldNotices];
  }

  private async scan(): Promise<void> {
    for (const store of this.stores) await store.scan();
  }

  private heard(changes?: Change[]): void {
    const { cache, reads } = this;
    for (const { kind, id, gone, row } of changes ?? []) {
      const subject = SUBJECTS.find((each) => each === kind);
      if (gone && subject) cache.forget(subject, id, cache.tick());
      if (row && subject) cache.hear(subject, row);
    }
    cache.put('value', LAST_CONTACT, timestamp(this.env.clock), cache.tick());
    if (changes) reads.follow(changes);
    else void reads.refresh();
    void reads.retryFailed();
    if (!changes || changes.some(({ id }) => id === this.user.id)) this.onAccountChanged();
  }
}
