import { randomUUID } from 'node:crypto';
import { basisOf } from '../../domain/field/basis';
import type { Fact } from '../../domain/field/entry';
import { signedFact } from '../../domain/field/signing';
import type { Job } from '../../domain/jobs/job';
import { snapshotToSign } from '../../domain/paperwork/toSign';
import type { Clerk, Office } from './Office';
import { idCard, photoOfItem, PHOTOGRAPHED_ITEMS, signatureOf } from './pictures';

const MINUTE_MS = 60_000;

/** Does on a job what a crew lead would, from `start` on. Unfinished, it stops while scanning. */
export async function workPickup(
  office: Office,
  lead: Clerk,
  assigned: Job,
  start: number,
  finishes: boolean,
): Promise<Job> {
  const deviceId = randomUUID();
  const files = new Map<string, Promise<Buffer>>();
  let job = assigned;
  let seq = 0;

  function keep(file: Promise<Buffer>): string {
    const mediaId = randomUUID();
    files.set(mediaId, file);
    return mediaId;
  }

  async function record(minute: number, facts: Fact[]): Promise<void> {
    const instant = Math.min(start + minute * MINUTE_MS, Date.now());
    const stamp = {
      phase: 'pickup',
      deviceId,
      at: new Date(instant).toISOString(),
      seenVersion: job.version,
    };
    const entries = facts.map((fact) => ({ ...fact, ...stamp, id: randomUUID(), seq: seq++ }));
    office.setClock(instant);
    ({ job } = await lead.send<{ job: Job }>('POST', `/jobs/${job.id}/entries`, { entries }));
  }

  await record(6, [
    { type: 'arrived' },
    { type: 'id_image', side: 'front', mediaId: keep(idCard()) },
    { type: 'id_name', name: job.customerName },
  ]);
  const loaded = job.items.slice(0, finishes ? undefined : Math.round(job.items.length * 0.64));
  await record(50, [
    ...loaded.map(({ id }): Fact => ({ type: 'scanned', itemId: id, method: 'camera' })),
    ...loaded.slice(0, PHOTOGRAPHED_ITEMS).map(({ id }, index): Fact => ({
      type: 'photo',
      itemId: id,
      mediaId: keep(photoOfItem(index)),
    })),
    ...loaded.slice(1, 2).map(({ id }): Fact => ({
      type: 'condition',
      itemId: id,
      condition: {
        exceptions: [{ damage: ['SC'], locations: ['top'] }],
        packing: [],
        note: '',
        highValue: false,
      },
    })),
  ]);

  if (finishes) {
    await record(job.hours * 27, [
      { type: 'form_field', field: 'valuation', value: 'released' },
      { type: 'form_checked' },
    ]);
    const snapshot = snapshotToSign({ ...office, job }, 'pickup');
    const sign = (signer: 'customer' | 'crew', name: string) =>
      signedFact(job, 'pickup', { signer, name, snapshot, mediaId: keep(signatureOf(name)) });
    await record(job.hours * 28, [sign('customer', job.customerName), sign('crew', lead.name)]);
    await record(job.hours * 29, [{ type: 'finished', basis: basisOf(job, 'pickup') }]);
  }

  for (const { id, kind, itemId } of job.media) {
    const file = await files.get(id);
    if (!file) continue;
    const form = new FormData();
    for (const field of Object.entries({ mediaId: id, kind, itemId: itemId ?? '' }))
      form.append(...field);
    form.append('file', new Blob([new Uint8Array(file)]));
    await lead.send('POST', `/jobs/${job.id}/media`, form);
  }
  return job;
}
