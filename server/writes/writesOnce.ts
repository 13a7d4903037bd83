import type { Context } from 'hono';
import { z } from 'zod';
import { nameSchema } from '../../domain/values';
import { invalidInput } from '../errors';
import { write, type Env } from '../http/router';
import { requestLineOf } from './acknowledgeRepeat';
import type { View, Work } from './work';

export const keyHeader = z.object({ 'idempotency-key': nameSchema.optional() });

interface Written {
  id: string;
  version?: number;
}

/**
 * Runs a write in a transaction, and at most once for a user's Idempotency-Key. A repeat reads the
 * record afresh instead of replaying an old reply, so it shows nothing stale or since forbidden.
 */
export const writesOnce =
  <Result extends Written>(read: (view: View, id: string) => Promise<Result>) =>
  async (c: Context<Env>, act: (work: Work) => Promise<Result>): Promise<Result> => {
    const key = c.req.header('Idempotency-Key');
    const request = requestLineOf(c);

    const { record, version } = await write(c, async (work) => {
      const { stores, user, now } = work;
      if (key) await work.hold(`${user.id} ${key}`);
      const receipt = key && (await stores.receipts.find(user.id, key));
      if (receipt) {
        if (receipt.request !== request) {
          throw invalidInput({ 'Idempotency-Key': 'This key was used for another request.' });
        }
        return { record: await read(work, receipt.recordId), version: receipt.version };
      }

      const written = await act(work);
      const produced = { recordId: written.id, version: written.version ?? null };
      if (key) await stores.receipts.add({ userId: user.id, key, request, ...produced, at: now });
      return { record: written, version: produced.version };
    });

    if (version !== null) c.header('Produced-Version', String(version));
    return record;
  };
