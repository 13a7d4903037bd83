import { can } from '../../domain/permissions';
import { unansweredSince, undeliveredSince, type LooseEnds } from '../../domain/today/looseEnds';
import { wallClock } from '../../domain/zones';
import { readCompany } from '../companies/readCompany';
import type { View } from '../writes/work';

/** A rep follows up their own estimates, and an admin everyone's. */
export async function readLooseEnds(view: View, now: Date): Promise<LooseEnds> {
  const { stores, user } = view;
  const today = wallClock(now, (await readCompany(view)).timeZone).date;
  const repId = can(user, 'manageCompany') ? null : user.id;
  const [jobs, estimates] = await Promise.all([
    stores.looseEnds.jobs(user.companyId, { today, dueBy: undeliveredSince(today) }),
    can(user, 'editEstimates')
      ? stores.looseEnds.estimates(user.companyId, unansweredSince(now), repId)
      : [],
  ]);
  return { jobs, estimates };
}
