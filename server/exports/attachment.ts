import { ReadableStream as NodeStream } from 'node:stream/web';
import type { Context } from 'hono';
import { refusals } from '../http/router';

const TYPES = { csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

export const answersFile = { 200: { description: 'The file' }, ...refusals };

/** Makes a download only as fast as the client takes it. `Readable.toWeb` would read far ahead. */
export const attachment = (
  c: Context,
  name: string,
  type: keyof typeof TYPES,
  content: AsyncIterable<Buffer>,
) =>
  c.body(NodeStream.from(content) as ReadableStream, 200, {
    'Content-Type': TYPES[type],
    'Content-Disposition': `attachment; filename="${name}.${type}"`,
    'X-Content-Type-Options': 'nosniff',
  });
