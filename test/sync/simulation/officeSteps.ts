import { randomUUID } from 'node:crypto';
import { itemIdFrom } from '../../../domain/jobs/labels';
import { customerEdits } from '../../../src/sync/edits/customerEdits';
import { estimateEdits } from '../../../src/sync/edits/estimateEdits';
import { jobEdits } from '../../../src/sync/edits/jobEdits';
import { customerFields, estimateFields } from '../support/sales';

const ofJob = (input) => ({ kind: jobEdits.edit, input });
const onlyCrew = ({ world }, { crewIds }) => [
  crewIds.includes(world.crew.id) ? world.otherCrew.id : world.crew.id,
];

/** Each carries a mark, a text that no other edit has, so that it can be traced. */
export const OFFICE_EDITS = {
  customer: { kind: customerEdits.edit, input: (notes) => ({ notes }) },
  notes: ofJob((notes) => ({ notes })),
  address: ofJob((dest) => ({ dest })),
  addItem: ofJob((name) => ({
    putItems: [{ id: itemIdFrom(randomUUID()), name, room: '', cuFt: 5 }],
  })),
  removeItem: ofJob((originAccess, _, { items }) => ({
    originAccess,
    removeItemIds: items.slice(1, 2).map(({ id }) => id),
  })),
  reassign: ofJob((destAccess, scene, job) => ({ destAccess, crewIds: onlyCrew(scene, job) })),
  splitDelivery: ofJob((destAccess, scene, job) => ({
    destAccess,
    deliveryDate: job.date,
    deliveryTruckId: job.truckId,
    deliveryCrewIds: onlyCrew(scene, job),
  })),
  note: { kind: jobEdits.note, input: (text) => ({ id: randomUUID(), text }) },
  cancel: { kind: jobEdits.cancel, input: (reason) => ({ reason }) },
};

/** Notes what the author had in view, and then whether the device showed the edit as saved. */
async function track(scene, device, { mark, seen }, queue) {
  const { outbox } = device.workspace;
  const tracked = { mark, device, seen: [seen] };
  scene.edits.push(tracked);
  const record = await device.unlessKilled(queue(device.workspace.editor));
  if (record) tracked.writeId = outbox.unsent.at(-1)?.id ?? 'never stored';
  return record;
}

export async function edit(scene, { device, jobId, what }) {
  const { kind, input } = OFFICE_EDITS[what];
  const id = kind.subject === 'job' ? jobId : scene.customerId;
  const seen = device.workspace.views.record[kind.subject](id);
  if (!seen) return;
  const mark = scene.newMark();
  await track(scene, device, { mark, seen }, (editor) =>
    editor.change(kind, seen, input(mark, scene, seen)),
  );
}

/** A colleague with a sound connection, who always edits the newest version. */
export async function editAtDesk(scene, { jobId, what }) {
  const { kind, input } = OFFICE_EDITS[what];
  const id = kind.subject === 'job' ? jobId : scene.customerId;
  const seen = await scene.read(`/${kind.subject}s/${id}`);
  const mark = scene.newMark();
  scene.edits.push({ mark, seen: [seen] });
  const target = { id, version: seen.version, key: randomUUID() };
  const sending = kind.send(scene.desk, target, input(mark, scene, seen));
  await scene.world.time.during(Promise.allSettled([sending]));
}

/** Goes on from a new customer to an accepted estimate, and then starts on the next. */
export async function sell(scene, { device, count }) {
  for (let done = 0; done < count && device.run.isAlive; done++) {
    const { customer, estimate } = scene.sale;
    const mark = scene.newMark();
    const save = (queue, traced = mark) =>
      track(scene, device, { mark: traced, seen: estimate }, queue);
    const advance = (action) =>
      save(
        (editor) => editor.change(estimateEdits[action], estimate, {}),
        `${estimate.id}/${action}`,
      );

    if (!customer) {
      scene.sale.customer = await save((editor) =>
        editor.create(customerEdits.create, customerFields(mark)),
      );
    } else if (!estimate) {
      const fields = { ...estimateFields(customer.id, scene.world.today), destAccess: mark };
      scene.sale.estimate = await save((editor) => editor.create(estimateEdits.create, fields));
    } else if (estimate.originAccess === '') {
      scene.sale.estimate = await save((editor) =>
        editor.change(estimateEdits.edit, estimate, { originAccess: mark }),
      );
    } else if (estimate.status === 'draft') {
      scene.sale.estimate = await advance('send');
    } else {
      await advance('accept');
      scene.sale = {};
    }
  }
}

export async function settleRefusal(scene, { device, reapplies }) {
  const { outbox } = device.workspace;
  const write = outbox.unsent.find(({ refusal }) => refusal);
  if (!write) return;
  const tracked = scene.edits.find(({ mark }) => JSON.stringify(write.input).includes(mark));
  tracked?.seen.push(write.refusal.current);
  if (!reapplies) scene.discarded.add(write.id);
  await device.unlessKilled(reapplies ? outbox.retry(write.id) : outbox.discard(write.id));
}

export async function review(scene, { device, decision }) {
  const job = scene.jobIds.map((id) => device.job(id)).find((each) => each?.needsReview);
  if (job)
    await device.unlessKilled(device.workspace.editor.change(jobEdits.review, job, { decision }));
}

export async function deactivate(scene, { device }) {
  const { id } = device.owner;
  scene.deactivated.add(id);
  await scene.world.admin.patch(`/users/${id}`, { active: false });
}
