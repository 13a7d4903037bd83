import { randomUUID } from 'node:crypto';
import { foldJob } from '../../domain/field/foldJob';
import { itemsFromLines } from '../../domain/jobs/item';
import { jobOn } from './days';

/** A freshly booked job with three items, made without a server. */
export function plainJob(fields = {}) {
  const job = jobOn(1042, {
    ...{ origin: '1 Elm St', dest: '9 Pine St', originAccess: '', destAccess: '', notes: '' },
    ...{ moveType: 'local', closedAt: null, version: 1, scopeVersion: 1, reviewedVersion: 0 },
    ...fields,
  });
  const lines = [{ name: 'Chair', room: 'Kitchen', qty: 3, cuFtEach: 5 }];
  const listed = itemsFromLines(job.number, lines, randomUUID);
  return { ...job, ...foldJob(job, { listed, entries: [], stored: [] }) };
}
