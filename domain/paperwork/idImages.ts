import type { Media } from '../field/media';
import type { Job } from '../jobs/job';

export const ID_SIDES = ['front', 'back'] as const;
export type IdSide = (typeof ID_SIDES)[number];

export function idImageOf({ pickup, media }: Job, side: IdSide): Media | undefined {
  const mediaId = side === 'front' ? pickup.idFrontId : pickup.idBackId;
  return media.find(({ id }) => id === mediaId);
}

export const ID_RETENTION_DAYS = 90;
const RETENTION_MS = ID_RETENTION_DAYS * 24 * 60 * 60 * 1_000;

/** ID images go once their job was delivered or cancelled at this instant or earlier. */
export const retentionCutoff = (now: Date): string =>
  new Date(now.getTime() - RETENTION_MS).toISOString();

export const idsExpireAt = (closedAt: string): Date =>
  new Date(Date.parse(closedAt) + RETENTION_MS);

/** A deleted image keeps its record, with no key, so that the job does not wait for it again. */
export const DELETED_KEY = '';
export const isDeleted = ({ uploaded, storageKey }: Media): boolean =>
  uploaded && storageKey === DELETED_KEY;
