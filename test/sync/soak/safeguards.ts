const safeguard = (name, file, code, instead) => ({ name, file, code, instead });

/** Each is switched off by putting `instead` in place of `code`, in a bundle made for that one trial. */
export const SAFEGUARDS = [
  safeguard(
    'Disk before tick',
    'src/sync/storage/Shelf.ts',
    'await storing(files.writeText(path, JSON.stringify(doc)));',
    'void files.writeText(path, JSON.stringify(doc)).catch(() => undefined);',
  ),
  safeguard(
    'A picture is stored before its entry',
    'src/sync/outbox/Uploads.ts',
    'await storing(files.keep(pictureUri, path));',
    'const entry = await storeEntry(); storeEntry = async () => entry; await storing(files.keep(pictureUri, path));',
  ),
  safeguard(
    'The upload list is rebuilt from the files',
    'src/sync/outbox/Uploads.ts',
    '(await files.list(this.folder))',
    '[...known.keys()]',
  ),
  safeguard(
    'Only a reply that echoes our id is a success',
    'src/services/api.ts',
    'isOurs(reply))',
    '(request.data instanceof FormData || isOurs(reply)))',
  ),
  safeguard(
    'Requests time out',
    'src/services/write.ts',
    'TIMEOUT_MS + Math.round(',
    '0 * Math.round(',
  ),
  safeguard(
    'A stalled upload is cut off',
    'src/sync/outbox/Courier.ts',
    '() => request.abort()',
    '() => undefined',
  ),
  safeguard(
    'No limit on attempts',
    'src/sync/outbox/Worker.ts',
    'this.setbacks.get(id)?.cancelRest)',
    'this.setbacks.get(id)?.cancelRest || this.setbacks.get(id)?.attempts > 5)',
  ),
  safeguard(
    'A refused write is kept',
    'src/sync/outbox/Courier.ts',
    'outbox.refuse(write, failure)',
    'outbox.remove([write.id])',
  ),
  safeguard(
    'Unsent work outlives its session',
    'src/store/session.ts',
    'if (api.token) await',
    'await workspace?.outbox.remove(workspace.outbox.unsent.map(({ id }) => id)); if (api.token) await',
  ),
  safeguard(
    'Each user has a folder of their own',
    'src/sync/storage/layout.ts',
    '/${userId}',
    '/everyone',
  ),
  safeguard(
    'A write waits for those it depends on',
    'src/sync/outbox/Outbox.ts',
    'after: after.map(idOf)',
    'after: []',
  ),
  safeguard(
    'An edit inherits its predecessor’s version',
    'src/sync/outbox/Courier.ts',
    'outbox.lineage.latest(recordId, edit.version)',
    'edit.version',
  ),
  safeguard(
    'An edit inherits nobody else’s version',
    'src/sync/outbox/Courier.ts',
    'outbox.lineage.latest(recordId, edit.version)',
    'Math.max(outbox.lineage.latest(recordId, edit.version), cache.get(subject, recordId)?.version ?? 0)',
  ),
  safeguard(
    'The server checks versions',
    'server/errors.ts',
    'current.version === version',
    'true',
  ),
  safeguard('Idempotency keys', 'src/services/write.ts', "{ 'Idempotency-Key': key }", '{}'),
  safeguard('Repeated entries are ignored', 'domain/field/order.ts', '!known.has(id) &&', ''),
  safeguard(
    'A repeated upload is acknowledged',
    'server/media/storeUpload.ts',
    'if (earlier) return acknowledge(earlier);',
    "if (earlier) throw new Error('Stored already');",
  ),
  safeguard(
    'Work is taken from anyone ever assigned',
    'server/entries/fileEntries.ts',
    '(await stores.jobs.wasEverOnCrew(before.id, user.id))',
    'canReadJob(user, before)',
  ),
  safeguard(
    'Work on a cancelled job goes to review',
    'server/entries/fileEntries.ts',
    "job.status === 'cancelled'",
    'false',
  ),
  safeguard(
    'Finish is judged on what it saw',
    'domain/field/basis.ts',
    'entry.seq <= (last.get(entry.deviceId) ?? -1) &&',
    '',
  ),
  safeguard(
    'The feed resumes where it broke off',
    'src/sync/reads/LiveFeed.ts',
    'this.cursor ??= cursor',
    'this.cursor = cursor',
  ),
  safeguard(
    'An ID image leaves the device',
    'src/sync/outbox/Uploads.ts',
    "if (upload.kind !== 'signature') return",
    "if (upload.kind === 'photo') return",
  ),
  safeguard(
    'Only some may open media',
    'domain/permissions.ts',
    "can(person, 'openAllMedia')",
    'true',
  ),
];
