import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { basisOf } from '../../domain/field/basis';
import { asUnsent } from '../../domain/field/entry';
import { withEntries } from '../../domain/field/foldJob';
import { addSeenScanIds } from '../../domain/field/seenScans';
import { signedFact } from '../../domain/field/signing';
import { workOf } from '../../domain/field/work';
import { nextItemNumber } from '../../domain/jobs/item';
import { itemIdFrom, labelFor } from '../../domain/jobs/labels';
import { snapshotToSign } from '../../domain/paperwork/toSign';
import { startingCompany } from '../../server/companies/createCompany';

const PLAIN_COMPANY = startingCompany({ name: 'Prairie Van Lines', timeZone: 'America/Chicago' });

/** Makes a job's entries as one tablet would, seeing only its own until it sends them. */
export function tabletFor(person, job) {
  const deviceId = randomUUID();
  let seq = 0;

  const tablet = {
    job,
    phase: 'pickup',
    unsent: [],

    record: (fact) => tablet.recordAll([fact]),

    /** Folds once for all of `facts`, which keeps a job of thousands of items quick to set up. */
    recordAll(facts) {
      const stamp = {
        phase: tablet.phase,
        deviceId,
        at: new Date().toISOString(),
        seenVersion: tablet.job.version,
      };
      const entries = addSeenScanIds(tablet.job, tablet.phase, facts).map((fact) =>
        asUnsent({ ...stamp, id: randomUUID(), seq: ++seq, ...fact }, person.id),
      );
      tablet.unsent.push(...entries);
      tablet.job = withEntries(tablet.job, entries);
      return tablet;
    },

    arrive: () => tablet.record({ type: 'arrived' }),

    showId: () =>
      tablet
        .record({ type: 'id_image', side: 'front', mediaId: randomUUID() })
        .record({ type: 'id_name', name: job.customerName }),

    scan(items = workOf(tablet.job, tablet.phase).items) {
      return tablet.recordAll(
        items.map(({ id }) => ({ type: 'scanned', itemId: id, method: 'camera' })),
      );
    },

    add(name, fields = {}) {
      const itemId = itemIdFrom(randomUUID());
      const item = {
        itemId,
        label: labelFor(job.number, itemId),
        number: nextItemNumber(tablet.job.items),
      };
      return tablet.record({
        type: 'item_added',
        ...item,
        name,
        room: '',
        cuFt: 3,
        method: 'camera',
        ...fields,
      });
    },

    scratch: ({ id }) =>
      tablet.record({
        type: 'condition',
        itemId: id,
        condition: {
          exceptions: [{ damage: ['SC'], locations: ['top'] }],
          packing: [],
          note: '',
          highValue: false,
        },
      }),

    /** `known` may give the `company`, `team` and `trucks` that the document is filled in from. */
    sign(signers = ['customer', 'crew'], known = {}) {
      const sources = { company: PLAIN_COMPANY, team: [person], trucks: [], ...known };
      const snapshot = snapshotToSign({ ...sources, job: tablet.job }, tablet.phase);
      for (const signer of signers) {
        tablet.record(
          signedFact(tablet.job, tablet.phase, {
            signer,
            name: `The ${signer}`,
            mediaId: randomUUID(),
            snapshot,
          }),
        );
      }
      return tablet;
    },

    finish: (stamp = {}) =>
      tablet.record({ type: 'finished', basis: basisOf(tablet.job, tablet.phase), ...stamp }),

    /** All that Finish needs. */
    prepare: () => tablet.arrive().showId().scan().sign(),

    /** What it records from here on belongs to the delivery. */
    atDelivery: () => Object.assign(tablet, { phase: 'delivery' }),

    confirmHours: (actual = 4, suggested = actual) =>
      tablet.record({ type: 'hours_confirmed', suggested, actual }),

    /** All that the delivery's Finish needs. */
    prepareDelivery: () => tablet.atDelivery().arrive().scan().confirmHours().sign(),

    async send() {
      const receipt = await person.post(`/jobs/${job.id}/entries`, {
        entries: tablet.unsent.splice(0),
      });
      tablet.job = receipt.job ?? tablet.job;
      return receipt;
    },

    /** Uploads a picture for each file that the job still waits for. */
    async uploadAll() {
      for (const { id, kind, itemId } of tablet.job.media.filter((file) => !file.uploaded)) {
        const file = await picture(kind === 'signature' ? 'png' : 'jpeg');
        await person.post(
          `/jobs/${job.id}/media`,
          uploadForm(file, { mediaId: id, kind, itemId: itemId ?? '' }),
        );
      }
    },
  };
  return tablet;
}

export const picture = (format = 'jpeg', background = 'tan') =>
  sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .toFormat(format)
    .toBuffer();

export function uploadForm(bytes, fields) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'upload');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}
