import { Client, type ClientConfig } from 'pg';
import { reasonOf, StartupError } from '../startup';

export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
});

/** Names the place but not the password. */
export function unreachable(url: string, error: unknown): StartupError {
  const { host, port, database } = new Client(url);
  return new StartupError(
    `Cannot use PostgreSQL at ${host}:${port}/${database} (${reasonOf(error)}). Check DATABASE_URL and that the server is running.`,
  );
}
