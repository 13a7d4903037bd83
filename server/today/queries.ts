import { and, asc, desc, eq, inArray, lt, lte, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { JobStatus } from '../../domain/jobs/states';
import { MOST_OF_A_KIND } from '../../domain/today/looseEnds';
import type { Db } from '../db/drizzle';
import { hasConflicts, jobs } from '../db/schema/jobs';
import { customers, estimates } from '../db/schema/sales';
import { selectSummaries, unwrapSummaries } from '../jobs/selections';
import type { LooseEndStore } from './store';

const [companyId, today] = [sql.placeholder('companyId'), sql.placeholder('today')];
const lastDay = sql`coalesce(${jobs.deliveryDate}, ${jobs.date})`;

export function looseEndQueries(db: Db): LooseEndStore {
  // Each kind walks an index in order and stops early, however many jobs the company has had.
  const firstIds = (order: typeof asc, ...conditions: SQL[]) =>
    db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(eq(jobs.companyId, companyId), ...conditions))
      .orderBy(order(jobs.date))
      .limit(MOST_OF_A_KIND);
  const leftAs = (status: JobStatus, ...more: SQL[]) =>
    firstIds(desc, eq(jobs.status, status), lt(jobs.date, today), ...more);

  const ids = unionAll(
    firstIds(desc, sql`${jobs.needsReview}`),
    firstIds(asc, hasConflicts(jobs), sql`${lastDay} >= ${today}`),
    leftAs('booked'),
    leftAs('assigned'),
    leftAs('picked_up', sql`${lastDay} <= ${sql.placeholder('dueBy')}`),
  );
  const looseJobs = selectSummaries(db).where(inArray(jobs.id, ids)).prepare('loose_jobs');

  const { id, moveDate, total, sentAt, createdBy } = estimates;
  const unanswered = db
    .select({ id, moveDate, total, sentAt, customerName: customers.name })
    .from(estimates)
    .innerJoin(customers, eq(customers.id, estimates.customerId))
    .where(
      and(
        eq(estimates.companyId, companyId),
        sql`${estimates.status} = 'sent'`,
        lte(sentAt, sql.placeholder('sentBefore')),
        eq(createdBy, sql`coalesce(${sql.placeholder('repId')}, ${createdBy})`),
      ),
    )
    .orderBy(desc(sentAt))
    .limit(MOST_OF_A_KIND)
    .prepare('unanswered_estimates');

  return {
    jobs: (companyId, days) => unwrapSummaries(looseJobs.execute({ companyId, ...days })),
    estimates: (companyId, sentBefore, repId) =>
      unanswered.execute({ companyId, sentBefore, repId }),
  };
}
