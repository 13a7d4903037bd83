import { Client } from 'pg';
import type { Logger } from 'pino';
import { connectionTo } from './connection';

const RECONNECT_MS = 1_000;

type Subscriber = (payload: string | null) => void;

/** Keeps a LISTEN alive. After a break subscribers get null, since notices are not replayed. */
export async function listenTo(url: string, channel: string, log: Logger) {
  const subscribers = new Set<Subscriber>();
  const tell: Subscriber = (payload) => subscribers.forEach((subscriber) => subscriber(payload));
  let client: Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    client = new Client(connectionTo(url));
    client.on('notification', ({ payload }) => tell(payload ?? null));
    client.on('error', (err) => log.warn({ err }, 'Live updates lost the database'));
    client.once('end', reconnectSoon);
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    tell(null);
  }

  function reconnectSoon(): void {
    // Ending a failed try brings on the next.
    retry = setTimeout(() => connect().catch(() => client.end()), RECONNECT_MS);
  }

  await connect();
  return {
    subscribe: (subscriber: Subscriber) => void subscribers.add(subscriber),
    async close() {
      clearTimeout(retry);
      await client.off('end', reconnectSoon).end();
    },
  };
}
