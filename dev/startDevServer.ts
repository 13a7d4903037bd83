import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';
import { createServer } from '../server/createServer';
import { openPostgres } from '../server/db/postgres';
import { diskFiles } from '../server/files/diskFiles';
import { listen } from '../server/http/listen';
import { createLog } from '../server/log';
import { smtpMailer } from '../server/mail/smtpMailer';
import { chromiumPrinter } from '../server/printer/chromiumPrinter';
import { inboxPage } from './mail/inboxPage';
import { startMailCatcher } from './mail/mailCatcher';
import { createDatabaseIfMissing } from './postgres';
import { addSampleCompany } from './sample/addSampleCompany';
import type { DevSettings } from './settings';
import { openMemory } from './standIns/memory/openMemory';
import { memoryFiles } from './standIns/memoryFiles';

async function openStorage({ DATABASE_URL, MEDIA_DIR }: DevSettings, log: Logger) {
  if (!DATABASE_URL) return { ...openMemory(log), files: memoryFiles() };
  await createDatabaseIfMissing(DATABASE_URL);
  return { ...(await openPostgres(DATABASE_URL, log)), files: await diskFiles(MEDIA_DIR) };
}

/** The real server, with a mail catcher and the sample company. Resolves to its stop function. */
export async function startDevServer(
  settings: DevSettings,
  log: Logger = createLog(),
): Promise<() => Promise<void>> {
  log.level = 'warn';
  const storage = await openStorage(settings, log);
  const mail = await startMailCatcher();
  const appUrl = `http://localhost:${settings.APP_PORT}`;
  let latest = Infinity;

  const server = await createServer({
    ...storage,
    mailer: smtpMailer(mail.url, 'moves@prairie.example'),
    printer: chromiumPrinter(settings.CHROMIUM_PATH),
    clock: () => new Date(Math.min(latest, Date.now())),
    log,
    options: { publicUrl: appUrl, openSignup: true },
  });
  const { stores } = storage.database;
  if (!(await stores.companies.exists())) {
    await addSampleCompany(server, stores, (instant) => (latest = instant));
    latest = Infinity;
  }

  const front = new Hono()
    // The bundler serves the app from another port of the same host.
    .use(
      cors({
        origin: (_, c) => `http://${new URL(c.req.url).hostname}:${settings.APP_PORT}`,
        exposeHeaders: ['*'],
        maxAge: 3600,
      }),
    )
    .get('/', (c) => c.redirect('/app/'))
    .get('/app/*', (c) => c.redirect(appUrl + c.req.path))
    .route('/', inboxPage(mail.inbox))
    .all('*', (c) => server.app.fetch(c.req.raw, c.env));

  const listener = await listen(front, settings.HOST, settings.PORT);
  return async () => {
    await server.stop(listener);
    await mail.close();
  };
}
