import fc from 'fast-check';
import { assertAgrees, FINAL_CHECKS } from './checks';
import { askForIds } from './faultSteps';
import { histories } from './histories';
import { Scene } from './Scene';

/** Long enough for every late request to arrive and every backoff to run out. */
const CALM_MS = 65_000;
const TRIES_TO_AGREE = 30;

class BrokenPromise extends Error {
  constructor(check, cause) {
    super(`${check}: ${cause.message}`, { cause });
    this.check = check;
  }
}

const checking = async (check, run) => {
  try {
    await run();
  } catch (error) {
    throw new BrokenPromise(check, error);
  }
};

/** Ends every fault. The devices are not told, and must find out for themselves. */
async function heal(scene) {
  for (const { disk, link } of Object.values(scene.devices)) {
    Object.assign(disk, { isFull: false, fatalWrite: null });
    link.fateOf = () => 'delivered';
  }
  await scene.pause(CALM_MS);
}

async function comeToRest(scene, device) {
  await checking('queues drain', () => scene.world.time.until(() => device.isAtRest));
  for (let triesLeft = TRIES_TO_AGREE; ; triesLeft--) {
    try {
      return await checking('devices and server agree', () => assertAgrees(scene, device));
    } catch (error) {
      if (triesLeft === 0) throw error;
      await scene.pause(1_000);
    }
  }
}

/** Everyone who used the device comes back to it. An admin comes for those who cannot. */
async function drain(scene, device) {
  const { world, deactivated } = scene;
  const { status, user } = device.state;
  if (status === 'signedIn') await comeToRest(scene, device);
  for (const person of device.users) {
    if (deactivated.has(person.id) || (status === 'signedIn' && person.id === user.id)) continue;
    await scene.signIn(device, person);
    await scene.pause(1_000);
    await comeToRest(scene, device);
  }
  if (![...device.users].some(({ id }) => deactivated.has(id))) return;
  await world.signIn(device, world.admin);
  await world.time.pass(1_000);
  const { leftWork } = device.workspace;
  for (const { worker } of leftWork.all) worker.start();
  await checking('queues drain', () => world.time.until(() => leftWork.all.length === 0));
}

/** Plays one history, and gives what became of its jobs. */
async function play(server, { luck, steps }) {
  const scene = new Scene(server, luck);
  try {
    await scene.set();
    for (const step of steps) await scene.take(step);
    await heal(scene);
    for (const device of Object.values(scene.devices)) await drain(scene, device);
    for (const device of Object.values(scene.devices)) askForIds(scene, { device });
    await scene.pause(1_000);

    const jobs = {};
    for (const { id } of (await scene.read('/jobs')).items)
      jobs[id] = await scene.read(`/jobs/${id}`);
    for (const [name, check] of Object.entries(FINAL_CHECKS)) {
      await checking(name, () => check(scene, jobs));
    }
    return Object.values(jobs).flatMap((job) =>
      job.needsReview ? [job.status, 'needs review'] : job.status,
    );
  } finally {
    scene.world?.close();
  }
}

/** Gives how many jobs came to each end and, if a promise broke, the shortest history that breaks it. */
export async function simulate(server, { seed, count, shrinks = true }) {
  const ends = {};
  const property = fc.asyncProperty(histories, async (history) => {
    for (const end of await play(server, history)) ends[end] = (ends[end] ?? 0) + 1;
  });
  const run = await fc.check(property, {
    seed,
    numRuns: count,
    unbiased: true,
    endOnFailure: !shrinks,
  });
  const error = run.errorInstance;
  const failure = run.failed
    ? {
        seed,
        check: error.check ?? 'nothing crashes',
        stack: error.stack,
        history: run.counterexample[0],
      }
    : null;
  return { played: run.numRuns, ends, failure };
}
