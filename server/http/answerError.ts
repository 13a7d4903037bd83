import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ERROR_STATUS } from '../../domain/apiError';
import { invalidInput, isOutOfRoom, Refusal, TooManyTries } from '../errors';
import type { Env } from './router';

export function answerError(error: Error, c: Context<Env>): Response {
  const refusal = asRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) {
    c.get('parts').log.error(
      { err: error, route: `${c.req.method} ${c.req.path}` },
      'Request failed',
    );
  }
  if (refusal instanceof TooManyTries)
    c.header('Retry-After', String(Math.ceil(refusal.waitMs / 1_000)));
  return c.json(refusal.body, status);
}

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return invalidInput({ body: 'Send valid JSON, as application/json.' });
  }
  if (isOutOfRoom(error) || isOutOfRoom(error.cause)) {
    return new Refusal('storage_full', 'The server has no room left. Try again later.');
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}
