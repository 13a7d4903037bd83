import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate, setTimeout as pause } from 'node:timers/promises';
import { openPostgres } from '../../../server/db/postgres';
import { diskFiles } from '../../../server/files/diskFiles';
import { createLog } from '../../../server/log';
import { startServer } from '../../support/startServer';
import { WITHOUT_TASKS } from '../support/world';

/** Real time in which PostgreSQL's notice of a change can reach a waiting poll. */
const NOTICE_MS = 8;

/** Runs in the process that gets killed. */
export async function serveUntilKilled({ databaseUrl, folder }) {
  const { database } = await openPostgres(databaseUrl, createLog({ write: () => undefined }));
  const parts = { ...WITHOUT_TASKS, database, files: await diskFiles(folder) };
  return (await startServer('memory', parts)).url;
}

/**
 * Two servers on one PostgreSQL database and one media folder. The devices' server is a process of
 * its own, to be killed; the one in this process serves the checks.
 */
export async function killableServer() {
  const folder = await mkdtemp(join(tmpdir(), 'ladewell-soak-'));
  const steady = await startServer('postgres', {
    ...WITHOUT_TASKS,
    files: await diskFiles(folder),
  });

  async function spawn() {
    const child = fork(process.argv[1], { env: { ...process.env, TMPDIR: folder } });
    child.send({ task: 'serveUntilKilled', databaseUrl: steady.databaseUrl, folder });
    const [url] = await once(child, 'message');
    return { url, kill: () => child.kill('SIGKILL') && once(child, 'exit') };
  }

  let [running, spare] = [spawn(), spawn()];
  let killAt = null;
  let lastWriteMs = 10;
  let lastBusy = 0;

  const server = {
    ...steady,
    kills: 0,

    /** `fraction` is how far into the request, going by how long the last one took. */
    killDuringNextWrite(fraction) {
      killAt = fraction;
    },

    async fetch(path, init) {
      const { url, kill } = await running;
      const started = (lastBusy = performance.now());
      const reply = fetch(url + path, init).finally(() => (lastBusy = performance.now()));
      if (init.method === 'GET') return reply;
      if (killAt === null) return reply.finally(() => (lastWriteMs = performance.now() - started));

      const killing = pause(killAt * lastWriteMs).then(kill);
      [killAt, running, spare] = [null, spare, spawn()];
      server.kills += 1;
      await Promise.allSettled([reply, killing]);
      return reply;
    },

    settle: () => (performance.now() - lastBusy < NOTICE_MS ? pause(1) : setImmediate()),

    async stop() {
      for (const each of [running, spare]) await (await each).kill();
      await steady.stop();
      await rm(folder, { recursive: true });
    },
  };
  return server;
}
