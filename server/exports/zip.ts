import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  stream: Readable;
  compress?: boolean;
  mtime?: Date;
}

/**
 * Opens each entry only when the one before it has been read, so that memory stays flat. A failure
 * breaks the stream off: a zip without its index cannot be taken for a whole one.
 */
export async function* zipOf(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  const unwanted = new AbortController();

  async function fill() {
    for await (const { name, stream, ...options } of entries) {
      zip.addReadStream(stream, name, options);
      await finished(addAbortSignal(unwanted.signal, stream));
    }
    zip.end();
  }

  zip.on('error', fail);
  fill().catch(fail);
  try {
    yield* output;
  } finally {
    unwanted.abort();
  }
}
