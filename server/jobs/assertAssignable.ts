import type { JobChanges } from '../../domain/jobs/edit';
import type { Job } from '../../domain/jobs/job';
import { can } from '../../domain/permissions';
import { problem } from '../../domain/problems';
import { found, invalidInput } from '../errors';
import { readTruck } from '../trucks/readTrucks';
import type { View } from '../writes/work';

const FIELDS_OF_TRIPS = [
  { truck: 'truckId', crew: 'crewIds', lead: 'leadId' },
  { truck: 'deliveryTruckId', crew: 'deliveryCrewIds', lead: 'deliveryLeadId' },
] as const;

/** Checks only what is new on the job, so that someone who has since left blocks no other change. */
export async function assertAssignable(
  view: View,
  before: Job,
  changes: JobChanges,
): Promise<void> {
  const team = await view.stores.users.list(view.user.companyId);
  const teammate = (id: string) =>
    found(
      team.find((person) => person.id === id),
      'user',
    );

  for (const { truck, crew, lead } of FIELDS_OF_TRIPS) {
    const { [truck]: truckId, [crew]: crewIds = before[crew], [lead]: leadId } = changes;
    if (truckId && truckId !== before[truck]) {
      const { name, active } = await readTruck(view, truckId);
      if (!active) throw invalidInput({ [truck]: problem('truckRetired', { name }) });
    }
    for (const person of crewIds.filter((id) => !before[crew].includes(id)).map(teammate)) {
      if (!person.active || !can(person, 'joinCrew')) {
        throw invalidInput({ [crew]: problem('notForCrew', { name: person.name }) });
      }
    }
    if (leadId && !crewIds.includes(teammate(leadId).id)) {
      throw invalidInput({ [lead]: problem('leadNotOnCrew') });
    }
  }
}
