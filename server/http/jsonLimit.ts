import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { LIMITS } from '../../domain/limits';
import { tooLarge } from '../errors';

/** Uploads are streamed and count their own bytes. */
const isUpload = (c: Context) =>
  c.req.header('Content-Type')?.startsWith('multipart/form-data') ?? false;

/** Node enforces Content-Length, and `bodyLimit` would needlessly wrap the body in a web stream. */
const declaresSmallBody = (c: Context) =>
  Number(c.req.header('Content-Length')) <= LIMITS.jsonBytes;

export const jsonLimit = except(
  [isUpload, declaresSmallBody],
  bodyLimit({
    maxSize: LIMITS.jsonBytes,
    onError() {
      throw tooLarge('requestTooLarge', LIMITS.jsonBytes);
    },
  }),
);
