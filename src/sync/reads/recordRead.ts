import { getCustomer } from '../../services/customers';
import { getEstimate } from '../../services/estimates';
import { getJob } from '../../services/jobs';
import { failureOf, isFinal } from '../failure';
import type { Subject } from '../records';
import type { Read } from './Reads';

const GET = { customer: getCustomer, estimate: getEstimate, job: getJob };

export const recordRead = (subject: Subject, id: string): Read => ({
  key: `${subject}/${id}`,
  // Only a job has more to it than its row.
  staleAfter: (change) => change.id === id && (subject === 'job' || !change.row),
  // This device's own scans and uploads each change the job, so re-reads are throttled meanwhile.
  isEager: ({ outbox, uploads }) =>
    !outbox.drawn.has(id) && !uploads.all.some(({ jobId }) => jobId === id),
  async fetch({ api, cache, outbox }) {
    if (outbox.isCreating(id)) return;
    const asked = cache.tick();
    try {
      cache.learn(subject, await GET[subject](api, id, cache.getBaselineJob(id)), asked);
    } catch (error) {
      if (isFinal(failureOf(error))) cache.forget(subject, id, asked);
      throw error;
    }
  },
});
