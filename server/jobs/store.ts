import type { FieldFile } from '../../domain/field/foldJob';
import type { JobBaseline, JobDelta } from '../../domain/jobs/delta';
import type { ListedItem } from '../../domain/jobs/item';
import type { Job, JobQuery, JobSummary } from '../../domain/jobs/job';
import type { TimelineEvent } from '../../domain/jobs/timeline';
import type { Staffed } from '../../domain/permissions';
import type { Conflict } from '../../domain/schedule/conflicts';
import type { SearchTerms } from '../../domain/search';
import type { Slice } from '../http/paging';

/** A job without the parts that only the fold gives. */
export type UnfoldedJob = Omit<
  Job,
  'items' | 'removedItems' | 'pickup' | 'delivery' | 'entries' | 'media' | 'review'
>;

export type JobRow = Omit<
  UnfoldedJob,
  `customer${'Name' | 'Phone' | 'Email'}` | 'quote' | 'timeline'
>;

export type JobKey = [date: string, number: number];

export interface JobFilter extends Omit<JobQuery, 'q' | 'cursor' | 'mine'> {
  /** On either trip. The dates then match a delivery's too. */
  crewId?: string;
  search?: SearchTerms;
  ids?: string[];
}

export interface JobStore {
  find(companyId: string, id: string): Promise<{ job: UnfoldedJob; file: FieldFile } | undefined>;
  /** Equivalent to `createJobDelta`, without reading the inventory or the earlier entries. */
  findDelta(companyId: string, id: string, baseline: JobBaseline): Promise<JobDelta | undefined>;
  /** Runs forward from `filter.from`, or else backward from the latest date. */
  list(companyId: string, filter: JobFilter, slice: Slice<JobKey>): Promise<JobSummary[]>;
  add(job: JobRow): Promise<void>;
  /** Leaves `conflicts` alone, which a write to a neighbouring job may have changed. */
  update(job: JobRow): Promise<void>;
  setConflicts(id: string, conflicts: Conflict[]): Promise<void>;
  setInventory(id: string, listed: readonly ListedItem[]): Promise<void>;
  addToTimeline(id: string, event: TimelineEvent): Promise<void>;
  crewOf(id: string): Promise<Staffed>;
  rememberCrew(id: string, userIds: readonly string[]): Promise<void>;
  wasEverOnCrew(id: string, userId: string): Promise<boolean>;
}
