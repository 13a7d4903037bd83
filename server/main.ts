import { createServer } from './createServer';
import { openPostgres } from './db/postgres';
import { openFileStore } from './files/openFileStore';
import { listen } from './http/listen';
import { webApp } from './http/webApp';
import { createLog } from './log';
import { smtpMailer } from './mail/smtpMailer';
import { chromiumPrinter } from './printer/chromiumPrinter';
import { readSettings, settingsSchema } from './settings';
import { runUntilStopped } from './startup';

runUntilStopped(async () => {
  const settings = readSettings(settingsSchema);
  const publicUrl = new URL(settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`).origin;
  const log = createLog();
  const server = await createServer({
    files: await openFileStore(settings),
    ...(await openPostgres(settings.DATABASE_URL, log)),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    printer: chromiumPrinter(settings.CHROMIUM_PATH),
    clock: () => new Date(),
    log,
    options: {
      publicUrl,
      openSignup: settings.OPEN_SIGNUP,
      trustedProxies: settings.TRUSTED_PROXIES,
    },
  });
  server.app.route('/', webApp('dist/web'));

  const listener = await listen(server.app, settings.HOST, settings.PORT);
  log.info(`Ladewell is listening on ${listener.url}`);
  return () => server.stop(listener);
});
