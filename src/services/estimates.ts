import { z } from 'zod';
import type {
  Estimate,
  EstimateChanges,
  EstimateFields,
  EstimateQuery,
} from '../../domain/estimates/estimate';
import { pipelineSchema, type Pipeline } from '../../domain/estimates/pipeline';
import type { Job } from '../../domain/jobs/job';
import { idSchema } from '../../domain/values';
import { call, echoOf, getPage, type Api } from './api';
import { act, create, patch, type Target } from './write';

export const listEstimates = (api: Api, query: EstimateQuery) =>
  getPage<Estimate>(api, '/estimates', query);

export const getEstimate = (api: Api, id: string) =>
  call<Estimate>(api, { url: `/estimates/${encodeURIComponent(id)}` }, echoOf(id));

export const getPipeline = (api: Api) => call<Pipeline>(api, { url: '/pipeline' }, pipelineSchema);

export const createEstimate = (api: Api, target: Target, fields: EstimateFields) =>
  create<Estimate>(api, target, '/estimates', fields);

export const editEstimate = (api: Api, target: Target, changes: EstimateChanges) =>
  patch<Estimate>(api, target, `/estimates/${target.id}`, changes);

export const sendEstimate = (api: Api, target: Target, details: { emailTo?: string }) =>
  act<Estimate>(api, target, `/estimates/${target.id}/send`, details);

export const declineEstimate = (api: Api, target: Target, details: { reason: string }) =>
  act<Estimate>(api, target, `/estimates/${target.id}/decline`, details);

export const acceptEstimate = (api: Api, target: Target) =>
  act<Job>(
    api,
    target,
    `/estimates/${target.id}/accept`,
    {},
    // A repeat by someone who may no longer read the job is told only its id.
    z.object({ estimateId: z.literal(target.id) }).or(z.strictObject({ id: idSchema })),
  );
