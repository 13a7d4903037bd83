import { gzipSync } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

// Levels above 3 take twice the CPU time for about 10% fewer bytes.
const GZIP_OPTIONS = { level: 3 };
// A shorter reply fits in TCP's initial window, so compressing it saves no round trip.
const MIN_COMPRESSED_LENGTH = 8_000;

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
  c.header('Vary', 'Accept-Encoding');
  if (encoding !== 'gzip' || json.length < MIN_COMPRESSED_LENGTH)
    return sendSerializedJson<Body>(c, json);
  c.header('Content-Encoding', 'gzip');
  return sendSerializedJson<Body>(c, gzipSync(json, GZIP_OPTIONS));
}

/** Like `c.json`, for a `Body` that is already serialized. */
export function sendSerializedJson<Body>(c: Context, data: string | Buffer<ArrayBuffer>) {
  c.header('Content-Type', 'application/json');
  const response: Response = c.body(data, 200);
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
