import { z } from 'zod';
import { jobSummarySchema, type JobSummary } from '../../domain/jobs/job';
import { scheduleQuerySchema } from '../../domain/schedule/query';
import { idSchema, pageOf, type Page } from '../../domain/values';
import { compressBody, sendSerializedJson } from '../http/compressedJson';
import { forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import { listComingJobs } from './comingJobs';

export const scheduleRoutes = router();

scheduleRoutes.openapi(
  {
    method: 'get',
    path: '/schedule',
    summary: 'List every job with a pickup or a delivery in a range of days',
    ...forStaff('readAllJobs'),
    request: { query: scheduleQuerySchema },
    responses: answers(pageOf(jobSummarySchema)),
  },
  async (c) => {
    const { stores, user } = viewOf(c);
    const items = await stores.schedule.listSerializedJobs(user.companyId, c.req.valid('query'));
    const json = `{"items":[${items.join()}],"nextCursor":null}`;
    return sendSerializedJson<Page<JobSummary>>(c, compressBody(c, json));
  },
);

scheduleRoutes.openapi(
  {
    method: 'get',
    path: '/schedule/coming',
    summary: 'List the jobs not yet begun that count on a truck or a person',
    ...forStaff('assignJobs'),
    request: { query: z.object({ of: idSchema }) },
    responses: answers(pageOf(jobSummarySchema)),
  },
  async (c) => {
    const items = await listComingJobs(viewOf(c), c.req.valid('query').of);
    return c.json({ items, nextCursor: null }, 200);
  },
);
