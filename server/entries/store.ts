import type { FiledEntry } from '../../domain/field/entry';

export interface EntryStore {
  /** Puts the entries at the end of the job's log, in order. One already there moves to the end. */
  append(jobId: string, entries: readonly FiledEntry[]): Promise<void>;
}
