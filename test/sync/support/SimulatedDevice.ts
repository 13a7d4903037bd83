import { createSession } from '../../../src/store/session';
import { FaultyDisk } from './FaultyDisk';
import { FaultyLink } from './FaultyLink';

/** The app's real session and sync code, on a disk, a link and a clock that can be made to fail. */
export class SimulatedDevice {
  disk = new FaultyDisk();
  clockSkewMs = 0;

  constructor({ time, fetch, random }) {
    this.time = time;
    this.random = random;
    this.link = new FaultyLink(time, fetch);
  }

  get state() {
    return this.session.store.getState();
  }

  get workspace() {
    return this.state.workspace;
  }

  get unsent() {
    return [...this.workspace.outbox.unsent, ...this.workspace.uploads.all];
  }

  job(id) {
    return this.workspace.views.record.job(id);
  }

  /** Kills the app if it is running, with no chance to tidy up, and starts it again. */
  async launch() {
    this.run?.die();
    const run = { isAlive: true, wakeListeners: new Set() };
    run.death = new Promise((resolve) => {
      run.die = () => {
        run.isAlive = false;
        resolve();
      };
    });
    const clock = {
      now: () => this.time.now() + this.clockSkewMs,
      after: (ms, then) => this.time.after(ms, () => void (run.isAlive && then())),
      random: this.random,
    };
    this.run = run;
    this.session = createSession(
      { device: this.disk.mount(run), clock },
      { address: () => null, adapter: this.link.adapterFor(run) },
    );
    await this.unlessKilled(this.session.start());
  }

  /** Gives undefined if the app dies first. */
  unlessKilled(promise) {
    return Promise.race([promise, this.run.death]);
  }

  /** What the platform's network library does when it believes that something changed. */
  reportNetworkEvent() {
    for (const listener of this.run.wakeListeners) listener();
  }

  setSignal(fate) {
    this.link.fateOf = () => fate;
    this.reportNetworkEvent();
  }

  async goOffline() {
    this.setSignal('noSignal');
    await this.time.until(() => !this.workspace.feed.online);
  }

  /** Waits until the server has had its say on everything, and other devices have heard. */
  async sync() {
    await this.time.until(() => this.isAtRest);
    await this.time.pass(1_000);
  }

  async reconnect() {
    this.setSignal('delivered');
    await this.sync();
  }

  /** Nothing is left that could be sent without a person's decision. */
  get isAtRest() {
    const { outbox, uploads } = this.workspace;
    return (
      outbox.heads.every((write) => write.refusal || outbox.blockersOf(write).length > 0) &&
      uploads.all.every((upload) => upload.refusal)
    );
  }

  /** Keeps a read fresh, as an open screen does. */
  async watch(read) {
    this.workspace.reads.watch(read);
    await this.time.pass(500);
    return read;
  }
}
