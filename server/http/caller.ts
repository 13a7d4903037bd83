import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { networkOf } from './networks';
import type { Env } from './router';

/** What is known of whoever asks, before they have proved who they are. */
export interface Caller {
  network: string;
  userAgent: string | undefined;
}

export const callerOf = (c: Context<Env>): Caller => ({
  network: networkOf(
    // A request made within the process has no socket.
    (c.env ? getConnInfo(c).remote.address : undefined) ?? '',
    c.req.header('X-Forwarded-For'),
    c.get('parts').options.trustedProxies,
  ),
  userAgent: c.req.header('User-Agent'),
});
