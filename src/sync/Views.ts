import type { User } from '../../domain/accounts/user';
import { applyScans } from '../../domain/field/applyScans';
import { asUnsent, type FiledEntry } from '../../domain/field/entry';
import { withEntries } from '../../domain/field/foldJob';
import type { Job } from '../../domain/jobs/job';
import { matchesSearch, searchTerms } from '../../domain/search';
import type { Scene } from './edits/define';
import { kindOf } from './edits/kindOf';
import type { JobCopy } from './field/jobCopy';
import { Memo, sameItems } from './memo';
import type { Outbox } from './outbox/Outbox';
import { isEdit, isEntries, type QueuedEntries, type Write } from './outbox/write';
import type { ListRead } from './reads/listRead';
import type { ReadCache } from './reads/ReadCache';
import { companyRead, teamRead, trucksRead } from './reads/values';
import { progressOf, type Rows, type Subject, type Whole } from './records';
import type { Shelf } from './storage/Shelf';

type Lookup<Found> = (id: string) => Found | undefined;

/** What screens draw: the cache with unsent work laid over it. Unchanged things keep their identity. */
export class Views {
  readonly record: { [S in Subject]: Lookup<Whole<S>> } = {
    customer: this.edited('customer', (id) => this.cache.get('customer', id)),
    estimate: this.edited('estimate', (id) => this.cache.get('estimate', id)),
    job: this.worked(this.edited('job', (id) => this.savedJob(id))),
  };
  private readonly summary = this.edited(
    'job',
    (id) => this.cache.get('job', id) ?? this.savedJob(id),
  );
  private readonly row: { [S in Subject]: Lookup<Rows[S]> } = {
    ...this.record,
    job: (id) => (this.writesOn(id).some(isEntries) && this.record.job(id)) || this.summary(id),
  };

  constructor(
    private readonly user: User,
    private readonly cache: ReadCache,
    private readonly outbox: Outbox,
    private readonly copies: Shelf<JobCopy>,
  ) {}

  /** Falls back on what Start Pickup copied, for when the cache was lost with no signal. */
  get shared(): Omit<JobCopy, 'job'> {
    const [copy] = this.copies.all;
    return {
      company: companyRead.from(this.cache) ?? copy?.company,
      team: teamRead.from(this.cache) ?? copy?.team,
      trucks: trucksRead.from(this.cache) ?? copy?.trucks,
    };
  }

  /** The server's job as last seen. Its copy can be the newer one, after a kill or in a second tab. */
  savedJob(id: string): Job | undefined {
    const slot = this.cache.slot('wholeJob', id);
    const copied = this.copies.get(id)?.job;
    if (!slot) return copied;
    const { value: cached } = slot;
    return cached && copied && progressOf(copied) > progressOf(cached) ? copied : cached;
  }

  sceneOf(recordId: string, at: string, knownName = ''): Scene {
    const customerName = (id: string) => this.record.customer(id)?.name ?? knownName;
    return { recordId, at, user: this.user, customerName };
  }

  /** Makes a view of one list. With no signal it takes in every cached row that fits. */
  list<S extends Subject>(read: ListRead<S>): (offline: boolean) => Rows[S][] {
    const memo = new Memo<Rows[S][]>();
    return (offline) => {
      const inputs = [this.cache.revision, this.outbox.drawn, this.copies.all, offline];
      return memo.get(read.key, inputs, (previous) => {
        const rows = this.rowsOf(read, offline);
        return previous && sameItems(previous, rows) ? previous : rows;
      });
    };
  }

  private rowsOf<S extends Subject>(read: ListRead<S>, offline: boolean): Rows[S][] {
    const { subject, query } = read;
    const stored = this.cache.slot('list', read.key);
    const listedIds = new Set(stored?.value?.ids);
    // The server's list overrules what was cached before it, unless its later pages are out of reach.
    const since = stored && !(offline && stored.value?.nextCursor) ? stored.asked : 0;
    const knownIds = [...this.cache.ids(subject), ...this.copies.all.map(({ job }) => job.id)];
    const otherIds = new Set([
      ...knownIds.filter((id) => (this.cache.slot(subject, id)?.got ?? 0) >= since),
      ...this.outbox.drawn.keys(),
    ]);

    const admitted = (ids: string[]) =>
      ids.flatMap((id) => {
        const row = this.row[subject](id);
        return row && read.admits(row, this.user.id) ? [row] : [];
      });
    const terms = searchTerms(query.q);
    // A row that belongs on a later page comes with that page.
    const lastId = !offline && !terms && stored?.value?.nextCursor && stored.value.ids.at(-1);
    const last = lastId ? this.row[subject](lastId) : undefined;
    const others = admitted([...otherIds].filter((id) => !listedIds.has(id)))
      .filter((row) => !terms || matchesSearch(terms, read.searchable(row)))
      .filter((row) => !last || this.outbox.drawn.has(row.id) || read.compare(row, last) <= 0)
      .sort(read.compare);
    const rows = [...others, ...admitted([...listedIds])];
    const isAsListed = others.length === 0 && (this.cache.lastHeard[subject] ?? 0) < since;
    // A search keeps the server's ranking.
    return query.q || isAsListed ? rows : rows.sort(read.compare);
  }

  private writesOn(id: string): readonly Write[] {
    return this.outbox.drawn.get(id) ?? [];
  }

  private edited<S extends Subject, Saved extends Rows[S]>(subject: S, saved: Lookup<Saved>) {
    type Drawn = Saved | Whole<S> | undefined;
    const memo = new Memo<Drawn>();
    return (id: string): Drawn => {
      const base = saved(id);
      const edits = this.writesOn(id)
        .filter(isEdit)
        .filter((edit) => edit.subject === subject);
      if (edits.length === 0) return base;
      return memo.get(id, [base, ...edits], () =>
        edits.reduce<Drawn>((record, edit) => {
          const kind = kindOf(subject, edit.kind);
          const scene = this.sceneOf(id, edit.at, edit.title.name);
          if ('build' in kind) return record ?? kind.build(edit.input, scene);
          if (!record) return record;
          // The edit may hide someone's newer value, so what is built on it must conflict too.
          const version = Math.min(record.version, edit.version);
          return { ...record, ...kind.change(record, edit.input, scene), version };
        }, base),
      );
    };
  }

  private worked(edited: Lookup<Job>): Lookup<Job> {
    const memo = new Memo<Job>();
    return (id) => {
      const job = edited(id);
      const writes = this.writesOn(id).filter(isEntries);
      if (!job || writes.length === 0) return job;
      const inputs = [job, ...writes];
      return memo.get(id, inputs, (previous, previousInputs) => {
        // With no signal the writes only accumulate, so each scan extends the previous result.
        const canExtend =
          previous && sameItems(previousInputs, inputs.slice(0, previousInputs.length));
        const scannedJob = canExtend
          ? applyScans(previous, this.getEntries(writes.slice(previousInputs.length - 1)))
          : applyScans(job, this.getEntries(writes));
        return scannedJob ?? withEntries(job, this.getEntries(writes));
      });
    };
  }

  private getEntries(writes: readonly QueuedEntries[]): FiledEntry[] {
    return writes.flatMap(({ entries }) => entries.map((entry) => asUnsent(entry, this.user.id)));
  }
}
