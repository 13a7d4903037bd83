import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

/**
 * In order of preference. Brotli at quality 1 is both faster and smaller than gzip, which Android
 * needs. Higher levels of either take twice the CPU time for about 10% fewer bytes.
 */
const ENCODERS = Object.entries({
  br: (json: string) =>
    brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (json: string) => gzipSync(json, { level: 3 }),
});
// A shorter reply fits in TCP's initial window, so compressing it saves no round trip.
const MIN_COMPRESSED_LENGTH = 8_000;

const acceptsEncoding = (c: Context, encoding: string): boolean =>
  accepts(c, { header: 'Accept-Encoding', supports: [encoding], default: 'identity' }) === encoding;

/**
 * Like `c.json`, for large replies that crews fetch over a weak signal. Hono's `compress`
 * middleware goes through web streams, which cost more CPU and memory than the rest of a request.
 */
export const sendCompressedJson = <Body>(c: Context, body: Body) =>
  sendSerializedJson<Body>(c, compressBody(c, JSON.stringify(body)));

/** Returns `json` in the best encoding that the client accepts, and sets the headers for it. */
export function compressBody(c: Context, json: string): string | Buffer<ArrayBuffer> {
  c.header('Vary', 'Accept-Encoding');
  if (json.length < MIN_COMPRESSED_LENGTH) return json;
  const encoder = ENCODERS.find(([encoding]) => acceptsEncoding(c, encoding));
  if (!encoder) return json;
  const [encoding, compress] = encoder;
  c.header('Content-Encoding', encoding);
  return compress(json);
}

/** Like `c.json`, for a `Body` that is already serialized. */
export function sendSerializedJson<Body>(c: Context, data: string | Buffer<ArrayBuffer>) {
  c.header('Content-Type', 'application/json');
  const response: Response = c.body(data, 200);
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
