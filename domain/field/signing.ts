import { sha256Hex } from '../hash';
import { conditionKey } from './condition';
import type { EntryOf, Fact, FiledEntry, Signer } from './entry';
import type { FieldWork } from './finishRule';
import { SIGNATURE_FIELD, type PickupRecord } from './pickupRecord';

/**
 * Stands for what a signature attests to: which items went, their condition and the form. It tells
 * a signature that missed another tablet's work from one that did not, whatever arrived first.
 */
export function fingerprint({ pickup, items }: FieldWork): string {
  const lines = [
    ...items.map((item) =>
      JSON.stringify([item.id, item.scanned, item.notPickedUpReason, conditionKey(item.condition)]),
    ),
    ...Object.entries(pickup.formFields).map((field) => JSON.stringify(field)),
  ];
  return sha256Hex(lines.sort().join('\n'));
}

export const signedFact = (
  work: FieldWork,
  signature: { signer: Signer; name: string; mediaId: string; snapshot: string },
): Fact => ({
  type: 'signed',
  ...signature,
  hash: sha256Hex(signature.snapshot),
  covers: fingerprint(work),
});

/** The signature that stands, with the snapshot it was given on. */
export function signatureOf(
  job: { pickup: PickupRecord; entries: readonly FiledEntry[] },
  signer: Signer,
): EntryOf<'signed'> | undefined {
  const mediaId = job.pickup[SIGNATURE_FIELD[signer]];
  return job.entries.find(
    (entry): entry is EntryOf<'signed'> => entry.type === 'signed' && entry.mediaId === mediaId,
  );
}
