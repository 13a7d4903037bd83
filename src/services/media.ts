import type { AxiosResponseTransformer } from 'axios';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import type { Uploaded, UploadFields } from '../../domain/field/media';
import type { UploadPart } from '../device/DeviceStorage';
import { call, exchange, TIMEOUT_MS, type Api } from './api';

export type MediaSize = 'full' | 'thumb';

interface Transfer {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Has no timeout, since a photo on a weak signal takes minutes. Abort it when it stalls. */
export function uploadMedia(
  api: Api,
  jobId: string,
  { mediaId, kind, itemId }: UploadFields & { mediaId: string },
  file: UploadPart,
  { signal, onProgress }: Transfer,
) {
  const data = new FormData();
  data.append('mediaId', mediaId);
  data.append('kind', kind);
  if (itemId) data.append('itemId', itemId);
  // React Native's FormData also takes a pointer to a file, which the DOM's types do not know.
  data.append('file', file as Blob);
  return call<Uploaded>(
    api,
    {
      method: 'POST',
      url: `/jobs/${jobId}/media`,
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    },
    z.object({ mediaId: z.literal(mediaId) }),
  );
}

const jsonOrBytes: AxiosResponseTransformer = (bytes: ArrayBuffer, headers) =>
  String(headers['content-type']).includes('json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;

/** `type` is the start of the MIME type that the reply must have. */
export async function getFile(api: Api, type: string, url: string, params?: object) {
  const { data, headers } = await exchange<ArrayBuffer>(
    api,
    {
      url,
      params,
      responseType: 'arraybuffer',
      transformResponse: jsonOrBytes,
      timeout: 8 * TIMEOUT_MS,
    },
    (reply) => String(reply.headers['content-type']).startsWith(type),
  );
  return { mimeType: String(headers['content-type']), content: new Uint8Array(data) };
}

/** As a data URI, which no image cache keeps and a printed document can hold inline. */
export async function getImage(api: Api, id: string, size: MediaSize): Promise<string> {
  const params = size === 'thumb' ? { size } : undefined;
  const { mimeType, content } = await getFile(api, 'image/', `/media/${id}`, params);
  return `data:${mimeType};base64,${fromByteArray(content)}`;
}
