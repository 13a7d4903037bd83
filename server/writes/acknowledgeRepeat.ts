import type { Context } from 'hono';
import type { Env } from '../http/router';

export const requestLineOf = (c: Context<Env>) => `${c.req.method} ${c.req.path}`;

/**
 * For a caller who has lost the right to a write since making it. Their device must hear that it
 * landed, and nothing of the record as it is now.
 */
export async function acknowledgeRepeat(c: Context<Env>): Promise<Response | undefined> {
  const key = c.req.header('Idempotency-Key');
  const { receipts } = c.get('parts').database.stores;
  const receipt = key ? await receipts.find(c.get('user').id, key) : undefined;
  if (receipt?.request !== requestLineOf(c)) return undefined;
  if (receipt.version !== null) c.header('Produced-Version', String(receipt.version));
  return c.json({ id: receipt.recordId }, 200);
}
