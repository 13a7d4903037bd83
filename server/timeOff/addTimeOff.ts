import { randomUUID } from 'node:crypto';
import { covers, type NewTimeOff, type TimeOff } from '../../domain/schedule/timeOff';
import { notFound } from '../errors';
import type { Work } from '../writes/work';

/** Days that are off already add nothing, so a request can be repeated. */
export async function addTimeOff(work: Work, { userId, from, to }: NewTimeOff): Promise<TimeOff> {
  const { stores, companyId } = work;
  await work.hold(userId);
  if (!(await stores.users.list(companyId)).some(({ id }) => id === userId)) throw notFound('user');

  const earlier = (await stores.timeOff.list(companyId, to)).find(
    (days) => days.userId === userId && covers(days, from),
  );
  if (earlier) return earlier;

  const added = { id: randomUUID(), userId, from, to };
  await stores.timeOff.add({ ...added, companyId });
  work.changed('user', userId);
  return added;
}
