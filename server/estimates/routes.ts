import {
  estimateEditSchema,
  estimateQuerySchema,
  estimateSchema,
  estimateSendingSchema,
  newEstimateSchema,
} from '../../domain/estimates/estimate';
import { pipelineSchema } from '../../domain/estimates/pipeline';
import { jobSchema } from '../../domain/jobs/job';
import { pageOf, versionedSchema, withReasonSchema } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, byId, creates, jsonBody, router, viewOf } from '../http/router';
import { readJob } from '../jobs/readJobs';
import { keyHeader, writesOnce } from '../writes/writesOnce';
import { acceptEstimate } from './acceptEstimate';
import { createEstimate } from './createEstimate';
import { declineEstimate } from './declineEstimate';
import { editEstimate } from './editEstimate';
import { listEstimates, readEstimate } from './readEstimates';
import { readPipeline } from './readPipeline';
import { sendEstimate } from './sendEstimate';

export const estimateRoutes = router();
const once = writesOnce(readEstimate);
const bookOnce = writesOnce(readJob);

estimateRoutes.openapi(
  {
    method: 'get',
    path: '/estimates',
    summary: 'List or search estimates, the newest first',
    ...forStaff('readEstimates'),
    request: { query: estimateQuerySchema },
    responses: answers(pageOf(estimateSchema)),
  },
  async (c) => c.json(await listEstimates(viewOf(c), c.req.valid('query')), 200),
);

estimateRoutes.openapi(
  {
    method: 'get',
    path: '/pipeline',
    summary: "Read the open value, this month's bookings and the win rate",
    ...forStaff('readEstimates'),
    responses: answers(pipelineSchema),
  },
  async (c) => c.json(await readPipeline(viewOf(c), c.get('parts').clock()), 200),
);

estimateRoutes.openapi(
  {
    method: 'post',
    path: '/estimates',
    summary: 'Create a draft',
    ...forStaff('editEstimates'),
    request: { headers: keyHeader, body: jsonBody(newEstimateSchema) },
    responses: creates(estimateSchema),
  },
  async (c) => c.json(await once(c, (work) => createEstimate(work, c.req.valid('json'))), 201),
);

estimateRoutes.openapi(
  {
    method: 'get',
    path: '/estimates/{id}',
    summary: 'Read an estimate',
    ...forStaff('readEstimates'),
    request: { params: byId },
    responses: answers(estimateSchema),
  },
  async (c) => c.json(await readEstimate(viewOf(c), c.req.valid('param').id), 200),
);

estimateRoutes.openapi(
  {
    method: 'patch',
    path: '/estimates/{id}',
    summary: 'Edit a draft or a sent estimate',
    ...forStaff('editEstimates'),
    request: { params: byId, headers: keyHeader, body: jsonBody(estimateEditSchema) },
    responses: answers(estimateSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await once(c, (work) => editEstimate(work, id, c.req.valid('json'))), 200);
  },
);

estimateRoutes.openapi(
  {
    method: 'post',
    path: '/estimates/{id}/send',
    summary: 'Mark an estimate sent, and mail it if an address is given',
    ...forStaff('editEstimates'),
    request: { params: byId, headers: keyHeader, body: jsonBody(estimateSendingSchema) },
    responses: answers(estimateSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await once(c, (work) => sendEstimate(work, id, c.req.valid('json'))), 200);
  },
);

estimateRoutes.openapi(
  {
    method: 'post',
    path: '/estimates/{id}/decline',
    summary: 'Decline a sent estimate',
    ...forStaff('editEstimates'),
    request: { params: byId, headers: keyHeader, body: jsonBody(withReasonSchema) },
    responses: answers(estimateSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await once(c, (work) => declineEstimate(work, id, c.req.valid('json'))), 200);
  },
);

estimateRoutes.openapi(
  {
    method: 'post',
    path: '/estimates/{id}/accept',
    summary: 'Accept a sent estimate and book its job',
    ...forStaff('editEstimates'),
    request: { params: byId, headers: keyHeader, body: jsonBody(versionedSchema) },
    responses: answers(jobSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    const { version } = c.req.valid('json');
    return c.json(await bookOnce(c, (work) => acceptEstimate(work, id, version)), 200);
  },
);
