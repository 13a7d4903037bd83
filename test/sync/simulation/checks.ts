import assert from 'node:assert/strict';
import { isCounted } from '../../../domain/field/entry';
import { fileNamedBy } from '../../../domain/field/foldMedia';
import { pictureFor } from '../support/crewOn';
import { listsOf } from './Scene';

const asJson = (value) => value && JSON.parse(JSON.stringify(value));
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
const carries = ({ path, body }, mark) => (path + body).includes(mark);
const versionsOf = ({ applied }, { mark }) =>
  new Set(applied.filter((write) => carries(write, mark)).map(({ version }) => version));
const isOnShow = ({ device, writeId }) =>
  device.workspace.outbox.unsent.some(
    (write) => write.id === writeId && device.workspace.outbox.isStuck(write),
  );

/** What a signed-in device shows is what the server would tell its user now. */
export async function assertAgrees(scene, device) {
  const { workspace, user, api } = device.state;
  const isSettled = (id) => !workspace.outbox.unsent.some(({ recordId }) => recordId === id);
  for (const id of scene.jobIds.filter(isSettled)) {
    assert.deepEqual(asJson(device.job(id)), await scene.read(`/jobs/${id}`, api.token));
  }
  for (const list of listsOf(user)) {
    const { items } = await scene.read(`/${list.subject}s`, api.token);
    const shown = byId(asJson(workspace.views.list(list)(false)).filter(({ id }) => isSettled(id)));
    // A job with field work on the device is listed whole, so it has more fields than its row.
    const rows = items
      .filter(({ id }) => isSettled(id))
      .map((row) => ({ ...shown[row.id], ...row }));
    assert.deepEqual(shown, byId(rows));
  }
}

/** Made once every fault is over and every device has sent what it can. `jobs` are the server's, by id. */
export const FINAL_CHECKS = {
  'entries arrive'({ savedEntries }, jobs) {
    for (const { jobId, userId, entry } of savedEntries) {
      const filed = jobs[jobId].entries.find(({ id }) => id === entry.id);
      assert.deepEqual(filed, { ...filed, ...entry, userId });
    }
  },

  async 'files arrive'(scene, jobs) {
    for (const { id } of scene.savedEntries.flatMap(({ entry }) => fileNamedBy(entry) ?? [])) {
      assert.deepEqual(await scene.read(`/media/${id}`), pictureFor(id));
    }
    for (const job of Object.values(jobs)) assert.equal(job.pendingUploads, 0);
  },

  'a Finish counts or goes to review'({ savedEntries }, jobs) {
    for (const { jobId, entry } of savedEntries.filter(
      (saved) => saved.entry.type === 'finished',
    )) {
      const job = jobs[jobId];
      const wasSetAside = job.entries.some(({ verdict }) => verdict === 'set_aside');
      assert.ok(job[entry.phase].finishedAt || job.needsReview || wasSetAside, entry.phase);
      const isBuried =
        job.status === 'cancelled' && job[entry.phase].finishedAt && !job.needsReview;
      assert.ok(!isBuried, 'The job is finished and cancelled, and nobody is asked.');
    }
  },

  'unseen work never blocks a Finish, and goes to review'({ savedEntries }, jobs) {
    for (const job of Object.values(jobs)) {
      const phases = job.pickup.finishedAt ? ['pickup', 'delivery'] : ['pickup'];
      for (const phase of phases) {
        const counted = job.entries.filter((entry) => entry.phase === phase && isCounted(entry));
        const finishes = counted.filter(({ type }) => type === 'finished');
        const savedFinish = savedEntries.find(({ entry }) => entry.id === finishes[0]?.id);
        if (finishes.length !== 1 || !savedFinish) continue;

        const seenIds = new Set(savedFinish.seenEntries.map(({ id }) => id));
        // A Finish that relies on held or set-aside entries waits for the office's decision.
        if (job.entries.some((entry) => seenIds.has(entry.id) && !isCounted(entry))) continue;
        assert.ok(job[phase].finishedAt, `The ${phase} is not finished.`);

        const unseenRemarks = counted.filter(
          ({ id, type }) => type === 'form_field' && !seenIds.has(id),
        );
        for (const { id, verdict, value } of unseenRemarks) {
          assert.ok(verdict || job.review.entryIds.includes(id), `${value} is not under review.`);
        }
      }
    }
  },

  'edits arrive or are on show'(scene) {
    for (const edit of scene.edits.filter(({ writeId }) => writeId)) {
      const isAccountedFor = scene.discarded.has(edit.writeId) || isOnShow(edit);
      assert.ok(isAccountedFor || versionsOf(scene, edit).size > 0, edit.mark);
    }
  },

  'nothing is applied twice'(scene, jobs) {
    for (const edit of scene.edits) {
      // One that took effect and is still on show would be applied again at the next tap.
      const times = versionsOf(scene, edit).size + Number(Boolean(edit.writeId) && isOnShow(edit));
      assert.ok(times <= 1, edit.mark);
    }
    const all = Object.values(jobs);
    const assertDistinct = (keys) => assert.deepEqual(keys, [...new Set(keys)]);
    assertDistinct(all.map(({ estimateId }) => estimateId));
    for (const { entries, timeline } of all) {
      assertDistinct(entries.map(({ id }) => id));
      assertDistinct(
        timeline.flatMap(({ type, text }) => (type === 'picked_up' ? type : (text ?? []))),
      );
    }
  },

  'nobody conflicts with themselves'({ devices }) {
    // Only the rep touches the estimates that they make.
    const refused = devices.rep.workspace.outbox.unsent.filter(
      ({ subject, refusal }) => subject === 'estimate' && refusal,
    );
    assert.deepEqual(refused, []);
  },

  async 'no edit is overwritten unseen'(scene) {
    const patches = scene.applied.filter(({ method }) => method === 'PATCH');
    const last = new Map();
    for (const { path, body } of patches.sort((a, b) => a.version - b.version)) {
      for (const [field, value] of Object.entries(JSON.parse(body))) {
        const edit = scene.edits.find(({ mark }) => mark === value);
        if (!edit) continue;
        const before = last.get(path + field)?.edit ?? edit;
        const sawIt = edit.seen.some((record) => record?.[field] === before.mark);
        assert.ok(sawIt || before.device === edit.device, `${edit.mark} replaced ${before.mark}`);
        last.set(path + field, { path, field, edit });
      }
    }
    for (const { path, field, edit } of last.values()) {
      assert.equal((await scene.read(path))[field], edit.mark);
    }
  },

  'ID images stay private'({ handedOut, inView, idImages, devices }) {
    for (const { user, job } of handedOut) {
      const isOnCrew = [...job.crewIds, ...job.deliveryCrewIds].includes(user.id);
      assert.ok(isOnCrew || ['admin', 'service'].includes(user.role), `Given to ${user.role}`);
    }
    for (const { userId, entry } of idImages) {
      assert.ok(
        inView.every(({ mediaId, user }) => mediaId !== entry.mediaId || user.id === userId),
      );
      const bytes = pictureFor(entry.mediaId);
      const files = Object.values(devices).flatMap(({ disk }) => [...disk.files.values()]);
      assert.ok(
        !files.some((file) => Buffer.isBuffer(file) && file.equals(bytes)),
        'Left on a device',
      );
    }
  },
};
