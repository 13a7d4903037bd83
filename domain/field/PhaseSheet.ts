import type { ListedItem } from '../jobs/item';
import { breaksEndedAt, openBreak } from './breaks';
import type { EntryOf, FiledEntry, Phase } from './entry';
import { blankRecord, ID_IMAGE_FIELD, SIGNATURE_FIELD, type PhaseRecord } from './phaseRecord';
import { fingerprint } from './signing';
import { isOnJob, Tally } from './Tally';
import type { FieldWork } from './work';

/** One end of a job, and the items that the crew should find there. */
export interface Stop {
  jobId: string;
  phase: Phase;
  listed: readonly ListedItem[];
}

/** The fold's working copy of a phase: entries are played onto it one by one. */
export class PhaseSheet {
  readonly tally: Tally;
  private readonly phase: Phase;
  private readonly record: PhaseRecord;
  private signatures: EntryOf<'signed'>[] = [];

  constructor({ jobId, phase, listed }: Stop, entries: readonly FiledEntry[]) {
    this.tally = new Tally(listed);
    this.phase = phase;
    this.record = blankRecord(jobId);
    for (const entry of entries) {
      if (this.apply(entry)) this.signatures = [];
    }
  }

  /** True if the entry changed what a signature attests to. */
  apply(entry: FiledEntry): boolean {
    const { record } = this;
    switch (entry.type) {
      case 'arrived':
        record.arrivedAt ??= entry.at;
        return false;
      case 'id_image':
        record[ID_IMAGE_FIELD[entry.side]] = entry.mediaId;
        return false;
      case 'id_name':
        record.idName = entry.name;
        return false;
      case 'form_checked':
        record.formCheckedAt = entry.at;
        return false;
      case 'form_field':
        return this.fillIn(entry);
      case 'break_started':
        if (!openBreak(record)) {
          record.breaks = [...record.breaks, { startedAt: entry.at, endedAt: null }];
        }
        return false;
      case 'break_ended':
        record.breaks = breaksEndedAt(record, entry.at);
        return false;
      case 'hours_confirmed': {
        const differs = record.hours?.actual !== entry.actual;
        if (differs) record.hours = { suggested: entry.suggested, actual: entry.actual };
        return differs;
      }
      case 'signed':
        // Both must sign one and the same document.
        this.signatures = this.signatures
          .filter(({ signer, hash }) => signer !== entry.signer && hash === entry.hash)
          .concat(entry);
        return false;
      case 'photo':
      case 'photo_removed':
      case 'finished':
        return false;
      default:
        return this.tally.apply(entry);
    }
  }

  /** The work so far. Signatures given before the job's `scopeVersion` no longer stand. */
  read(scopeVersion = 0): FieldWork {
    const record = { ...this.record, formFields: { ...this.record.formFields } };
    const work = { phase: this.phase, record, items: this.tally.all.filter(isOnJob) };
    const shown = this.signatures.length > 0 && fingerprint(work);
    for (const { signer, mediaId, covers, seenVersion } of this.signatures) {
      if (covers === shown && seenVersion >= scopeVersion)
        record[SIGNATURE_FIELD[signer]] = mediaId;
    }
    return work;
  }

  private fillIn({ field, value }: EntryOf<'form_field'>): boolean {
    const { formFields } = this.record;
    if ((formFields[field] ?? null) === value) return false;
    if (value === null) delete formFields[field];
    else formFields[field] = value;
    return true;
  }
}
