import type { EntryStore } from '../../../server/entries/store';
import type { MediaStore } from '../../../server/media/store';
import { ownedBy } from './select';
import type { Tables } from './tables';

export const entryStore = ({ entries }: Tables): EntryStore => ({
  async append(jobId, filed) {
    const moved = new Set(filed.map(({ id }) => id));
    const staying = (entries.get(jobId) ?? []).filter(({ id }) => !moved.has(id));
    entries.put(jobId, [...staying, ...filed]);
  },
});

export const mediaStore = ({ media }: Tables): MediaStore => ({
  find: async (companyId, id) => ownedBy(companyId, media.get(id)),
  add: async (file) => media.insert(file.id, file),
});
