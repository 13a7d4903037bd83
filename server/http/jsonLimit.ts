import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { LIMITS } from '../../domain/limits';
import { tooLarge } from '../errors';

/** Uploads are streamed and count their own bytes. */
export const jsonLimit = except(
  (c) => c.req.header('Content-Type')?.startsWith('multipart/form-data') ?? false,
  bodyLimit({
    maxSize: LIMITS.jsonBytes,
    onError() {
      throw tooLarge('requestTooLarge', LIMITS.jsonBytes);
    },
  }),
);
