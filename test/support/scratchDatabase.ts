import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { runOnServer, withDatabaseName } from '../../dev/postgres';
import { readSettings, settingsSchema } from '../../server/settings';

/** Where psql goes when it is told nothing: PGHOST, or else the local socket, as the system user. */
function localDefault() {
  const port = process.env.PGPORT ?? 5432;
  const socket = ['/var/run/postgresql', '/tmp'].find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${port}`),
  );
  const host = process.env.PGHOST ?? socket ?? 'localhost';
  return `postgres://${process.env.PGUSER ?? userInfo().username}@localhost/postgres?host=${host}`;
}

/** A new, empty database beside the one at DATABASE_URL, which is never touched. */
export async function scratchDatabase() {
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }).partial());
  const server = settings.DATABASE_URL ?? localDefault();
  const name = `ladewell_test_${randomBytes(6).toString('hex')}`;
  await runOnServer(server, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: withDatabaseName(server, name),
    drop: () => runOnServer(server, `drop database ${name} with (force)`),
  };
}
