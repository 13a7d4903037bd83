import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import busboy from 'busboy';
import type { z } from 'zod';
import { invalidInput, Refusal, tooLarge } from '../errors';
import { removeLeftovers } from '../files/leftovers';

/** A multipart body whose file is in the temporary directory. */
export interface Upload {
  fields: Record<string, string>;
  path: string;
  bytes: number;
  sha256: string;
}

const ROOM_FOR_FIELDS = 64 * 1024;
const SCRATCH_PREFIX = 'ladewell-upload-';

export const removeAbandonedUploads = () => removeLeftovers(tmpdir(), SCRATCH_PREFIX);

/** Describes the body without a zod schema, since validating one would buffer the whole file. */
export function uploadBody(fields: z.ZodObject) {
  const texts = Object.keys(fields.shape).map((name) => [name, { type: 'string' }] as const);
  const file = { type: 'string', format: 'binary' } as const;
  const properties = { file, ...Object.fromEntries(texts) };
  const schema = { type: 'object' as const, properties, required: ['file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

const malformed = () =>
  invalidInput({ file: 'Send one whole file as multipart/form-data, in a part named "file".' });

/** Streams the file to disk, so that memory stays flat, and removes it after `handle`. */
export async function withUpload<Result>(
  request: Request,
  maxBytes: number,
  handle: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers.get('Content-Length')) > maxBytes + ROOM_FOR_FIELDS) {
    throw tooLarge('fileTooLarge', maxBytes);
  }
  const path = join(tmpdir(), SCRATCH_PREFIX + randomUUID());
  try {
    const upload = await receive(request, maxBytes, path).catch((error: Error) => {
      // Only the system's own errors, such as a full disk, name a call.
      throw error instanceof Refusal || 'syscall' in error ? error : malformed();
    });
    return await handle(upload);
  } finally {
    await rm(path, { force: true });
  }
}

async function receive(request: Request, maxBytes: number, path: string): Promise<Upload> {
  const parser = busboy({
    headers: { 'content-type': request.headers.get('Content-Type') ?? '' },
    limits: { files: 1, fields: 20, fieldSize: ROOM_FOR_FIELDS },
  });
  const fields = new Map<string, string>();
  const hash = createHash('sha256');
  let bytes = 0;
  let written: Promise<void> | undefined;

  parser.on('field', (name, value) => value !== '' && fields.set(name, value));
  parser.on('file', (_name, file) => {
    written = pipeline(file, createWriteStream(path, { flags: 'wx', mode: 0o600 }));
    written.catch((error: Error) => parser.destroy(error));
    file.on('data', (chunk: Buffer) => {
      hash.update(chunk);
      bytes += chunk.length;
    });
  });

  const body = Readable.fromWeb(request.body as ReadableStream);
  await pipeline(body, stopPast(maxBytes), parser).finally(() => Promise.allSettled([written]));
  if (!written) throw malformed();
  await written;
  if (bytes > maxBytes) throw tooLarge('fileTooLarge', maxBytes);
  return { fields: Object.fromEntries(fields), path, bytes, sha256: hash.digest('hex') };
}

// busboy's own limit only truncates, and would read an endless body to its end.
const stopPast = (maxBytes: number) =>
  async function* (chunks: AsyncIterable<Buffer>) {
    let seen = 0;
    for await (const chunk of chunks) {
      seen += chunk.length;
      if (seen > maxBytes + ROOM_FOR_FIELDS) throw tooLarge('fileTooLarge', maxBytes);
      yield chunk;
    }
  };
