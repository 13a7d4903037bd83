import { isIdImage } from '../../../domain/field/media';
import type { EntryStore } from '../../../server/entries/store';
import { DELETED, type MediaStore } from '../../../server/media/store';
import { ownedBy, sliceOf } from './select';
import type { Tables } from './tables';

export const entryStore = ({ entries }: Tables): EntryStore => ({
  async append(jobId, filed) {
    const moved = new Set(filed.map(({ id }) => id));
    const staying = (entries.get(jobId) ?? []).filter(({ id }) => !moved.has(id));
    entries.put(jobId, [...staying, ...filed]);
  },
});

export const mediaStore = ({ media, jobs }: Tables): MediaStore => ({
  find: async (companyId, id) => ownedBy(companyId, media.get(id)),
  listOfCompany: async (companyId, slice) =>
    sliceOf(
      media.where((file) => file.companyId === companyId),
      (file) => [file.id],
      1,
      slice,
    ).map((file) => ({ ...file, jobNumber: jobs.at(file.jobId).number })),
  add: async (file) => media.insert(file.id, file),
  idImagesOfJobsClosedBy: async (instant, limit) =>
    media
      .where(({ kind, storageKey, jobId }) => {
        const { closedAt } = jobs.at(jobId);
        return (
          isIdImage(kind) &&
          storageKey !== DELETED.storageKey &&
          closedAt !== null &&
          closedAt <= instant
        );
      })
      .slice(0, limit),
  markDeleted: async (id) => media.patch(id, DELETED),
});
