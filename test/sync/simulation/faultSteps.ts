import { authHeaders } from '../../../src/services/api';
import { getImage } from '../../../src/services/media';
import { FATES } from '../support/FaultyLink';

const FLAKY = [...Object.keys(FATES), 'replyLost', 'replyLost', ...Array(7).fill('delivered')];
const FILE_STORE_DOWN_MS = 10_000;

export function setSignal({ random }, { device, signal, isReported }) {
  const byChance = () => FLAKY[Math.floor(random() * FLAKY.length)];
  device.link.fateOf = signal === 'flaky' ? byChance : () => signal;
  if (isReported) device.reportNetworkEvent();
}

export function killAtWrite(_, { device, writes, lands }) {
  device.disk.fatalWrite = { writes, lands };
}

export function fillDisk({ world }, { device, forMs }) {
  device.disk.isFull = true;
  world.time.after(forMs, () => void (device.disk.isFull = false));
}

export async function wipeSmallStorage(_, { device, relaunches }) {
  device.disk.smallStorage.clear();
  if (relaunches) await device.launch();
}

export const expireToken = ({ server }, { device }) =>
  server.app.request('/auth/logout', { method: 'POST', headers: authHeaders(device.state.api) });

export function skewClock(_, { device, ms }) {
  device.clockSkewMs = ms;
}

/** A server process is killed during a write. One in memory has its file store fail instead. */
export function upsetServer({ server, world, random }) {
  if (server.killDuringNextWrite) return server.killDuringNextWrite(random());
  server.files.failsOn = () => true;
  world.time.after(FILE_STORE_DOWN_MS, () => void (server.files.failsOn = () => false));
}

export async function signInAgain(scene, { device }) {
  if (device.state.status !== 'signedIn') await scene.signIn(device, device.owner);
}

export async function swapUser(scene, { device }) {
  const { crew, otherCrew } = scene.world;
  await device.unlessKilled(device.session.actions.signOut());
  await scene.signIn(device, device.owner === crew ? otherCrew : crew);
}

/** Whoever holds the device asks for every ID image, entitled or not. */
export function askForIds(scene, { device }) {
  void Promise.allSettled(
    scene.idImages.map(({ entry }) => getImage(device.state.api, entry.mediaId, 'full')),
  );
}
