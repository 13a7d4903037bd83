import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { scripts } from '../../package.json';
import { openPostgres } from '../../server/db/postgres';
import { createLog } from '../../server/log';
import { scratchDatabase } from './scratchDatabase';

const [, ...START_ARGUMENTS] = scripts.start.split(' ');

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** One process of the production build, as `npm start` runs it. Rejects with its output if it ends. */
export async function spawnServer(given) {
  const port = given.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    MAIL_FROM: 'moves@example.com',
    ...given,
    PORT: port,
  };
  const child = spawn(process.execPath, START_ARGUMENTS, {
    env: { ...process.env, ...settings },
  });
  const ended = once(child, 'close');
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  void ended.then(() => process.off('exit', kill));

  const logLines = [];
  await new Promise((listening, failed) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('is listening')) listening(undefined);
      });
    }
    void ended.then(() => failed(new Error(logLines.join('\n'))));
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await ended;
  }
  return { url, pid: child.pid, settings, logLines, stop };
}

/** The production build with an empty database, a media folder and a mail catcher of its own. */
export async function startBuiltServer(overrides = {}, database = undefined) {
  const scratch = database ?? (await scratchDatabase());
  const mail = await startMailCatcher();
  const folder = await mkdtemp(join(tmpdir(), 'ladewell-media-'));
  const server = await spawnServer({
    DATABASE_URL: scratch.url,
    SMTP_URL: mail.url,
    MEDIA_DIR: folder,
    OPEN_SIGNUP: 'false',
    ...overrides,
  });
  const direct = (await openPostgres(scratch.url, createLog({ write: () => undefined }))).database;

  return {
    ...server,
    stores: direct.stores,
    databaseUrl: scratch.url,
    mail,
    async stop() {
      await server.stop();
      await Promise.all([direct.close(), mail.close()]);
      await Promise.all([scratch.drop(), rm(folder, { recursive: true })]);
    },
  };
}
