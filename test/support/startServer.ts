import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { openMemory } from '../../dev/standIns/memory/openMemory';
import { memoryFiles } from '../../dev/standIns/memoryFiles';
import { createServer } from '../../server/createServer';
import { openPostgres } from '../../server/db/postgres';
import { listen } from '../../server/http/listen';
import { createLog } from '../../server/log';
import { smtpMailer } from '../../server/mail/smtpMailer';
import { chromiumPrinter } from '../../server/printer/chromiumPrinter';
import { scratchDatabase } from './scratchDatabase';

export const STORES = ['memory', 'postgres'] as const;

/** The real server on loopback, in this process, with a clock that a test can move. */
export async function startServer(store, overrides = {}) {
  const logLines = [];
  const log = createLog({ write: (line) => logLines.push(line) });
  const scratch = store === 'postgres' ? await scratchDatabase() : undefined;
  const mail = await startMailCatcher();
  const files = memoryFiles();
  let aheadMs = 0;

  const parts = {
    ...(scratch ? await openPostgres(scratch.url, log) : openMemory(log)),
    files,
    mailer: smtpMailer(mail.url, 'moves@example.com'),
    printer: chromiumPrinter(process.env.CHROMIUM_PATH),
    clock: () => new Date(Date.now() + aheadMs),
    log,
    options: { publicUrl: 'http://localhost', openSignup: true },
    ...overrides,
  };
  const server = await createServer(parts);
  const listener = await listen(server.app, '127.0.0.1', 0);

  return {
    url: listener.url,
    app: server.app,
    parts,
    stores: parts.database.stores,
    databaseUrl: scratch?.url,
    mail,
    files,
    logLines,
    advanceClock(ms) {
      aheadMs += ms;
    },
    async stop() {
      await server.stop(listener);
      await Promise.all([mail.close(), scratch?.drop()]);
    },
  };
}
