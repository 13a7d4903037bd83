import type { JobChanges } from '../../domain/jobs/edit';
import type { Job } from '../../domain/jobs/job';
import { can } from '../../domain/permissions';
import { found, invalidInput } from '../errors';
import { readTruck } from '../trucks/readTrucks';
import type { View } from '../writes/work';

/** Checks only what is new on the job, so that someone who has since left blocks no other change. */
export async function assertAssignable(
  view: View,
  before: Job,
  { truckId, crewIds = before.crewIds, leadId }: JobChanges,
): Promise<void> {
  if (truckId && truckId !== before.truckId) {
    const truck = await readTruck(view, truckId);
    if (!truck.active) throw invalidInput({ truckId: `${truck.name} is retired.` });
  }

  const team = await view.stores.users.list(view.user.companyId);
  const teammate = (id: string) =>
    found(
      team.find((person) => person.id === id),
      'user',
    );
  for (const person of crewIds.filter((id) => !before.crewIds.includes(id)).map(teammate)) {
    if (!person.active || !can(person, 'joinCrew')) {
      throw invalidInput({ crewIds: `${person.name} cannot be put on a crew.` });
    }
  }
  if (leadId && !crewIds.includes(teammate(leadId).id)) {
    throw invalidInput({ leadId: 'The crew lead must be on the crew.' });
  }
}
