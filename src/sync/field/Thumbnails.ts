import type { Media } from '../../../domain/field/media';
import type { Job } from '../../../domain/jobs/job';
import type { Api } from '../../services/api';
import { getImage } from '../../services/media';
import type { Read } from '../reads/Reads';
import { oneAtATime } from '../storage/oneAtATime';
import type { Locker } from '../storage/Shelf';

type Picture = Pick<Media, 'id' | 'jobId'>;

const isWorthKeeping = ({ uploaded, kind }: Media) =>
  uploaded && (kind === 'photo' || kind === 'signature');

/**
 * Small copies of the photos and signatures of a crew's jobs, so that a delivery with no signal
 * still shows how each item left. ID images are never among them.
 */
export class Thumbnails {
  private readonly folder: string;
  private readonly inTurn = oneAtATime();

  constructor(private readonly locker: Locker) {
    this.folder = `${locker.folder}/thumbnails`;
  }

  /** As a data URI. */
  find(picture: Picture): Promise<string | null> {
    return this.locker.device.files.readText(this.pathOf(picture));
  }

  /** A job's files never change and only grow in number, so their count says when there is more. */
  readsFor(job: Job | undefined): Read[] {
    const pictures = job?.media.filter(isWorthKeeping) ?? [];
    if (!job || pictures.length === 0) return [];
    return [
      {
        key: `thumbnails ${job.id} ${pictures.length}`,
        staleAfter: () => false,
        fetch: ({ api }) => this.fetchMissing(api, job.id, pictures),
      },
    ];
  }

  async drop(isDoneWith: (jobId: string) => boolean): Promise<void> {
    const { files } = this.locker.device;
    for (const path of await files.list(this.folder)) {
      if (isDoneWith(path.split('/').at(-2) ?? '')) await files.remove(path);
    }
  }

  private fetchMissing(api: Api, jobId: string, pictures: readonly Picture[]): Promise<void> {
    const { files } = this.locker.device;
    return this.inTurn(async () => {
      const kept = new Set(await files.list(`${this.folder}/${jobId}`));
      for (const picture of pictures) {
        const path = this.pathOf(picture);
        if (!kept.has(path)) await files.writeText(path, await getImage(api, picture.id, 'thumb'));
      }
    });
  }

  private pathOf({ jobId, id }: Picture): string {
    return `${this.folder}/${jobId}/${id}.txt`;
  }
}
