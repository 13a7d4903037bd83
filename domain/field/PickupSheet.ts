import type { ListedItem } from '../jobs/item';
import type { EntryOf, FiledEntry } from './entry';
import type { FieldWork } from './finishRule';
import { blankPickup, ID_IMAGE_FIELD, SIGNATURE_FIELD, type PickupRecord } from './pickupRecord';
import { fingerprint } from './signing';
import { isOnJob, Tally } from './Tally';

/** The fold's working copy of a pickup: entries are played onto it one by one. */
export class PickupSheet {
  readonly tally: Tally;
  private readonly record: PickupRecord;
  private signatures: EntryOf<'signed'>[] = [];

  constructor(jobId: string, listed: readonly ListedItem[], entries: readonly FiledEntry[]) {
    this.tally = new Tally(listed);
    this.record = blankPickup(jobId);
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
    const pickup = { ...this.record, formFields: { ...this.record.formFields } };
    const work = { pickup, items: this.tally.all.filter(isOnJob) };
    const shown = this.signatures.length > 0 && fingerprint(work);
    for (const { signer, mediaId, covers, seenVersion } of this.signatures) {
      if (covers === shown && seenVersion >= scopeVersion)
        pickup[SIGNATURE_FIELD[signer]] = mediaId;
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
