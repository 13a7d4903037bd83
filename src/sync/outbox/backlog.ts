import type { Failure } from '../failure';
import type { Outbox } from './Outbox';
import type { QueuedUpload, Uploads } from './Uploads';
import type { Worker } from './Worker';
import { isEdit, type Write } from './write';

/** One person's unsent work, and what sends it. */
export interface SendQueue {
  outbox: Outbox;
  uploads: Uploads;
  worker: Worker;
}

/** `behind`: it was made on top of a write that is still unsent. */
export type Standing = 'sending' | 'next' | 'behind' | 'noSignal' | 'retrying';

export interface WaitingWrite {
  write: Write;
  /** For field work, how many entries it stands for. */
  entryCount: number;
  standing: Standing;
}

export interface JobUploads {
  jobId: string;
  jobNumber: number;
  left: number;
  /** How much of those is already on its way, in files. */
  underWay: number;
  standing: Standing;
}

/** What is waiting to be sent and why, in the form that a person is shown. */
export function backlogOf({ outbox, uploads, worker }: SendQueue, online: boolean) {
  function standingOf(ids: string[]): Standing {
    if (!online) return 'noSignal';
    if (ids.some((id) => worker.underWay.has(id))) return 'sending';
    return ids.some((id) => worker.setbacks.has(id)) ? 'retrying' : 'next';
  }

  const writes = outbox.heads.map((write): WaitingWrite => {
    const batch = isEdit(write) ? [] : outbox.entriesOf(write.recordId);
    const isBehind = online && outbox.blockersOf(write).length > 0;
    return {
      write,
      entryCount: batch.reduce((sum, { entries }) => sum + entries.length, 0),
      standing: isBehind ? 'behind' : standingOf([write.id]),
    };
  });

  const files = uploads.all.filter(({ refusal }) => !refusal);
  const jobs = new Map(files.map(({ jobId, jobNumber }) => [jobId, jobNumber]));
  return {
    hasWaiting: files.length > 0 || outbox.heads.some(({ refusal }) => !refusal),
    hasRefused: [...outbox.heads, ...uploads.all].some(({ refusal }) => refusal),
    writes: writes.filter(({ write }) => !write.refusal),
    refusedWrites: writes.filter(({ write }) => write.refusal),
    refusedUploads: uploads.all.filter(isRefused),
    uploads: [...jobs].map(([jobId, jobNumber]): JobUploads => {
      const ids = files.filter((file) => file.jobId === jobId).map(({ mediaId }) => mediaId);
      const underWay = ids.reduce((sum, id) => sum + (worker.progress.get(id) ?? 0), 0);
      return { jobId, jobNumber, left: ids.length, underWay, standing: standingOf(ids) };
    }),
    /** Why the server, though it answers, is not taking something just now. */
    setback: online ? [...worker.setbacks.values()].at(-1)?.failure : undefined,
  };
}
export type Backlog = ReturnType<typeof backlogOf>;

type RefusedUpload = QueuedUpload & { refusal: Failure };
const isRefused = (upload: QueuedUpload): upload is RefusedUpload => upload.refusal !== undefined;

/** All of one job's unsent field entries count as one. */
export const sizeOf = ({ outbox, uploads }: SendQueue): number =>
  outbox.heads.length + uploads.all.length;
