import { signedDocumentPage } from '../../documents/signedDocument';
import type { Item } from '../../domain/jobs/item';
import type { Job } from '../../domain/jobs/job';
import { inkOf, storedPdfOf, type SignedDocument } from '../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { useDevice } from '../context/DeviceProvider';
import type { PrintableDocument } from '../device/Device';
import { getEvidenceFile, getPrinterState, getStoredPdf, mailCopy } from '../services/documents';
import { valueRead } from '../sync/reads/values';
import { useCompany } from './useCompany';
import { useInlineMedia } from './useMediaUri';
import { useOnlineCall } from './useOnlineCall';
import { useCachedRead } from './useRead';

/** A job's signed documents. On the tablet where one was signed, neither call needs signal. */
export function useSignedPaper(job: Job) {
  const { sharing } = useDevice();
  const inline = useInlineMedia();
  const fetchPdf = useOnlineCall(getStoredPdf);
  const logo = useCompany().data?.logo ?? null;

  async function layOut(document: SignedDocument): Promise<PrintableDocument> {
    const snapshot = readSnapshot(document.snapshot);
    if (!snapshot) throw new Error('The signed text is in an unknown format.');
    const inks = new Map<string, string>();
    for (const ink of document.signatures.flatMap((each) => inkOf(job, each) ?? [])) {
      // One that is still on another tablet is left out, and the page says so.
      const uri = await (ink.uploaded ? inline(ink) : inline(ink).catch(() => null));
      if (uri) inks.set(ink.id, uri);
    }
    return { name: document.name, html: signedDocumentPage({ document, snapshot, inks, logo }) };
  }

  /** The PDF on file if it can be had, and otherwise one made here from the same signed text. */
  async function share(document: SignedDocument): Promise<void> {
    const stored = storedPdfOf(job, document);
    const pdf = stored && (await fetchPdf(stored.id).catch(() => null));
    if (pdf) await sharing.shareFile({ ...pdf, name: `${document.name}.pdf` });
    else await sharing.sharePdf(await layOut(document));
  }

  return { layOut, share };
}

export function useEvidenceFile(job: Job): (item?: Item) => Promise<void> {
  const { sharing } = useDevice();
  const fetchPdf = useOnlineCall(getEvidenceFile);
  return async (item) => {
    const name = `Evidence file ${job.number}${item ? ` item ${item.number}` : ''}.pdf`;
    await sharing.shareFile({ ...(await fetchPdf(job.id, item?.id)), name });
  };
}

export const useMailCopy = () => useOnlineCall(mailCopy, 'mail');

const printerRead = valueRead('printer', ['job'], getPrinterState);

/** Why the server can make no PDF at present, if it cannot. */
export function usePrinterTrouble(isWanted: boolean): string | undefined {
  const state = useCachedRead(isWanted ? printerRead : null).data;
  return state === 'ok' ? undefined : state;
}
