import { randomUUID } from 'node:crypto';
import { basisOf } from '../../domain/field/basis';
import type { Fact, Phase } from '../../domain/field/entry';
import { signedFact } from '../../domain/field/signing';
import type { Job } from '../../domain/jobs/job';
import { snapshotToSign } from '../../domain/paperwork/toSign';
import type { Clerk, Office } from './Office';
import { signatureOf } from './pictures';

const MINUTE_MS = 60_000;

export const scanOf = ({ id }: { id: string }): Fact => ({
  type: 'scanned',
  itemId: id,
  method: 'camera',
});

export const scratchOn = ({ id }: { id: string }): Fact => ({
  type: 'condition',
  itemId: id,
  condition: {
    exceptions: [{ damage: ['SC'], locations: ['top'] }],
    packing: [],
    note: '',
    highValue: false,
  },
});

/** A crew lead's tablet during one phase of a job. Minutes count from `start`. */
export function crewTablet(
  office: Office,
  lead: Clerk,
  assigned: Job,
  phase: Phase,
  start: number,
) {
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
      phase,
      deviceId,
      at: new Date(instant).toISOString(),
      seenVersion: job.version,
    };
    const entries = facts.map((fact) => ({ ...fact, ...stamp, id: randomUUID(), seq: seq++ }));
    office.setClock(instant);
    ({ job } = await lead.send<{ job: Job }>('POST', `/jobs/${job.id}/entries`, { entries }));
  }

  async function signAndFinish(minute: number): Promise<void> {
    const snapshot = snapshotToSign({ ...office, job }, phase);
    const sign = (signer: 'customer' | 'crew', name: string) =>
      signedFact(job, phase, { signer, name, snapshot, mediaId: keep(signatureOf(name)) });
    await record(minute, [sign('customer', job.customerName), sign('crew', lead.name)]);
    await record(minute + 2, [{ type: 'finished', basis: basisOf(job, phase) }]);
  }

  async function upload(): Promise<Job> {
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

  return { keep, record, signAndFinish, upload };
}
