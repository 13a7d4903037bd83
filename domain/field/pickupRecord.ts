import { z } from 'zod';

export const pickupRecordSchema = z
  .object({
    jobId: z.string(),
    arrivedAt: z.string().nullable(),
    idName: z.string(),
    idFrontId: z.string().nullable(),
    idBackId: z.string().nullable(),
    /** Only what was entered on site. The rest of the bill of lading is pre-filled. */
    formFields: z.record(z.string(), z.string()),
    formCheckedAt: z.string().nullable(),
    /** Photos that belong to no item. */
    photoIds: z.array(z.string()),
    customerSigId: z.string().nullable(),
    crewSigId: z.string().nullable(),
    finishedAt: z.string().nullable(),
  })
  .meta({ id: 'PickupRecord' });
export type PickupRecord = z.infer<typeof pickupRecordSchema>;

export const blankPickup = (jobId: string): PickupRecord => ({
  jobId,
  arrivedAt: null,
  idName: '',
  idFrontId: null,
  idBackId: null,
  formFields: {},
  formCheckedAt: null,
  photoIds: [],
  customerSigId: null,
  crewSigId: null,
  finishedAt: null,
});

export const SIGNATURE_FIELD = { customer: 'customerSigId', crew: 'crewSigId' } as const;
export const ID_IMAGE_FIELD = { front: 'idFrontId', back: 'idBackId' } as const;
