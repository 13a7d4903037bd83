import { z } from 'zod';
import { PHASES, SIGNERS, type EntryOf, type Phase } from '../field/entry';
import type { Media } from '../field/media';
import { signatureOf } from '../field/signing';
import type { Job } from '../jobs/job';
import { emailSchema } from '../values';

export const DOCUMENT_TITLES = { pickup: 'Bill of lading', delivery: 'Delivery receipt' } as const;

export const COPY_MAIL = { pickup: 'billOfLading', delivery: 'deliveryReceipt' } as const;

export const copyRequestSchema = z.object({ to: emailSchema });

/** What both sides signed at one end of a move, once Finish has sealed it. */
export interface SignedDocument {
  phase: Phase;
  /** For a file or a print job. */
  name: string;
  snapshot: string;
  hash: string;
  signatures: [customer: EntryOf<'signed'>, crew: EntryOf<'signed'>];
}

export const standingSignatures = (job: Job, phase: Phase): EntryOf<'signed'>[] =>
  SIGNERS.flatMap((signer) => signatureOf(job, phase, signer) ?? []);

/** True while a signature that a later change voided has not been given again. */
export const mustSignAgain = (job: Job, phase: Phase): boolean =>
  job.entries.some(
    (entry) =>
      entry.type === 'signed' && entry.phase === phase && !signatureOf(job, phase, entry.signer),
  );

export function signedDocumentOf(job: Job, phase: Phase): SignedDocument | undefined {
  const [customer, crew] = job[phase].finishedAt ? standingSignatures(job, phase) : [];
  if (!customer || !crew) return undefined;
  const name = `${DOCUMENT_TITLES[phase]} ${job.number}`;
  return {
    phase,
    name,
    snapshot: customer.snapshot,
    hash: customer.hash,
    signatures: [customer, crew],
  };
}

export const signedDocumentsOf = (job: Job): SignedDocument[] =>
  PHASES.flatMap((phase) => signedDocumentOf(job, phase) ?? []);

/** A signature's picture. A file of another kind under its id, such as an ID image, is not one. */
export const inkOf = (job: Job, { mediaId }: EntryOf<'signed'>): Media | undefined =>
  job.media.find(({ id, kind }) => id === mediaId && kind === 'signature');

/** No upload is ever stored under such a key, so the PDF there is the server's own. */
export const pdfKeyOf = (job: Job, { phase, hash }: SignedDocument): string =>
  `${job.companyId}/${job.id}/signed-${phase}-${hash.slice(0, 16)}.pdf`;

export function storedPdfOf(job: Job, document: SignedDocument): Media | undefined {
  const key = pdfKeyOf(job, document);
  return job.media.find(({ storageKey }) => storageKey === key);
}

/** What the customer's copy still waits for, in the order that they are met. */
export function copyWaitsFor(
  job: Job,
  document: SignedDocument,
): 'signatures' | 'printer' | 'review' | null {
  if (!document.signatures.every((each) => inkOf(job, each)?.uploaded && each.receivedAt)) {
    return 'signatures';
  }
  if (!storedPdfOf(job, document)) return 'printer';
  return job.needsReview ? 'review' : null;
}

/** Where the customer's copy goes: an address given on site, or else the customer's own. */
export function copyAddress(job: Job, phase: Phase): string | null {
  const onSite = job[phase].formFields.customerEmail ?? job.pickup.formFields.customerEmail;
  return emailSchema.safeParse(onSite ?? job.customerEmail).data ?? null;
}
