import { gzipSync } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

// Levels above 3 take twice the CPU time for about 10% fewer bytes.
const GZIP_OPTIONS = { level: 3 };

/**
 * Like `c.json`, for large replies that crews fetch over a weak signal. Hono's `compress`
 * middleware goes through web streams, which cost more CPU and memory than the rest of a request.
 */
export function sendCompressedJson<Body>(c: Context, body: Body) {
  const json = JSON.stringify(body);
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  c.header('Content-Type', 'application/json');
  c.header('Vary', 'Accept-Encoding');
  const response: Response =
    encoding === 'gzip'
      ? c.body(gzipSync(json, GZIP_OPTIONS), 200, { 'Content-Encoding': 'gzip' })
      : c.body(json, 200);
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
