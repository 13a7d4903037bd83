import { entryBatchSchema } from '../../domain/field/entry';
import { reviewDecisionSchema } from '../../domain/field/review';
import { createJobDelta, entriesReplySchema, jobBaselineSchema } from '../../domain/jobs/delta';
import { jobSchema } from '../../domain/jobs/job';
import { sendCompressedJson } from '../http/compressedJson';
import { forStaff } from '../http/guards';
import { answers, byId, jsonBody, router, write } from '../http/router';
import { readJob } from '../jobs/readJobs';
import { keyHeader, writesOnce } from '../writes/writesOnce';
import { fileEntries } from './fileEntries';
import { settleReview } from './settleReview';

export const entryRoutes = router();
const once = writesOnce(readJob);

entryRoutes.openapi(
  {
    method: 'post',
    path: '/jobs/{id}/entries',
    summary: 'Append field entries; repeats are ignored',
    ...forStaff(),
    request: { params: byId, query: jobBaselineSchema, body: jsonBody(entryBatchSchema) },
    responses: answers(entriesReplySchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    const { entries } = c.req.valid('json');
    const { acceptedIds, job } = await write(c, (work) => fileEntries(work, id, entries));
    const delta = job && createJobDelta(job, c.req.valid('query'));
    return sendCompressedJson(c, { acceptedIds, job: delta ?? job });
  },
);

entryRoutes.openapi(
  {
    method: 'post',
    path: '/jobs/{id}/review',
    summary: 'Accept or set aside the work that needs review',
    ...forStaff('settleReview'),
    request: { params: byId, headers: keyHeader, body: jsonBody(reviewDecisionSchema) },
    responses: answers(jobSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return sendCompressedJson(
      c,
      await once(c, (work) => settleReview(work, id, c.req.valid('json'))),
    );
  },
);
