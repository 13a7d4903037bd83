import type { Media } from '../../domain/field/media';

export interface MediaRow extends Omit<Media, 'uploaded'> {
  companyId: string;
  contentType: string;
  bytes: number;
  sha256: string;
}

export interface MediaStore {
  find(companyId: string, id: string): Promise<MediaRow | undefined>;
  /** False if the id is taken. */
  add(file: MediaRow): Promise<boolean>;
}

export const thumbnailKey = (storageKey: string): string => `${storageKey}.thumb.jpg`;
