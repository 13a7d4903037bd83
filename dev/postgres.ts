import { Client, DatabaseError } from 'pg';
import { connectionTo, unreachable } from '../server/db/connection';

const NO_SUCH_DATABASE = '3D000';

export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

async function runIn(url: string, statement: string): Promise<void> {
  const client = new Client(connectionTo(url));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement in the server's maintenance database, not in the one that `url` names. */
export const runOnServer = (url: string, statement: string): Promise<void> =>
  runIn(withDatabaseName(url, 'postgres'), statement).catch((error: unknown) => {
    throw unreachable(url, error);
  });

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runIn(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE)
      throw unreachable(url, error);
    const client = new Client(url);
    await runOnServer(url, `create database ${client.escapeIdentifier(client.database ?? '')}`);
  }
}
