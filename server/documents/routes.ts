import { z } from 'zod';
import { PHASES } from '../../domain/field/entry';
import { itemIdSchema } from '../../domain/jobs/labels';
import { copyRequestSchema } from '../../domain/paperwork/signedDocument';
import { filter } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answersDone, byId, DONE, jsonBody, refusals, router, write } from '../http/router';
import { mailCopy } from './mailCopy';
import { printEvidence } from './printEvidence';

export const documentRoutes = router();

documentRoutes.openapi(
  {
    method: 'post',
    path: '/jobs/{id}/copies',
    summary: 'E-mail a copy of the signed bill of lading or delivery receipt',
    ...forStaff('openAllMedia'),
    request: { params: byId, body: jsonBody(copyRequestSchema.extend({ phase: z.enum(PHASES) })) },
    responses: answersDone,
  },
  async (c) => {
    const { phase, to } = c.req.valid('json');
    await write(c, (work) => mailCopy(work, c.req.valid('param').id, phase, to));
    return c.json(DONE, 200);
  },
);

documentRoutes.openapi(
  {
    method: 'get',
    path: '/jobs/{id}/evidence',
    summary: 'Download the evidence file of a job, or of one of its items, as a PDF',
    ...forStaff('openAllMedia'),
    request: { params: byId, query: z.object({ itemId: filter(itemIdSchema) }) },
    responses: { 200: { description: 'The PDF' }, ...refusals },
  },
  async (c) => {
    const { id } = c.req.valid('param');
    const pdf = await printEvidence(c.get('parts'), c.get('user'), id, c.req.valid('query').itemId);
    return c.body(new Uint8Array(pdf), 200, { 'Content-Type': 'application/pdf' });
  },
);
