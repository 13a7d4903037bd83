import { sha256Hex } from '../hash';
import { conditionKey } from './condition';
import type { EntryOf, Fact, FiledEntry, Phase, Signer } from './entry';
import { SIGNATURE_FIELD } from './phaseRecord';
import { workOf, type FieldWork, type WorkedJob } from './work';

/**
 * Stands for what a signature attests to: the items, their condition, the form and the hours. It
 * tells a signature that missed another tablet's work from one that did not, whatever came first.
 */
export function fingerprint({ record, items }: FieldWork): string {
  const lines = [
    ...items.map((item) =>
      JSON.stringify([item.id, item.scanned, item.absentReason, conditionKey(item.condition)]),
    ),
    ...Object.entries(record.formFields).map((field) => JSON.stringify(field)),
    String(record.hours?.actual ?? ''),
  ];
  return sha256Hex(lines.sort().join('\n'));
}

export const signedFact = (
  job: WorkedJob,
  phase: Phase,
  signature: { signer: Signer; name: string; mediaId: string; snapshot: string },
): Fact => ({
  type: 'signed',
  ...signature,
  hash: sha256Hex(signature.snapshot),
  covers: fingerprint(workOf(job, phase)),
});

/** The signature that stands, with the snapshot it was given on. */
export function signatureOf(
  job: WorkedJob & { entries: readonly FiledEntry[] },
  phase: Phase,
  signer: Signer,
): EntryOf<'signed'> | undefined {
  const mediaId = job[phase][SIGNATURE_FIELD[signer]];
  return job.entries.find(
    (entry): entry is EntryOf<'signed'> => entry.type === 'signed' && entry.mediaId === mediaId,
  );
}
