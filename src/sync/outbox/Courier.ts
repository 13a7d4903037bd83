import type { EntriesReceipt } from '../../../domain/jobs/job';
import type { Api } from '../../services/api';
import { sendEntries } from '../../services/jobs';
import { uploadMedia } from '../../services/media';
import type { Learn } from '../edits/define';
import { kindOf } from '../edits/kindOf';
import { timestamp, type Clock } from '../environment';
import { failureOf, ifPossible, isFinal, NotStored } from '../failure';
import type { ReadCache } from '../reads/ReadCache';
import type { Outbox } from './Outbox';
import type { QueuedUpload, Uploads } from './Uploads';
import { isEdit, type QueuedEdit, type QueuedEntries } from './write';

// Under the server's limits on a body and a batch, even at three bytes a character.
const BATCH_CHARACTERS = 1_000_000;
const STALL_MS = 30_000;
const LONGEST_STALL_MS = 120_000;

interface Parts {
  api: Api;
  clock: Clock;
  cache: ReadCache;
  outbox: Outbox;
  uploads: Uploads;
  onReceipt(batch: QueuedEntries[], receipt: EntriesReceipt): Promise<void>;
}

/** Takes one thing to the server and files the answer. It rejects if the thing is worth another try. */
export class Courier {
  constructor(private readonly parts: Parts) {}

  async sendWrite(id: string): Promise<void> {
    const { outbox } = this.parts;
    // Another tab may have sent it, or the edit before it, a moment ago.
    await outbox.shelf.scan();
    await outbox.lineage.shelf.scan();
    const write = outbox.heads.find((head) => head.id === id);
    if (!write || write.refusal) return;
    try {
      await (isEdit(write) ? this.sendEdit(write) : this.sendFieldWork(write.recordId));
    } catch (error) {
      const failure = failureOf(error);
      if (!isFinal(failure)) throw error;
      await outbox.refuse(write, failure);
    }
  }

  async sendUpload(upload: QueuedUpload, onProgress: (fraction: number) => void): Promise<void> {
    const { uploads } = this.parts;
    try {
      await this.transfer(upload, onProgress);
    } catch (error) {
      const failure = failureOf(error);
      uploads.markFailed(upload.mediaId, isFinal(failure) ? failure : undefined);
      if (!isFinal(failure)) throw error;
    }
  }

  private async sendEdit(edit: QueuedEdit): Promise<void> {
    const { api, clock, cache, outbox } = this.parts;
    const { recordId, subject, key } = edit;
    const asked = cache.tick();
    const learn: Learn = (of, record) => record && cache.learn(of, record, asked);
    const version = outbox.lineage.latest(recordId, edit.version);
    const target = { id: recordId, version, key };
    const written = await kindOf(subject, edit.kind).send(api, target, edit.input, learn);

    learn(subject, written.record);
    outbox.lineage.add({
      recordId,
      from: version,
      to: written.producedVersion,
      at: timestamp(clock),
    });
    await cache.disk.flush();
    outbox.markDelivered([edit]);
    await ifPossible(outbox.removeDeliveredEdits());
  }

  private async sendFieldWork(jobId: string): Promise<void> {
    const { api, cache, outbox, onReceipt } = this.parts;
    const batch = firstBatch(outbox.entriesOf(jobId));
    // The user's own earlier edits were in view when these entries were made.
    const entries = batch
      .flatMap((write) => write.entries)
      .map((entry) => ({ ...entry, seenVersion: outbox.lineage.latest(jobId, entry.seenVersion) }));
    const asked = cache.tick();
    const receipt = await sendEntries(api, jobId, entries, cache.getBaselineJob(jobId));

    if (receipt.job) cache.learn('job', receipt.job, asked);
    else cache.forget('job', jobId, asked);
    await onReceipt(batch, receipt);
  }

  private async transfer(upload: QueuedUpload, onProgress: (fraction: number) => void) {
    const { api, clock, uploads } = this.parts;
    const part = await uploads.partOf(upload);
    if (!part) {
      await uploads.scan();
      if (uploads.find(upload.mediaId)) throw new NotStored(upload.localPath);
      return;
    }
    const request = new AbortController();
    const patience = Math.min(LONGEST_STALL_MS, STALL_MS * (upload.attempts + 1));
    const watch = () => clock.after(patience, () => request.abort());
    let stopWatching = watch();
    try {
      await uploadMedia(api, upload.jobId, upload, part, {
        signal: request.signal,
        onProgress(fraction) {
          stopWatching();
          stopWatching = watch();
          onProgress(fraction);
        },
      });
    } finally {
      stopWatching();
    }
    await uploads.markDelivered(upload);
  }
}

function firstBatch(writes: QueuedEntries[]): QueuedEntries[] {
  let characters = 0;
  const overflow = writes.findIndex(
    ({ entries }) => (characters += JSON.stringify(entries).length) > BATCH_CHARACTERS,
  );
  return overflow < 0 ? writes : writes.slice(0, Math.max(1, overflow));
}
