import type { Media } from '../../domain/field/media';
import { DELETED_KEY } from '../../domain/paperwork/idImages';
import type { FileStore } from '../files/FileStore';
import type { Slice } from '../http/paging';

export interface MediaRow extends Omit<Media, 'uploaded'> {
  companyId: string;
  contentType: string;
  bytes: number;
  sha256: string;
}

export interface MediaStore {
  find(companyId: string, id: string): Promise<MediaRow | undefined>;
  /** By id. */
  listOfCompany(
    companyId: string,
    slice: Slice<[id: string]>,
  ): Promise<(MediaRow & { jobNumber: number })[]>;
  /** False if the id is taken. */
  add(file: MediaRow): Promise<boolean>;
  /** In any company, and only those not yet deleted. */
  idImagesOfJobsClosedBy(instant: string, limit: number): Promise<MediaRow[]>;
  markDeleted(id: string): Promise<void>;
}

/** What is left in the record of a deleted ID image. */
export const DELETED = { storageKey: DELETED_KEY, bytes: 0, sha256: '' };

export const thumbnailKey = (storageKey: string): string => `${storageKey}.thumb.jpg`;

export async function removeWithThumbnail(files: FileStore, storageKey: string): Promise<void> {
  await Promise.all([files.remove(storageKey), files.remove(thumbnailKey(storageKey))]);
}
