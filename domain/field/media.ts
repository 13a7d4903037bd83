import { z } from 'zod';
import { itemIdSchema } from '../jobs/labels';
import { idSchema } from '../values';

export const MEDIA_KINDS = ['photo', 'id_front', 'id_back', 'signature', 'document_pdf'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const isIdImage = (kind: MediaKind): boolean => kind === 'id_front' || kind === 'id_back';

export const uploadFieldsSchema = z.object({
  mediaId: idSchema.optional(),
  kind: z.enum(MEDIA_KINDS),
  itemId: itemIdSchema.optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadedSchema = z.object({ mediaId: z.string(), storageKey: z.string() });
export type Uploaded = z.infer<typeof uploadedSchema>;

export const mediaSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    kind: z.enum(MEDIA_KINDS),
    /** Empty until the file arrives. */
    storageKey: z.string(),
    itemId: z.string().nullable(),
    uploaded: z.boolean(),
    createdAt: z.string(),
    takenBy: z.string(),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;
