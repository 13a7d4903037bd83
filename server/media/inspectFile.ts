import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { MediaKind } from '../../domain/field/media';
import { problemTexts } from '../../domain/problems';
import { Refusal } from '../errors';
import type { Upload } from '../http/upload';
import { decodeInTurn, shrunk } from './decoding';

export interface Inspected {
  contentType: string;
  extension: string;
  thumbnail: Buffer | null;
}

const THUMBNAIL_PX = 480;

/** Judges a file by its bytes, never by its name or declared type. */
export const inspectFile = (upload: Upload, kind: MediaKind): Promise<Inspected> =>
  kind === 'document_pdf' ? inspectPdf(upload) : decodeInTurn(() => inspectImage(upload));

async function inspectImage({ path }: Upload): Promise<Inspected> {
  const refuse = () => {
    throw new Refusal('invalid_file', problemTexts.brokenImage);
  };
  const image = sharp(path, { failOn: 'error' });
  const { format } = await image.metadata().catch(refuse);
  if (format !== 'jpeg' && format !== 'png') refuse();
  // Only decoding shows that an image is whole, and it gives the thumbnail too.
  const thumbnail = await shrunk(image, THUMBNAIL_PX).catch(refuse);
  return { contentType: `image/${format}`, extension: format === 'png' ? 'png' : 'jpg', thumbnail };
}

async function inspectPdf({ path, bytes }: Upload): Promise<Inspected> {
  const head = await buffer(createReadStream(path, { end: 4 }));
  const tail = await buffer(createReadStream(path, { start: Math.max(0, bytes - 1024) }));
  if (!head.includes('%PDF-') || !tail.includes('%%EOF')) {
    throw new Refusal('invalid_file', problemTexts.brokenPdf);
  }
  return { contentType: 'application/pdf', extension: 'pdf', thumbnail: null };
}
