import { Readable } from 'node:stream';
import { z } from 'zod';
import { isIdImage, uploadedSchema, uploadFieldsSchema } from '../../domain/field/media';
import { LIMITS } from '../../domain/limits';
import { forStaff } from '../http/guards';
import { byId, creates, refusalOf, refusals, router, viewOf } from '../http/router';
import { uploadBody, withUpload } from '../http/upload';
import { openMedia } from './openMedia';
import { assertMayUpload, storeUpload } from './storeUpload';

export const mediaRoutes = router();

mediaRoutes.openapi(
  {
    method: 'post',
    path: '/jobs/{id}/media',
    summary: 'Upload a JPEG, PNG or PDF; sending it again is harmless',
    ...forStaff(),
    request: { params: byId, body: uploadBody(uploadFieldsSchema) },
    responses: creates(uploadedSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    await assertMayUpload(viewOf(c), id);
    const uploaded = await withUpload(c.req.raw, LIMITS.fileBytes, (upload) => {
      const { data: fields, error } = uploadFieldsSchema.safeParse(upload.fields);
      if (error) throw refusalOf(error);
      return storeUpload(c.get('parts'), c.get('user'), id, fields, upload);
    });
    return c.json(uploaded, 201);
  },
);

mediaRoutes.openapi(
  {
    method: 'get',
    path: '/media/{id}',
    summary: 'Download a file or its thumbnail',
    ...forStaff(),
    request: { params: byId, query: z.object({ size: z.literal('thumb').optional() }) },
    responses: { 200: { description: 'The file' }, ...refusals },
  },
  async (c) => {
    const asThumbnail = c.req.valid('query').size === 'thumb';
    const file = await openMedia(
      c.get('parts'),
      c.get('user'),
      c.req.valid('param').id,
      asThumbnail,
    );
    return c.body(Readable.toWeb(file.stream) as ReadableStream, 200, {
      'Content-Type': file.contentType,
      'Content-Length': String(file.bytes),
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': isIdImage(file.kind) ? 'no-store' : 'private, max-age=86400',
      // The next user of a shared tablet must not be served from this one's cache.
      Vary: 'Authorization',
    });
  },
);
