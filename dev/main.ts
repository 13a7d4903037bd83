import { readSettings } from '../server/settings';
import { runUntilStopped } from '../server/startup';
import { devSettingsSchema } from './settings';
import { startBundler } from './startBundler';
import { startDevServer } from './startDevServer';

runUntilStopped(async () => {
  const settings = readSettings(devSettingsSchema);
  const stopServer = await startDevServer(settings);
  const stopBundler = await startBundler(settings);

  const storage = settings.DATABASE_URL
    ? 'Data is kept in the PostgreSQL database at DATABASE_URL.'
    : 'DATABASE_URL is not set, so the server runs in memory and nothing is kept.';
  console.log(`
Ladewell is ready. ${storage}

  App    http://localhost:${settings.APP_PORT}/app/
  Inbox  http://localhost:${settings.PORT}/inbox
  API    http://localhost:${settings.PORT}/openapi.json

Sign In has a button for each role. Ctrl-C stops everything.
`);
  return async () => void (await Promise.all([stopBundler(), stopServer()]));
});
