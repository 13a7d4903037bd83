import { randomUUID } from 'node:crypto';
import { basisOf } from '../../../domain/field/basis';
import { signedFact } from '../../../domain/field/signing';
import { nextItemNumber } from '../../../domain/jobs/item';
import { itemIdFrom, labelFor } from '../../../domain/jobs/labels';
import { snapshotToSign } from '../../../domain/paperwork/toSign';

const ONE_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A whole image that differs from every other: decoders ignore what follows its end. */
export const pictureFor = (mediaId) => Buffer.concat([ONE_PIXEL, Buffer.from(mediaId)]);

/** The wizard's actions on one job. Each gives the entries stored, or undefined if the app died. */
export function crewOn(device, jobId, phase = 'pickup', bytesOf = pictureFor) {
  const job = () => device.job(jobId);
  const record = (...facts) =>
    device.unlessKilled(device.workspace.fieldLog.record(job(), phase, facts));
  const withPicture = (fact) => {
    const uri = device.disk.holdPicture(bytesOf(fact.mediaId, fact.type));
    return device.unlessKilled(
      device.workspace.fieldLog.recordWithPicture(job(), phase, fact, uri),
    );
  };

  const crew = {
    start: () => device.unlessKilled(device.workspace.offlineJobs.copy(jobId)),
    arrive: () => record({ type: 'arrived' }),
    captureId: () => withPicture({ type: 'id_image', side: 'front', mediaId: randomUUID() }),
    typeIdName: () => record({ type: 'id_name', name: job().customerName }),
    scan: (items = job().items) =>
      record(...items.map(({ id }) => ({ type: 'scanned', itemId: id, method: 'camera' }))),
    addItem(name) {
      const itemId = itemIdFrom(randomUUID());
      const label = labelFor(job().number, itemId);
      const item = { itemId, label, number: nextItemNumber(job().items), name, room: '', cuFt: 3 };
      return record({ type: 'item_added', ...item, method: 'typed' });
    },
    noteDamage({ id }, note = '') {
      const exceptions = [{ damage: ['SC'], locations: ['top'] }];
      const condition = { exceptions, packing: [], note, highValue: false };
      return record({ type: 'condition', itemId: id, condition });
    },
    photograph: (item) =>
      withPicture({ type: 'photo', mediaId: randomUUID(), itemId: item?.id ?? null }),
    fillIn: (field, value) => record({ type: 'form_field', field, value }),
    confirmHours: () => record({ type: 'hours_confirmed', suggested: 4, actual: 4.5 }),
    sign(signer) {
      const snapshot = snapshotToSign({ ...device.workspace.views.shared, job: job() }, phase);
      const signature = { signer, name: `The ${signer}`, mediaId: randomUUID(), snapshot };
      return withPicture(signedFact(job(), phase, signature));
    },
    finish: () => record({ type: 'finished', basis: basisOf(job(), phase) }),

    async begin() {
      for (const step of [crew.start, crew.arrive, crew.captureId, crew.typeIdName]) await step();
    },
    async signAndFinish() {
      await crew.sign('customer');
      await crew.sign('crew');
      await crew.finish();
    },
    async doItAll() {
      await crew.begin();
      await crew.scan();
      await crew.signAndFinish();
    },
  };
  return crew;
}
