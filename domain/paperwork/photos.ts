import type { Phase } from '../field/entry';
import type { Media } from '../field/media';
import { handlingOf } from '../field/work';
import type { Job } from '../jobs/job';

/** The photos on show for one item or, with no item, for the job as a whole. */
export function photosFor(job: Job, phase: Phase, itemId: string | null): Media[] {
  const item = job.items.find(({ id }) => id === itemId);
  const { photoIds } = item ? handlingOf(item, phase) : job[phase];
  return photoIds.flatMap((photoId) => job.media.find(({ id }) => id === photoId) ?? []);
}
