import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from './FileStore';

interface Bucket {
  endpoint: string;
  name: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

class S3Refusal extends Error {
  constructor(readonly code: number) {
    super(`The S3 store answered ${code}`);
  }
}

export function s3Files({ endpoint, name, ...access }: Bucket): FileStore {
  // A stream can be sent only once. Devices and tasks try again by themselves.
  const client = new AwsClient({ ...access, service: 's3', retries: 0 });
  const bucketUrl = `${endpoint.replace(/\/+$/, '')}/${name}`;

  async function send(method: string, key: string, init?: RequestInit): Promise<Response> {
    // Were it allowed to follow a redirect, fetch would keep the whole body in memory.
    const reply = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      redirect: 'error',
      window: null,
      ...init,
    });
    if (method !== 'GET' || !reply.ok) await reply.arrayBuffer();
    if (reply.ok || (reply.status === 404 && method !== 'PUT')) return reply;
    throw new S3Refusal(reply.status);
  }

  return {
    async put(key, { stream, bytes }) {
      const body = Readable.toWeb(stream) as BodyInit;
      await send('PUT', key, { body, headers: { 'Content-Length': String(bytes) } });
    },

    async open(key) {
      const { ok, body, headers } = await send('GET', key, {
        headers: { 'Accept-Encoding': 'identity' },
      });
      if (!ok) return undefined;
      return {
        stream: Readable.fromWeb(body as ReadableStream),
        bytes: Number(headers.get('Content-Length')),
      };
    },

    remove: async (key) => void (await send('DELETE', key)),
  };
}
