import type { Fact } from '../../domain/field/entry';
import type { Job } from '../../domain/jobs/job';
import { crewTablet, scanOf, scratchOn } from './crewTablet';
import type { Clerk, Office } from './Office';
import { idCard, photoOfItem, PHOTOGRAPHED_ITEMS } from './pictures';

/** Does on a job what a crew lead would, from `start` on. Unfinished, it stops while scanning. */
export async function workPickup(
  office: Office,
  lead: Clerk,
  job: Job,
  start: number,
  finishes: boolean,
): Promise<Job> {
  const { keep, record, signAndFinish, upload } = crewTablet(office, lead, job, 'pickup', start);
  await record(6, [
    { type: 'arrived' },
    { type: 'id_image', side: 'front', mediaId: keep(idCard()) },
    { type: 'id_name', name: job.customerName },
  ]);
  const loaded = job.items.slice(0, finishes ? undefined : Math.round(job.items.length * 0.64));
  await record(50, [
    ...loaded.map(scanOf),
    ...loaded.slice(0, PHOTOGRAPHED_ITEMS).map(({ id }, index): Fact => ({
      type: 'photo',
      itemId: id,
      mediaId: keep(photoOfItem(index)),
    })),
    ...loaded.slice(1, 2).map(scratchOn),
  ]);

  if (finishes) {
    await record(job.hours * 27, [
      { type: 'form_field', field: 'valuation', value: 'released' },
      { type: 'form_checked' },
    ]);
    await signAndFinish(job.hours * 28);
  }
  return upload();
}
