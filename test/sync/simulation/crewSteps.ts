import { finishBlockers } from '../../../domain/field/finishRule';
import { workOf } from '../../../domain/field/work';
import { canWorkPhase } from '../../../domain/permissions';
import { crewOn } from '../support/crewOn';

const PHASE_IN = { assigned: 'pickup', in_progress: 'pickup', picked_up: 'delivery' };
/** Arrival, ID image, ID name, two scans, two signatures and Finish. */
const PICKUP_ACTION_COUNT = 8;

const REMEDIES = {
  arrival: (crew) => crew.arrive(),
  idFront: (crew) => crew.captureId(),
  idName: (crew) => crew.typeIdName(),
  items: (crew, items) => crew.scan([items.find((item) => !item.scanned)]),
  hours: (crew) => crew.confirmHours(),
  customerSignature: (crew) => crew.sign('customer'),
  crewSignature: (crew) => crew.sign('crew'),
};

export const ASIDES = {
  photo: (crew, [item]) => crew.photograph(item),
  damage: (crew, [item], scene) => crew.noteDamage(item, scene.newMark()),
  remark: (crew, _, scene) => crew.fillIn('customerRemarks', scene.newMark()),
  item: (crew, _, scene) => crew.addItem(scene.newMark()),
  idRetake: (crew) => crew.captureId(),
};

/** Acts only if the tablet, by what it knows, would offer the wizard. */
async function inWizard(scene, device, jobId, act) {
  const job = device.run.isAlive && device.workspace && device.job(jobId);
  const phase = job && PHASE_IN[job.status];
  const { user } = device.state;
  if (!phase || !canWorkPhase(user, job, phase)) return;

  const crew = crewOn(device, jobId, phase);
  if (!device.workspace.copies.get(jobId)) await crew.start();
  const hasPaperwork = Object.values(device.workspace.views.shared).every(Boolean);
  if (!device.job(jobId) || !hasPaperwork) return;
  const seenEntries = device.job(jobId).entries;
  const entries = await act(crew, workOf(device.job(jobId), phase));
  for (const entry of entries ?? []) {
    scene.savedEntries.push({ jobId, userId: user.id, entry, seenEntries });
  }
}

/** Takes the wizard's next steps, through the pickup and on through the delivery. */
export async function work(scene, { device, jobId, count }) {
  for (let done = 0; done < count; done++) {
    await inWizard(scene, device, jobId, (crew, fieldWork) => {
      const [blocker] = finishBlockers(fieldWork);
      return blocker ? REMEDIES[blocker](crew, fieldWork.items) : crew.finish();
    });
  }
}

export const workAside = (scene, { device, jobId, what }) =>
  inWizard(scene, device, jobId, (crew, { items }) => ASIDES[what](crew, items, scene));

/** One tablet works offline to a Finish on the shared job, while the other adds a remark. */
export async function workConcurrently(scene, { device }) {
  const { tabletA, tabletB } = scene.devices;
  const otherTablet = device === tabletA ? tabletB : tabletA;
  if (otherTablet.disk.isFull) return;

  const [jobId] = scene.jobIds;
  device.setSignal('noSignal');
  await workAside(scene, { device: otherTablet, jobId, what: 'remark' });
  await work(scene, { device, jobId, count: PICKUP_ACTION_COUNT });
}
