import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod';
import type { Account, User } from '../../domain/accounts/user';
import { apiErrorSchema } from '../../domain/apiError';
import { idSchema } from '../../domain/values';
import { audit } from '../audit/audit';
import { invalidInput, notFound, type Refusal } from '../errors';
import type { Parts } from '../parts';
import { transactAs, type View, type Work } from '../writes/work';

export interface Env {
  /** All but `parts` are set by the route's guard. */
  Variables: {
    parts: Parts;
    sessionId: string;
    account: Account;
    user: User;
    /** The admin who is sending this for `user`, who has left. */
    sender?: User;
  };
}

const MOST_FIELDS_NAMED = 20;

export function refusalOf({ issues }: z.ZodError): Refusal {
  const named = issues.slice(0, MOST_FIELDS_NAMED);
  return invalidInput(
    Object.fromEntries(named.map(({ path, message }) => [path.join('.') || 'body', message])),
  );
}

export const router = () =>
  new OpenAPIHono<Env>({
    defaultHook(result) {
      if (result.success) return;
      throw result.target === 'param' ? notFound('record') : refusalOf(result.error);
    },
  });

export const byId = z.object({ id: idSchema });

const asJson = <Schema extends z.ZodType>(schema: Schema) => ({ 'application/json': { schema } });

export const jsonBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: asJson(schema),
});

export const refusals = { '4XX': { description: 'Refused', content: asJson(apiErrorSchema) } };

export const answers = <Schema extends z.ZodType>(schema: Schema) => ({
  200: { description: 'Done', content: asJson(schema) },
  ...refusals,
});

export const creates = <Schema extends z.ZodType>(schema: Schema) => ({
  201: { description: 'Created', content: asJson(schema) },
  ...refusals,
});

export const DONE = { ok: true } as const;
export const answersDone = answers(z.object({ ok: z.literal(true) }));

export const viewOf = (c: Context<Env>): View => ({
  stores: c.get('parts').database.stores,
  user: c.get('user'),
});

/** Runs a use case for the caller, in one transaction. */
export const write = <Result>(c: Context<Env>, act: (work: Work) => Promise<Result>) =>
  transactAs(c.get('parts'), c.get('user'), async (work) => {
    const sender = c.get('sender');
    if (sender) await audit({ ...work, user: sender }, { type: 'sentFor', name: work.user.name });
    return act(work);
  });
