import { can } from '../../domain/permissions';
import { searchTerms } from '../../domain/search';
import type { Rows, Subject } from '../sync/records';
import { useCustomers } from './useCustomers';
import { useEstimates } from './useEstimates';
import { useJobs } from './useJobs';
import { useUser } from './useSession';

export type Hit = { [S in Subject]: { subject: S; record: Rows[S] } }[Subject];

/** One search over all that the user may read. A job's own number puts jobs first. */
export function useSearchEverywhere(q: string) {
  const user = useUser();
  const terms = searchTerms(q);
  const enabled = terms !== undefined;
  const customers = useCustomers({ q }, { enabled: enabled && can(user, 'editCustomers') });
  const jobs = useJobs({ q }, { enabled });
  const estimates = useEstimates({ q }, { enabled: enabled && can(user, 'readEstimates') });
  const lists = [customers, jobs, estimates];

  const hits: Record<Subject, Hit[]> = {
    customer: customers.items.map((record) => ({ subject: 'customer', record })),
    job: jobs.items.map((record) => ({ subject: 'job', record })),
    estimate: estimates.items.map((record) => ({ subject: 'estimate', record })),
  };
  const isJobNumber = jobs.items.some(({ number }) => number === terms?.jobNumber);
  const order: Subject[] = isJobNumber
    ? ['job', 'customer', 'estimate']
    : ['customer', 'job', 'estimate'];

  return {
    groups: order.map((subject) => ({ subject, hits: hits[subject] })),
    provisional: lists.some((list) => list.provisional),
    failure: lists.find((list) => list.failure)?.failure,
    refresh: () => Promise.all(lists.map((list) => list.refresh())),
  };
}
