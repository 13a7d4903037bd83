import { z } from 'zod';
import type { NamedFile } from '../../../domain/field/foldMedia';
import { MEDIA_KINDS, type MediaKind } from '../../../domain/field/media';
import type { JobSummary } from '../../../domain/jobs/job';
import { failureSchema, ifPossible, storing, type Failure } from '../failure';
import { oneAtATime } from '../storage/oneAtATime';
import { parseJson } from '../storage/parseJson';
import type { Locker } from '../storage/Shelf';

const queuedSchema = z.object({
  localPath: z.string(),
  mediaId: z.string(),
  attempts: z.number(),
  refusal: failureSchema.optional(),
});

export interface QueuedUpload extends z.infer<typeof queuedSchema> {
  jobId: string;
  jobNumber: number;
  kind: MediaKind;
  itemId?: string;
}

const NO_ITEM = 'job';
const fileNameSchema = z.tuple(
  [z.string(), z.coerce.number(), z.enum(MEDIA_KINDS), z.string(), z.string()],
  z.string(),
);

export const mimeTypeOf = (kind: MediaKind) => (kind === 'signature' ? 'image/png' : 'image/jpeg');

/** A file's name says all that its upload needs, so the queue can be rebuilt from the files alone. */
function uploadAt(localPath: string): QueuedUpload[] {
  const parts = fileNameSchema.safeParse(localPath.split('/').at(-1)?.split('.')).data;
  if (!parts) return [];
  const [jobId, jobNumber, kind, item, mediaId] = parts;
  const itemId = item === NO_ITEM ? undefined : item;
  return [{ localPath, mediaId, attempts: 0, jobId, jobNumber, kind, itemId }];
}

/** Pictures that the server does not have yet. */
export class Uploads {
  all: readonly QueuedUpload[] = [];
  /** Also the list's key in the small storage, and the topic that other tabs hear. */
  private readonly folder: string;
  private readonly inTurn = oneAtATime();

  constructor(private readonly locker: Locker) {
    this.folder = `${locker.folder}/uploads`;
  }

  find(mediaId: string): QueuedUpload | undefined {
    return this.all.find((upload) => upload.mediaId === mediaId);
  }

  /** Null if the file is gone, as when another tab has sent it. */
  partOf({ localPath, kind }: QueuedUpload) {
    return this.locker.device.files.uploadPart(localPath, mimeTypeOf(kind));
  }

  scan(): Promise<void> {
    const { files, cache } = this.locker.device;
    return this.inTurn(async () => {
      const [saved] = await cache.multiGet([this.folder]).catch(() => []);
      const listed = parseJson(saved?.[1] ?? null, z.array(queuedSchema)) ?? [];
      const known = new Map([...listed, ...this.all].map((upload) => [upload.localPath, upload]));
      this.all = (await files.list(this.folder))
        .flatMap(uploadAt)
        .map((upload) => ({ ...upload, ...known.get(upload.localPath) }));
      this.locker.changed();
    });
  }

  follow(): () => void {
    return this.locker.device.siblings.listen((topic) => {
      if (topic === this.folder) void ifPossible(this.scan());
    });
  }

  /** The picture is stored before the entry that names it, so no entry promises a missing file. */
  add<Stored>(
    job: JobSummary,
    file: NamedFile,
    pictureUri: string,
    storeEntry: () => Promise<Stored>,
  ): Promise<Stored> {
    const { files, siblings } = this.locker.device;
    const extension = file.kind === 'signature' ? 'png' : 'jpg';
    const name = [job.id, job.number, file.kind, file.itemId ?? NO_ITEM, file.id, extension];
    const path = `${this.folder}/${name.join('.')}`;
    return this.inTurn(async () => {
      await storing(files.keep(pictureUri, path));
      const stored = await storeEntry().catch(async (error: unknown) => {
        await ifPossible(files.remove(path));
        throw error;
      });
      this.list([...this.all, ...uploadAt(path)]);
      siblings.announce(this.folder);
      return stored;
    });
  }

  /** A signature stays, for printing with no signal. Any other picture leaves the device. */
  markDelivered(upload: QueuedUpload): Promise<void> {
    if (upload.kind !== 'signature') return this.remove(upload);
    const kept = this.signaturePath(upload.jobId, upload.mediaId);
    return this.takeOff(upload, () => this.locker.device.files.move(upload.localPath, kept));
  }

  markFailed(mediaId: string, refusal?: Failure): void {
    this.change(mediaId, ({ attempts }) => ({ attempts: attempts + 1, refusal }));
  }

  retry(mediaId: string): void {
    this.change(mediaId, () => ({ refusal: undefined }));
  }

  canDiscard({ refusal, kind }: QueuedUpload): boolean {
    return Boolean(refusal) && kind !== 'signature';
  }

  async discard(mediaId: string): Promise<void> {
    const upload = this.find(mediaId);
    if (upload && this.canDiscard(upload)) await this.remove(upload);
  }

  signaturePath(jobId: string, mediaId: string): string {
    return `${this.locker.folder}/signatures/${jobId}/${mediaId}.png`;
  }

  async dropSignatures(isDoneWith: (jobId: string) => boolean): Promise<void> {
    const { device, folder } = this.locker;
    for (const path of await device.files.list(`${folder}/signatures`)) {
      if (isDoneWith(path.split('/').at(-2) ?? '')) await device.files.remove(path);
    }
  }

  private remove(upload: QueuedUpload): Promise<void> {
    return this.takeOff(upload, () => this.locker.device.files.remove(upload.localPath));
  }

  private takeOff({ mediaId }: QueuedUpload, clearFile: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await storing(clearFile());
      this.list(this.all.filter((upload) => upload.mediaId !== mediaId));
      this.locker.device.siblings.announce(this.folder);
    });
  }

  private change(mediaId: string, changes: (upload: QueuedUpload) => Partial<QueuedUpload>): void {
    this.list(
      this.all.map((each) => (each.mediaId === mediaId ? { ...each, ...changes(each) } : each)),
    );
  }

  private list(all: readonly QueuedUpload[]): void {
    this.all = all;
    this.locker.changed();
    void ifPossible(this.locker.device.cache.multiSet([[this.folder, JSON.stringify(all)]]));
  }
}
