import { z } from 'zod';

const breakSchema = z.object({ startedAt: z.string(), endedAt: z.string().nullable() });
export type Break = z.infer<typeof breakSchema>;

/** What was done at one end of the move, apart from the items. */
export const phaseRecordSchema = z
  .object({
    jobId: z.string(),
    arrivedAt: z.string().nullable(),
    /** The ID is taken at the pickup only. */
    idName: z.string(),
    idFrontId: z.string().nullable(),
    idBackId: z.string().nullable(),
    /** Only what was entered on site. The rest of the document is pre-filled. */
    formFields: z.record(z.string(), z.string()),
    formCheckedAt: z.string().nullable(),
    /** Photos that belong to no item. */
    photoIds: z.array(z.string()),
    breaks: z.array(breakSchema),
    /** The whole move's hours, confirmed at the delivery only. */
    hours: z.object({ suggested: z.number(), actual: z.number() }).nullable(),
    customerSigId: z.string().nullable(),
    crewSigId: z.string().nullable(),
    finishedAt: z.string().nullable(),
  })
  .meta({ id: 'PhaseRecord' });
export type PhaseRecord = z.infer<typeof phaseRecordSchema>;

export const blankRecord = (jobId: string): PhaseRecord => ({
  jobId,
  arrivedAt: null,
  idName: '',
  idFrontId: null,
  idBackId: null,
  formFields: {},
  formCheckedAt: null,
  photoIds: [],
  breaks: [],
  hours: null,
  customerSigId: null,
  crewSigId: null,
  finishedAt: null,
});

export const SIGNATURE_FIELD = { customer: 'customerSigId', crew: 'crewSigId' } as const;
export const ID_IMAGE_FIELD = { front: 'idFrontId', back: 'idBackId' } as const;
