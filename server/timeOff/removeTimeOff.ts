import { found } from '../errors';
import type { Work } from '../writes/work';

export async function removeTimeOff(work: Work, id: string): Promise<void> {
  const { userId } = found(await work.stores.timeOff.remove(work.companyId, id), 'time off');
  work.changed('user', userId);
}
