import { jobSummarySchema } from '../../../domain/jobs/job';
import { jobAllows } from '../../../domain/jobs/states';
import { listResourceIds } from '../../../domain/schedule/conflicts';
import type { ScheduleQuery } from '../../../domain/schedule/query';
import { timeOffSchema } from '../../../domain/schedule/timeOff';
import { hasTripBetween, tripsOf } from '../../../domain/schedule/trips';
import type { JobRow } from '../../../server/jobs/store';
import type { ScheduleStore } from '../../../server/schedule/store';
import type { TimeOffStore } from '../../../server/timeOff/store';
import { ownedBy } from './select';
import type { Tables } from './tables';

export const summariesWhere = (
  { jobs, customers }: Tables,
  companyId: string,
  test: (row: JobRow) => boolean,
) =>
  jobs
    .where((row) => row.companyId === companyId && test(row))
    .sort((a, b) => a.date.localeCompare(b.date) || a.number - b.number)
    .map((row) => {
      const { name, phone } = customers.at(row.customerId);
      return jobSummarySchema.parse({ ...row, customerName: name, customerPhone: phone });
    });

export function scheduleStore(tables: Tables): ScheduleStore {
  const summaries = async (companyId: string, test: (row: JobRow) => boolean) =>
    summariesWhere(tables, companyId, test);
  const inRange = (companyId: string, { from, to }: ScheduleQuery) =>
    summaries(companyId, (row) => hasTripBetween(row, from, to));

  return {
    listSerializedJobs: async (companyId, range) =>
      (await inRange(companyId, range)).map((job) => JSON.stringify(job)),
    async findSlots(companyId, range, resourceIds) {
      const jobs = await inRange(companyId, range);
      return jobs.filter((job) => listResourceIds(job).some((id) => resourceIds.includes(id)));
    },
    openJobsWith: (companyId, id) =>
      summaries(
        companyId,
        (row) =>
          jobAllows(row.status, 'planDelivery') &&
          tripsOf(row).some((trip) => trip.truckId === id || trip.crewIds.includes(id)),
      ),
  };
}

export const timeOffStore = ({ timeOff }: Tables): TimeOffStore => ({
  list: async (companyId, from) =>
    timeOff
      .where((row) => row.companyId === companyId && row.to >= from)
      .sort((a, b) => a.from.localeCompare(b.from))
      .map((row) => timeOffSchema.parse(row)),
  add: async (row) => timeOff.put(row.id, row),
  async remove(companyId, id) {
    const row = ownedBy(companyId, timeOff.get(id));
    if (row) timeOff.put(id, undefined);
    return row;
  },
});
