import { backoff, type Clock } from '../environment';
import { failureOf, type Failure } from '../failure';
import type { Locker } from '../storage/Shelf';
import type { Courier } from './Courier';
import type { Outbox } from './Outbox';
import type { Uploads } from './Uploads';
import { isEntries } from './write';

const LONGEST_REST_MS = 60_000;
// Three uploads keep a link full between replies. With the live feed, that is a browser's six.
const AT_ONCE = { write: 2, upload: 3 };
// A scan is painted before it is sent, and a burst of scans shares one request.
const ENTRY_BATCH_DELAY_MS = 80;

interface Errand {
  id: string;
  lane: keyof typeof AT_ONCE;
  recordId: string;
  delayMs?: number;
  run(): Promise<void>;
}

interface Setback {
  attempts: number;
  failure: Failure;
  /** Set while it rests before the next try. */
  cancelRest?: () => void;
}

/** Decides what is sent when. Each thing backs off by itself and is never given up on. */
export class Worker {
  readonly underWay = new Map<string, Errand>();
  readonly setbacks = new Map<string, Setback>();
  /** Of each upload under way, from 0 to 1. */
  readonly progress = new Map<string, number>();
  running = false;

  constructor(
    private readonly locker: Locker,
    private readonly clock: Clock,
    private readonly outbox: Outbox,
    private readonly uploads: Uploads,
    private readonly courier: Courier,
  ) {}

  start(): void {
    this.running = true;
    this.locker.changed();
    this.sendWhatIsDue();
  }

  stop(): void {
    this.running = false;
    this.wake();
  }

  /** Ends every rest, since there is reason to think that a try will now succeed. */
  wake(): void {
    for (const setback of this.setbacks.values()) {
      setback.cancelRest?.();
      setback.cancelRest = undefined;
    }
    this.sendWhatIsDue();
  }

  sendWhatIsDue(): void {
    if (!this.running) return;
    const { outbox, courier } = this;
    // Another tab may have sent what failed here.
    for (const id of this.setbacks.keys()) {
      if (!outbox.shelf.get(id) && !this.uploads.find(id)) this.setbacks.delete(id);
    }

    const writes = outbox.heads.filter(
      (write) => !write.refusal && outbox.blockersOf(write).length === 0,
    );
    for (const write of writes) {
      const { id, recordId } = write;
      const delayMs = isEntries(write) && !this.setbacks.has(id) ? ENTRY_BATCH_DELAY_MS : 0;
      this.begin({ id, lane: 'write', recordId, delayMs, run: () => courier.sendWrite(id) });
    }

    // A job's entries get the link to themselves, so that the office hears of a pickup first.
    const announcing = new Set(this.inLane('write').map(({ recordId }) => recordId));
    const uploads = this.uploads.all
      .filter(({ refusal, jobId }) => !refusal && !announcing.has(jobId))
      .sort((a, b) => Number(a.kind === 'photo') - Number(b.kind === 'photo'));
    for (const upload of uploads) {
      const { mediaId: id, jobId: recordId } = upload;
      const run = () => courier.sendUpload(upload, (fraction) => this.report(id, fraction));
      this.begin({ id, lane: 'upload', recordId, run });
    }
  }

  private inLane(lane: Errand['lane']): Errand[] {
    return [...this.underWay.values()].filter((errand) => errand.lane === lane);
  }

  private begin(errand: Errand): void {
    const { id, lane } = errand;
    if (this.underWay.has(id) || this.setbacks.get(id)?.cancelRest) return;
    if (this.inLane(lane).length >= AT_ONCE[lane]) return;
    this.underWay.set(id, errand);
    this.locker.changed();
    void this.attempt(errand);
  }

  private async attempt({ id, delayMs, run }: Errand): Promise<void> {
    const { device, folder, changed } = this.locker;
    if (delayMs) await new Promise<void>((resolve) => this.clock.after(delayMs, resolve));
    try {
      await device.siblings.exclusively(`${folder}/${id}`, async () => this.running && run());
      this.setbacks.delete(id);
    } catch (error) {
      if (this.running) this.rest(id, failureOf(error));
    }
    this.underWay.delete(id);
    this.progress.delete(id);
    changed();
  }

  private rest(id: string, failure: Failure): void {
    const setback: Setback = { attempts: (this.setbacks.get(id)?.attempts ?? 0) + 1, failure };
    const ms = backoff(this.clock, setback.attempts, LONGEST_REST_MS);
    setback.cancelRest = this.clock.after(ms, () => {
      setback.cancelRest = undefined;
      this.sendWhatIsDue();
    });
    this.setbacks.set(id, setback);
  }

  private report(id: string, fraction: number): void {
    if (this.underWay.has(id)) this.progress.set(id, fraction);
    this.locker.changed();
  }
}
