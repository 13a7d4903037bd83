import { hash } from 'node:crypto';
import { NotStored } from '../../../src/sync/failure';
import { customerListing, estimateListing, jobListing } from '../../../src/sync/reads/listings';
import { listRead } from '../../../src/sync/reads/listRead';
import { recordRead } from '../../../src/sync/reads/recordRead';
import { FaultyLink } from '../support/FaultyLink';
import { newWorld } from '../support/world';
import * as crewSteps from './crewSteps';
import * as faultSteps from './faultSteps';
import * as officeSteps from './officeSteps';

const STEPS = { ...crewSteps, ...faultSteps, ...officeSteps };

export const listsOf = ({ role }) =>
  (role === 'crew' ? [jobListing] : [jobListing, estimateListing, customerListing]).map((listing) =>
    listRead(listing({})),
  );

/** Two crew tablets, a rep and an office client on two jobs, and a record of all that they were shown. */
export class Scene {
  savedEntries = [];
  edits = [];
  discarded = new Set();
  deactivated = new Set();
  /** Each write that the server said it had carried out. */
  applied = [];
  /** Each image that the server gave out, and to whom. */
  handedOut = [];
  /** Each unsent file that a device had in view, and who was signed in. */
  inView = [];
  sale = {};
  marks = 0;
  opened = new WeakSet();

  constructor(server, luck) {
    let draws = 0;
    this.server = server;
    this.random = () => hash('md5', `${luck} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  get idImages() {
    return this.savedEntries.filter(({ entry }) => entry.type === 'id_image');
  }

  newMark() {
    return `Mark ${++this.marks}.`;
  }

  async set() {
    const fetch = (path, init) => this.overhear(path, init);
    const world = (this.world = await newWorld({ ...this.server, fetch }, this.random));
    const { crew, otherCrew, sales, admin } = world;
    const estimate = { lines: [{ name: 'Bed', qty: 2, cuFtEach: 60 }] };
    const shared = await world.assignedJob({ crewIds: [crew.id, otherCrew.id] }, estimate);
    const { customerId, truckId } = shared;
    const second = await world.assignedJob({ truckId }, { ...estimate, customerId });
    this.jobIds = [shared.id, second.id];
    this.customerId = customerId;

    const adapter = new FaultyLink(world.time, fetch).adapterFor({ isAlive: true });
    this.desk = { address: () => null, adapter, token: admin.token };
    this.devices = {};
    const owners = { tabletA: crew, tabletB: otherCrew, rep: sales, office: admin };
    for (const [name, owner] of Object.entries(owners)) {
      const device = await world.deviceOf(owner);
      this.devices[name] = Object.assign(device, { name, owner, users: new Set([owner]) });
    }
    await this.pause(1_000);
  }

  async take(step) {
    const device = this.devices[step.device];
    try {
      await STEPS[step.name](this, { ...step, device, jobId: this.jobIds[step.job] });
    } catch (error) {
      // The screen says that this was not saved, which breaks no promise.
      if (!(error instanceof NotStored && device.disk.isFull)) throw error;
    }
    await this.pause(step.pauseMs);
  }

  async pause(ms) {
    await this.reopen();
    await this.world.time.pass(ms);
    await this.reopen();
  }

  async signIn(device, person) {
    if (this.deactivated.has(person.id)) return;
    device.owner = person;
    device.users.add(person);
    await this.world.signIn(device, person);
  }

  /** Asks the server directly. Gives undefined if it refuses. */
  async read(path, token = this.world.admin.token) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await this.server.app.request(path, { headers });
    if (!response.ok) return undefined;
    return path.startsWith('/media/') ? Buffer.from(await response.arrayBuffer()) : response.json();
  }

  /** Starts each app that died, and opens the screens that its user would have open. */
  async reopen() {
    for (const device of Object.values(this.devices)) {
      while (!device.run.isAlive) await device.launch();
      const { workspace, user } = device.state;
      if (!workspace || this.opened.has(workspace)) continue;
      this.opened.add(workspace);
      this.inView.push(...workspace.uploads.all.map(({ mediaId }) => ({ mediaId, user })));
      const reads = [...listsOf(user), ...this.jobIds.map((id) => recordRead('job', id))];
      for (const read of reads) workspace.reads.watch(read);
    }
  }

  async overhear(path, init) {
    const { server } = this;
    const isDesk = init.headers.get('Authorization') === `Bearer ${this.desk?.token}`;
    const response = await (server.fetch && !isDesk
      ? server.fetch(path, init)
      : server.app.request(path, init));
    const version = response.headers.get('Produced-Version');
    if (response.ok && version) {
      this.applied.push({ path, method: init.method, body: init.body, version: Number(version) });
    }
    const image =
      response.ok && this.idImages.find(({ entry }) => path === `/media/${entry.mediaId}`);
    if (image) {
      const user = await this.read('/me', init.headers.get('Authorization').split(' ')[1]);
      this.handedOut.push({ user, job: await this.read(`/jobs/${image.jobId}`) });
    }
    return response;
  }
}
