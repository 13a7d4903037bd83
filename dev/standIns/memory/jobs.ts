import { foldJob } from '../../../domain/field/foldJob';
import { mediaSchema } from '../../../domain/field/media';
import { createJobDelta } from '../../../domain/jobs/delta';
import { jobSummarySchema, quoteSchema } from '../../../domain/jobs/job';
import { isOnEitherCrew } from '../../../domain/permissions';
import { hasTripBetween } from '../../../domain/schedule/trips';
import { matchesSearch } from '../../../domain/search';
import type { JobFilter, JobRow, JobStore } from '../../../server/jobs/store';
import { is, ownedBy, sliceOf } from './select';
import type { Tables } from './tables';

export function jobStore(tables: Tables): JobStore {
  const { jobs, customers, crewHistory, inventories, timelines } = tables;

  function withCustomer(row: JobRow) {
    const { name, phone, email } = customers.at(row.customerId);
    return { ...row, customerName: name, customerPhone: phone, customerEmail: email };
  }

  const matches = (row: JobRow, { status, customerId, from, to, crewId, search, ids }: JobFilter) =>
    (!ids || ids.includes(row.id)) &&
    is(status, row.status) &&
    is(customerId, row.customerId) &&
    hasTripBetween(crewId ? row : { ...row, deliveryDate: null }, from, to) &&
    (!crewId || isOnEitherCrew(crewId, row)) &&
    (!search || matchesSearch(search, { ...customers.at(row.customerId), jobNumber: row.number }));

  return {
    async find(companyId, id) {
      const row = ownedBy(companyId, jobs.get(id));
      if (!row) return undefined;
      const quote = quoteSchema.parse(tables.estimates.at(row.estimateId));
      const stored = tables.media
        .where((file) => file.jobId === id)
        .map((file) => mediaSchema.parse({ ...file, uploaded: true }));
      return {
        job: { ...withCustomer(row), quote, timeline: timelines.at(id) },
        file: { listed: inventories.at(id), entries: tables.entries.get(id) ?? [], stored },
      };
    },
    async findDelta(companyId, id, baseline) {
      const row =
        baseline.knownVersion === jobs.get(id)?.version
          ? await this.find(companyId, id)
          : undefined;
      return row && createJobDelta({ ...row.job, ...foldJob(row.job, row.file) }, baseline);
    },
    async list(companyId, filter, slice) {
      const rows = jobs.where((row) => row.companyId === companyId && matches(row, filter));
      return sliceOf(rows, (row) => [row.date, row.number], filter.from ? 1 : -1, slice).map(
        (row) => jobSummarySchema.parse(withCustomer(row)),
      );
    },
    add: async (job) => jobs.put(job.id, job),
    update: async (job) => jobs.put(job.id, { ...job, conflicts: jobs.at(job.id).conflicts }),
    setConflicts: async (id, conflicts) => jobs.patch(id, { conflicts }),
    setInventory: async (id, listed) => inventories.put(id, listed),
    addToTimeline: async (id, event) => timelines.put(id, [...(timelines.get(id) ?? []), event]),
    crewOf: async (id) => jobs.at(id),
    rememberCrew: async (id, userIds) =>
      crewHistory.put(id, [...(crewHistory.get(id) ?? []), ...userIds]),
    wasEverOnCrew: async (id, userId) => crewHistory.get(id)?.includes(userId) ?? false,
  };
}
