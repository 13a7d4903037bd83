import type { User } from '../../domain/accounts/user';
import { applyScans } from '../../domain/field/applyScans';
import type { Entry, HoldReason } from '../../domain/field/entry';
import { withEntries } from '../../domain/field/foldJob';
import type { EntriesReceipt, Job } from '../../domain/jobs/job';
import { canReadJob, canWorkPhase, isOnEitherCrew } from '../../domain/permissions';
import { followUpDocuments } from '../documents/followUp';
import { notAllowed } from '../errors';
import { assertItemsFit, holdJob, saveJob } from '../jobs/revise';
import { rescheduling } from '../jobs/schedule';
import type { Work } from '../writes/work';
import { milestonesBetween } from './milestones';

/** Entries are facts, so they are stored whatever has become of the job or of its crew. */
export async function fileEntries(
  work: Work,
  jobId: string,
  entries: readonly Entry[],
): Promise<EntriesReceipt> {
  // Finishing a trip clears its conflicts. Other entries need not wait for the schedule lock.
  const job = entries.some(({ type }) => type === 'finished')
    ? await rescheduling(work, jobId, (before) => appendEntries(work, before, entries))
    : await appendEntries(work, await holdJob(work, jobId), entries);
  return {
    acceptedIds: entries.map(({ id }) => id),
    job: canReadJob(work.user, job) ? job : undefined,
  };
}

async function appendEntries(work: Work, before: Job, entries: readonly Entry[]): Promise<Job> {
  const { stores, user, now } = work;
  const mayFile =
    isOnEitherCrew(user.id, before) || (await stores.jobs.wasEverOnCrew(before.id, user.id));
  if (!mayFile) throw notAllowed();

  const filing = {
    userId: user.id,
    receivedAt: now,
    verdict: null,
  };
  const filedEntries = entries.map((entry) => ({
    ...entry,
    ...filing,
    heldFor: holdReason(user, before, entry),
  }));
  let job = applyScans(before, filedEntries) ?? withEntries(before, filedEntries);
  const fresh = job.entries.slice(before.entries.length);
  if (fresh.length > 0) {
    const grew = everListed(job) > everListed(before);
    if (grew) assertItemsFit(job, 'entries');
    const version = before.version + (grew || job.status !== before.status ? 1 : 0);
    [, job] = await Promise.all([
      stores.entries.append(job.id, fresh),
      saveJob(work, { ...job, version }, milestonesBetween(before, job)),
    ]);
    await followUpDocuments(work, before, job);
  }
  return job;
}

const everListed = (job: Job) => job.items.length + job.removedItems.length;

function holdReason(user: User, job: Job, { phase }: Entry): HoldReason | null {
  if (job.status === 'cancelled') return 'job_cancelled';
  return user.active && canWorkPhase(user, job, phase) ? null : 'taken_off';
}
