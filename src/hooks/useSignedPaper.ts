import { signedDocumentPage } from '../../documents/signedDocument';
import type { Job } from '../../domain/jobs/job';
import { inkOf, type SignedDocument } from '../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import type { PrintableDocument } from '../device/Device';
import { useCompany } from './useCompany';
import { useInlineMedia } from './useMediaUri';

/** Lays out a signed document on this device, which needs no signal where it was signed. */
export function useSignedPaper(job: Job): (document: SignedDocument) => Promise<PrintableDocument> {
  const inline = useInlineMedia();
  const logo = useCompany().data?.logo ?? null;

  return async (document) => {
    const snapshot = readSnapshot(document.snapshot);
    if (!snapshot) throw new Error('The signed text is in an unknown format.');
    const inks = new Map<string, string>();
    for (const ink of document.signatures.flatMap((each) => inkOf(job, each) ?? [])) {
      // One that is still on another tablet is left out, and the page says so.
      const uri = await (ink.uploaded ? inline(ink) : inline(ink).catch(() => null));
      if (uri) inks.set(ink.id, uri);
    }
    return { name: document.name, html: signedDocumentPage({ document, snapshot, inks, logo }) };
  };
}
