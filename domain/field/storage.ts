const MB = 1024 * 1024;
// The ID, the signatures, the entries and some free photos, with room to spare.
const BASE_MB = 50;
const PHOTO_MB = 1;
const MOST_PHOTOS = 450;

/** Null if a job worked with no signal would fit on the device, with a photo of each item. */
export function storageShortfall({ itemCount }: { itemCount: number }, freeBytes: number) {
  const neededMb = BASE_MB + Math.min(itemCount, MOST_PHOTOS) * PHOTO_MB;
  const freeMb = Math.floor(freeBytes / MB);
  return freeMb < neededMb ? { freeMb, neededMb } : null;
}
