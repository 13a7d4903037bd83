import { isCounted, type Fact, type FiledEntry, type Phase } from './entry';
import type { Media } from './media';

export type NamedFile = Pick<Media, 'id' | 'kind' | 'itemId'>;

/** The file that an entry promises. It is uploaded apart, and may follow much later. */
export function fileNamedBy(fact: Fact): NamedFile | null {
  switch (fact.type) {
    case 'photo':
      return { id: fact.mediaId, kind: 'photo', itemId: fact.itemId };
    case 'id_image':
      return fact.mediaId ? { id: fact.mediaId, kind: `id_${fact.side}`, itemId: null } : null;
    case 'signed':
      return { id: fact.mediaId, kind: 'signature', itemId: null };
    default:
      return null;
  }
}

/** Every file of a job, arrived or still to come. Retakes and voided signatures stay on file. */
export function foldMedia(
  jobId: string,
  stored: readonly Media[],
  entries: readonly FiledEntry[],
): Media[] {
  const unnamed = new Map(stored.map((file) => [file.id, file]));
  const named = new Map<string, Media>();
  for (const entry of entries) {
    const file = fileNamedBy(entry);
    if (!file || named.has(file.id)) continue;
    const awaited = { ...file, jobId, storageKey: '', uploaded: false };
    const taken = { createdAt: entry.at, takenBy: entry.userId };
    named.set(file.id, { ...(unnamed.get(file.id) ?? awaited), ...taken });
    unnamed.delete(file.id);
  }
  return [...named.values(), ...unnamed.values()];
}

/** The photos on show for a phase. One that was uploaded with no entry belongs to the pickup. */
export function photosOf(
  phase: Phase,
  media: readonly Media[],
  entries: readonly FiledEntry[],
): Media[] {
  const shown = new Map<string, boolean>();
  for (const entry of entries) {
    if (entry.type === 'photo') shown.set(entry.mediaId, entry.phase === phase && isCounted(entry));
    if (entry.type === 'photo_removed' && isCounted(entry)) shown.set(entry.mediaId, false);
  }
  return media.filter(({ id, kind }) => kind === 'photo' && (shown.get(id) ?? phase === 'pickup'));
}
