import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { reasonOf, StartupError } from '../startup';

export interface Listener {
  url: string;
  close(): Promise<void>;
}

// A 25 MB upload over one bar of signal takes longer than Node's default of five minutes.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export async function listen(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  host: string,
  port: number,
): Promise<Listener> {
  const http = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, getRequestListener(app.fetch));
  await once(http.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on ${host}:${port}: ${reasonOf(error)}`);
  });
  return {
    url: `http://${host}:${(http.address() as AddressInfo).port}`,
    async close() {
      // A kept-alive connection that was busy at first would otherwise linger until it timed out.
      const sweep = setInterval(() => http.closeIdleConnections(), 50);
      await once(http.close(), 'close');
      clearInterval(sweep);
    },
  };
}
