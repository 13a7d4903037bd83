import { groupBy } from '../../../domain/groupBy';
import { isDrawn, isEdit, type Write } from './write';

/** Views of the outbox that every change reads. With no signal it can hold thousands of scans. */
export function indexWrites(all: readonly Write[], deliveredIds: ReadonlySet<string>) {
  const unsent = all.filter(({ id }) => !deliveredIds.has(id));
  const jobIds = new Set<string>();
  const heads = unsent.filter(
    (write) => isEdit(write) || (!jobIds.has(write.recordId) && jobIds.add(write.recordId)),
  );
  const drawn = all.filter(
    (write) => isDrawn(write) && !(isEdit(write) && deliveredIds.has(write.id)),
  );
  return { all, unsent, heads, drawnByRecord: groupBy(drawn, (write) => write.recordId) };
}

export type WriteIndex = ReturnType<typeof indexWrites>;
